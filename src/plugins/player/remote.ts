import TrackPlayer, { Event } from 'react-native-track-player'
import type { PlayerEvent } from '@/types/player'
import { toMs } from './reading'

const commands = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteNext, 'next'],
  [Event.RemoteJumpForward, 'next'],
  [Event.RemotePrevious, 'previous'],
] as const

/** The lock screen, the notification and headsets only ask. The app decides what happens. */
export function forwardRemoteControls (emit: (event: PlayerEvent) => void) {
  for (const [event, command] of commands) {
    TrackPlayer.addEventListener(event, () => emit({ type: 'remote', command }))
  }
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => {
    // Before Play on a song that has ended, Android asks for its "unset" time, which is negative.
    if (position >= 0) emit({ type: 'remoteSeek', positionMs: toMs(position) })
  })
}
