import { t } from '@/lang'
import type { PlaybackStatus } from '@/types/playback'

/** Why there is no sound, unless the listener chose that. */
export const problemOf = (status: PlaybackStatus | undefined): string | undefined =>
  status === 'failed' || status === 'unavailable' || status === 'waiting' ? t.player.problems[status] : undefined

/** The icon and name of a play button. */
export const playOrPause = (wantsSound: boolean) =>
  wantsSound ? { icon: 'pause', label: t.player.pause } as const : { icon: 'play', label: t.player.play } as const
