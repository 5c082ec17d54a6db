import type { PlayMode } from '@/types/playback'
import type { Song } from '@/types/song'
import { selectIsSubscriber } from '../auth/selectors'
import { selectCachedFile } from '../cache/selectors'
import { selectIsOffline } from '../network/selectors'
import type { RootState } from '../reducer'

export const selectCurrentSong = (state: RootState) => state.player.song
export const selectStatus = (state: RootState) => state.player.status
export const selectProgress = (state: RootState) => state.player.progress

export const selectIsCurrent = (state: RootState, songId: string | undefined) =>
  songId !== undefined && selectCurrentSong(state)?.id === songId

/** Whether there is sound or it is on its way, which is when the button shows Pause. */
export function selectWantsSound ({ player: { status } }: RootState): boolean {
  return status === 'opening' || status === 'buffering' || status === 'playing'
}

export const selectIsStreaming = (state: RootState) => /^https?:/i.test(state.player.source?.url ?? '')

/** Whether a song would play in full, as far as is known without asking the service. */
function selectPlaysInFull (state: RootState, song: Song): boolean {
  if (!selectIsSubscriber(state)) return false
  if (selectCachedFile(state, song, 'full')) return true
  if (selectIsOffline(state) && selectCachedFile(state, song, 'preview')) return false
  return state.cache.streams[song.id] !== 'none'
}

/** How a song would play if it started now. With no mode it is unavailable. */
export function selectModeFor (state: RootState, song: Song): PlayMode | undefined {
  if (song.source === 'local') return 'offline'
  if (song.isRemoved) return undefined
  if (selectPlaysInFull(state, song)) return 'full'
  return song.previewUrl ? 'preview' : undefined
}

/** Whether a song can't be heard until the connection is back. */
export function selectNeedsConnection (state: RootState, song: Song): boolean {
  const mode = selectModeFor(state, song)
  if (!selectIsOffline(state) || (mode !== 'preview' && mode !== 'full')) return false
  const wasHeard = selectIsCurrent(state, song.id) && state.player.hasSounded
  return !wasHeard && !selectCachedFile(state, song, mode)
}
