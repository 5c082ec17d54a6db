import TrackPlayer, { Event } from 'react-native-track-player'
import type { Player } from '@/types/player'

/** iOS reports the silence and its cause separately, in either order, within this time. */
const SAME_MOMENT_MS = 1000

/**
 * Pauses for a call or an alarm on iOS, and afterwards resumes only a song that the interruption silenced.
 * Android's player does both by itself, and sends no such event.
 */
export function withInterruptions (player: Player): Player {
  let soundedUntil = 0
  let shouldResume = false

  player.subscribe(event => {
    if (event.type !== 'status') return
    const wantsSound = event.status === 'playing' || event.status === 'loading'
    soundedUntil = wantsSound ? Infinity : Math.min(soundedUntil, Date.now())
  })

  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    const hasBegun = paused && !permanent
    if (!paused && shouldResume) player.play()
    shouldResume = hasBegun && Date.now() - soundedUntil < SAME_MOMENT_MS
    if (hasBegun) player.pause()
  })

  function forgetSound () {
    soundedUntil = 0
    shouldResume = false
  }

  return {
    ...player,
    load (request) {
      forgetSound()
      player.load(request)
    },
    pause () {
      forgetSound()
      player.pause()
    },
  }
}
