import { LATE_WRITE_MS } from '@/config/playlists'
import { MusicError } from '@/types/music'
import { msSince } from '@/utils/time'

/** A write that ran out of time may still land. Asking for it again waits on that same write, so that it can't land twice. */
export function withoutRepeats<Args extends string[], Result> (
  write: (...args: Args) => Promise<Result>,
  withDeadline: (call: () => Promise<Result>) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const unanswered = new Map<string, { answer: Promise<Result>, sentAt: number }>()

  return async (...args) => {
    const key = JSON.stringify(args)
    const earlier = unanswered.get(key)
    const sent = earlier && msSince(earlier.sentAt) < LATE_WRITE_MS ? earlier : { answer: write(...args), sentAt: Date.now() }
    unanswered.delete(key)
    try {
      return await withDeadline(() => sent.answer)
    } catch (error) {
      if (MusicError.kindOf(error) === 'timeout') {
        unanswered.set(key, sent)
        sent.answer.catch(() => unanswered.get(key) === sent && unanswered.delete(key))
      }
      throw error
    }
  }
}
