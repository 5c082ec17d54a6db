import { t } from '@/lang'
import { usePlaybackFailure, useSongMode, useSongStatus } from '@/store/player/hooks'
import type { Song } from '@/types/song'

/** Why a song makes no sound, unless the listener chose that. */
export function useProblem (song: Song): string | undefined {
  const status = useSongStatus(song.id)
  const mode = useSongMode(song)
  const failure = usePlaybackFailure()
  const { problems } = t.player

  if (status === 'playing') return undefined
  if (!mode) return song.isRemoved ? problems.removed : problems.unavailable
  if (status === 'failed') return failure ?? problems.failed
  return status === 'waiting' ? problems.waiting : undefined
}

/** The icon and name of a play button. */
export const playOrPause = (wantsSound: boolean) =>
  wantsSound ? { icon: 'pause', label: t.player.pause } as const : { icon: 'play', label: t.player.play } as const
