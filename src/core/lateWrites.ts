import { LATE_WRITE_MS } from '@/config/playlists'
import { MusicError } from '@/types/music'
import { msSince } from '@/utils/time'

// A write that ran out of time may still land.

type WithDeadline = <Result>(call: () => Promise<Result>) => Promise<Result>

const isTimeout = (error: unknown): boolean => MusicError.kindOf(error) === 'timeout'

/** The caller has been told that the write failed, so how it failed in the end is no news. */
const hasLanded = async (answer: Promise<unknown>): Promise<boolean> =>
  (await Promise.allSettled([answer]))[0].status === 'fulfilled'

export const reportingLateWrites = (withDeadline: WithDeadline, onLanded: () => void): WithDeadline => async write => {
  const answer = write()
  try {
    return await withDeadline(() => answer)
  } catch (error) {
    if (isTimeout(error)) void hasLanded(answer).then(landed => landed && onLanded())
    throw error
  }
}

/** Asking again for a write that timed out waits on that same write, so that it can't land twice. */
export function withoutRepeats<Args extends string[], Result> (
  write: (...args: Args) => Promise<Result>,
  withDeadline: WithDeadline,
): (...args: Args) => Promise<Result> {
  const timedOut = new Map<string, { answer: Promise<Result>, sentAt: number }>()

  return async (...args) => {
    const key = JSON.stringify(args)
    const earlier = timedOut.get(key)
    const isRecent = earlier && msSince(earlier.sentAt) < LATE_WRITE_MS
    const sent = isRecent ? earlier : { answer: write(...args), sentAt: Date.now() }
    timedOut.delete(key)
    try {
      return await withDeadline(() => sent.answer)
    } catch (error) {
      if (isTimeout(error)) {
        timedOut.set(key, sent)
        void hasLanded(sent.answer).then(landed => !landed && timedOut.get(key) === sent && timedOut.delete(key))
      }
      throw error
    }
  }
}
