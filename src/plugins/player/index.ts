import TrackPlayer, { Event } from 'react-native-track-player'
import type { Player, PlayerEvent } from '@/types/player'
import { withInterruptions } from './interruptions'
import { Load } from './load'
import { forwardRemoteControls } from './remote'
import { setUpPlayer } from './setup'

/** Call it once, as the bundle loads: Android can start the playback service with no screen. */
export function createPlayer (): Player {
  const listeners: Array<(event: PlayerEvent) => void> = []
  const emit = (event: PlayerEvent) => listeners.forEach(listener => listener(event))
  let isSetUp = false
  /** All that a load ever waits for: the set-up, or a reset. */
  let busy: Promise<void> | undefined
  let latest: Load | undefined
  let isEmpty = true

  /** After a failure, the next load sets the player up afresh. */
  function holdLoadsFor (work: Promise<void>) {
    busy = work
    void work
      .catch(cause => {
        isSetUp = false
        emit({ type: 'fault', cause })
      })
      .then(() => { if (busy === work) busy = undefined })
  }

  function prepare () {
    if (isSetUp) return
    isSetUp = true
    holdLoadsFor(setUpPlayer())
  }

  // Android keeps timers running in the background only until the service resolves, so it never does.
  // It is run anew at each start, so listeners added inside it would pile up.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}))
  TrackPlayer.addEventListener(Event.PlaybackState, () => latest?.refresh())
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, () => latest?.refresh())
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, () => latest?.onTick())
  forwardRemoteControls(emit)

  return withInterruptions({
    prepare,
    load (request) {
      prepare()
      const previous = latest
      previous?.close()
      isEmpty = false
      latest = new Load(request.loadId, busy, emit)
      latest.start(request, previous?.mayLeavePosition ?? false)
    },
    play: () => latest?.setWantsSound(true),
    pause: () => latest?.setWantsSound(false),
    seek: positionMs => latest?.seek(positionMs),
    stop () {
      latest?.close()
      // Android empties its queue 300 ms into a reset, and would take a song loaded meanwhile with it.
      if (isSetUp && !isEmpty) holdLoadsFor(Promise.resolve(busy).then(() => TrackPlayer.reset()))
      isEmpty = true
    },
    subscribe: listener => { listeners.push(listener) },
  })
}
