import type { PlayMode } from '@/types/playback'
import type { Song } from '@/types/song'
import { selectIsSubscriber } from '../auth/selectors'
import type { RootState } from '../reducer'

export const selectCurrentSong = (state: RootState) => state.player.song
export const selectStatus = (state: RootState) => state.player.status
export const selectProgress = (state: RootState) => state.player.progress
export const selectIsCurrent = (state: RootState, songId: string | undefined) => songId !== undefined && selectCurrentSong(state)?.id === songId

/** Whether there is sound or it is on its way, which is when the button shows Pause. */
export const selectWantsSound = (state: RootState) => selectStatus(state) === 'playing' || selectStatus(state) === 'loading'

/** How a song would play if it started now. With no mode it is not available in the listener's region. */
export function selectModeFor (state: RootState, song: Song): PlayMode | undefined {
  if (song.source === 'local') return 'offline'
  if (selectIsSubscriber(state)) return 'full'
  return song.previewUrl ? 'preview' : undefined
}
