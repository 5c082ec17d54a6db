import { Platform } from 'react-native'
import TrackPlayer, { AppKilledPlaybackBehavior, Capability, type PlayerOptions } from 'react-native-track-player'
import { delay } from '@/utils/time'
import { untilForeground } from '../foreground'

const PROGRESS_INTERVAL_SECONDS = 0.5
const SETUP_RETRY_MS = 100
/** A service that leaves the foreground with the screen off can't return, so it sits out five songs that time out. */
const FOREGROUND_GRACE_SECONDS = 240
const ANDROID_13 = 33

// On iOS these would resume after a call that found the song paused, and turn a slow network into a pause.
const androidOptions: PlayerOptions = {
  autoHandleInterruptions: true,
  // Each load sets the lock screen's details. Left to itself, the library decodes a file's cover on the main thread.
  autoUpdateMetadata: false,
  // Sound starts on half a second of audio instead of 2.5. The other two are the defaults, which must then be named.
  playBuffer: 0.5,
  minBuffer: 50,
  maxBuffer: 50,
}

const codeOf = (error: unknown) => typeof error === 'object' && error && 'code' in error ? error.code : undefined

async function startNativePlayer (): Promise<void> {
  await untilForeground()
  try {
    await TrackPlayer.setupPlayer(Platform.OS === 'android' ? androidOptions : {})
  } catch (error) {
    if (codeOf(error) === 'player_already_initialized') return
    if (codeOf(error) !== 'android_cannot_setup_player_in_background') throw error
    // The library learns of the foreground a moment after React Native does.
    await delay(SETUP_RETRY_MS)
    await startNativePlayer()
  }
}

/** Waits for the foreground, the only place where Android lets a playback service start. */
export async function setUpPlayer () {
  await startNativePlayer()
  // Before Android 13 the notification leaves Next out unless the native queue has another song. The forward button
  // takes its place there, and android/ gives it Next's icon and name.
  const lacksNext = Platform.OS === 'android' && Platform.Version < ANDROID_13
  const next = lacksNext ? Capability.JumpForward : Capability.SkipToNext
  const buttons = [Capability.Play, Capability.Pause, Capability.SkipToPrevious, next]
  await TrackPlayer.updateOptions({
    capabilities: [...new Set([...buttons, Capability.SkipToNext, Capability.SeekTo])],
    compactCapabilities: buttons,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      // Stopping with the task would end the process, and with it any write that is still under way.
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
      stopForegroundGracePeriod: FOREGROUND_GRACE_SECONDS,
    },
  })
}
