// The audio engine under react-native-track-player: KotlinAudio or SwiftAudioEx, as `Platform.OS` says.
import { DeviceEventEmitter, Platform } from 'react-native'

export const isIos = () => Platform.OS === 'ios'

/** Android decodes it on the main thread each time that it draws the notification. */
const EMBEDDED_COVER = 'the picture inside the audio file'

const coverDelayMs = url => url.includes('slow') ? 1000 : 10

const initialState = () => ({
  /** By address: a length in seconds, 'missing' or 'stalled'. Any other address lasts 30 s. */
  sources: new Map(),
  /** Every start of sound, as `{ url, position }`. */
  starts: [],
  /** While this is an array, events wait in it. */
  lateEvents: undefined,
  /** Error codes for the next set-ups. */
  setupFailures: [],
  setupCount: 0,
  playerOptions: undefined,
  options: undefined,
  track: undefined,
  state: 'none',
  playWhenReady: false,
  position: 0,
  duration: 0,
  pendingSeek: undefined,
  isInCall: false,
  volume: 1,
  lockScreen: {},
  coverFetch: undefined,
})

/** What a test sees of the phone, and does to it. */
export const engine = {
  reset: () => Object.assign(engine, initialState()),

  /** The address that is sounding now. */
  get heard () {
    return engine.state === 'playing' && engine.playWhenReady && !engine.isInCall ? engine.track.url : undefined
  },

  emit (name, payload?) {
    const deliver = () => DeviceEventEmitter.emit(name, payload)
    if (engine.lateEvents) engine.lateEvents.push(deliver)
    else Promise.resolve().then(deliver)
  },

  deliverLateEvents () {
    const events = engine.lateEvents
    engine.lateEvents = undefined
    events.forEach(deliver => deliver())
  },

  setState (state) {
    if (state === engine.state) return
    engine.state = state
    engine.emit('playback-state', { state })
  },

  setPlayWhenReady (playWhenReady, { keepsState = false } = {}) {
    if (playWhenReady === engine.playWhenReady) return
    engine.playWhenReady = playWhenReady
    engine.emit('playback-play-when-ready-changed', { playWhenReady })
    if (playWhenReady) engine.startSound()
    // Android says "paused" even over an end or an error.
    else if (!keepsState && (!isIos() || engine.state === 'playing')) engine.setState('paused')
  },

  startSound () {
    if (!engine.playWhenReady || engine.position >= engine.duration) return
    engine.starts.push({ url: engine.track.url, position: engine.position })
    engine.setState('playing')
  },

  finishBuffering (seconds) {
    const position = engine.pendingSeek ?? engine.position
    Object.assign(engine, { duration: seconds, position, pendingSeek: undefined })
    engine.setState('ready')
    engine.startSound()
  },

  /** What the library shows by itself. On iOS nothing cancels the fetch of a remote cover. */
  showFromTrack ({ title, artwork }) {
    engine.lockScreen.title = title
    if (!isIos()) engine.lockScreen.cover = EMBEDDED_COVER
    else if (artwork?.startsWith('http')) setTimeout(() => { engine.lockScreen.cover = artwork }, coverDelayMs(artwork))
    else engine.lockScreen.cover = artwork
  },

  /** Android forgets it at the change of track, a moment after a load, unless automatic updates are off. */
  showFromApp ({ title, artwork }) {
    if (!isIos() && engine.playerOptions.autoUpdateMetadata !== false) return
    clearTimeout(engine.coverFetch)
    engine.lockScreen = { title }
    if (artwork) engine.coverFetch = setTimeout(() => { engine.lockScreen.cover = artwork }, coverDelayMs(artwork))
  },

  /** Before Android 13, Next shows only if the native queue has another item, which it never has here. */
  get notificationButtons () {
    return engine.options.compactCapabilities.filter(button => button !== 'next' || Platform.Version >= 33)
  },

  fail () {
    const error = isIos() ? { error: 'failed' } : { code: 'android-io-bad-http-status', message: 'Source error' }
    engine.emit('playback-error', error)
    engine.setState('error')
  },

  playFor (seconds) {
    if (!engine.heard) return
    engine.position = Math.min(engine.position + seconds, engine.duration)
    if (engine.position === engine.duration) engine.setState('ended')
    else engine.emit('playback-progress-updated', { position: engine.position, duration: engine.duration, track: 0 })
  },

  /** Android goes silent without a word. */
  beginCall () {
    engine.isInCall = true
    if (!isIos()) return
    if (engine.position > 0) engine.setPlayWhenReady(false, { keepsState: true })
    engine.emit('remote-duck', { paused: true })
  },

  endCall ({ mayResume = true } = {}) {
    engine.isInCall = false
    if (!isIos()) return mayResume ? engine.playFor(0.5) : engine.setPlayWhenReady(false)
    if (mayResume && engine.playerOptions.autoHandleInterruptions) engine.setPlayWhenReady(true)
    engine.emit('remote-duck', mayResume ? { paused: false } : { paused: true, permanent: true })
  },

  unplug: () => engine.setPlayWhenReady(false, { keepsState: isIos() }),

  /** On iOS, as patches/ has it. */
  pressHeadsetButton: () =>
    engine.emit(engine.playWhenReady && engine.state !== 'ended' ? 'remote-pause' : 'remote-play'),
}

engine.reset()
