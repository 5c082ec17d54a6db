import { REQUEST_TIMEOUT_MS } from '@/config/limits'
import { MusicError, type MusicService } from '@/types/music'

export type Request = (call: keyof MusicService, about?: Record<string, string | number>) => Promise<void>

/**
 * The answers are worked out on the device, but each call first makes a round trip to the dev server,
 * so that it slows, stalls and fails with the network as a real service's would.
 */
export const createRequest = (origin: string, latency: () => number): Request => async (call, about = {}) => {
  const query = new URLSearchParams(Object.entries(about).map(([name, value]) => [name, String(value)]))
  if (latency() > 0) query.set('latency', String(latency()))

  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const { ok, echo } = await fetch(`${origin}/music/${call}?${query.toString()}`, { signal })
    .then(async response => ({ ok: response.ok, echo: await response.text() }))
    .catch((cause: unknown) => { throw new MusicError(signal.aborted ? 'timeout' : 'unreachable', { cause }) })
  if (!ok) throw new MusicError('failed')
  // Something else answered, such as a captive portal.
  if (echo !== call) throw new MusicError('unreachable')
}
