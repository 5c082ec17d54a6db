import type { z } from 'zod'
import { REQUEST_TIMEOUT_MS } from '@/config/limits'
import { MusicError } from '@/types/music'

/** What a gateway answers when it can't get through, and what a network answers when it wants a sign-in. */
const UNREACHABLE_STATUSES = [502, 504, 511]

async function download (url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { headers: { accept: 'application/json' }, credentials: 'omit', signal })
  const body = await response.text()
  if (!response.ok) throw new MusicError(UNREACHABLE_STATUSES.includes(response.status) ? 'unreachable' : 'failed')
  return JSON.parse(body)
}

export async function request<Answer> (url: string, schema: z.ZodType<Answer>): Promise<Answer> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const json = await download(url, signal).catch((cause: unknown) => {
    // A body that isn't JSON is a captive portal's page, or was cut off: a phone's fetch resolves with part of one.
    throw cause instanceof MusicError ? cause : new MusicError(signal.aborted ? 'timeout' : 'unreachable', { cause })
  })
  const result = schema.safeParse(json)
  if (!result.success) throw new MusicError('failed', { cause: result.error })
  return result.data
}
