import { REQUEST_TIMEOUT_MS } from '@/config/limits'
import { MusicError, type SongPage } from '@/types/music'
import { receivedListSchema } from '../contract/responses'

/** What a gateway answers when it can't get through, and what a network answers when it wants a sign-in. */
const UNREACHABLE_STATUSES = [502, 503, 504, 511]

async function download (url: string): Promise<{ response: Response, body: string }> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(url, { headers: { accept: 'application/json' }, credentials: 'omit', signal: controller.signal })
    return { response, body: await response.text() }
  } catch (cause) {
    throw new MusicError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause })
  } finally {
    clearTimeout(timer)
  }
}

export async function requestSongs (url: string): Promise<SongPage> {
  const { response, body } = await download(url)
  if (!response.ok) throw new MusicError(UNREACHABLE_STATUSES.includes(response.status) ? 'unreachable' : 'failed')
  // A captive portal answers every address with its own page.
  if (!response.headers.get('content-type')?.includes('json')) throw new MusicError('unreachable')
  try {
    return receivedListSchema.parse(JSON.parse(body)).songs
  } catch (cause) {
    throw new MusicError('failed', { cause })
  }
}
