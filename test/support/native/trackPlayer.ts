// The native module of react-native-track-player. The library's own JavaScript runs on top of it.
import { AppState } from 'react-native'
import { engine, isIos } from './trackPlayerEngine'

const ANDROID_RESET_MS = 300
const BUFFERING_MS = 10

const failure = code => Object.assign(new Error(code), { code })

function refuseEmpty (url) {
  if (!isIos() && url?.trim() === '') throw failure('The URL cannot be empty')
}

const commands = {
  updateOptions (options) { engine.options = options },

  load (track) {
    refuseEmpty(track.url)
    refuseEmpty(track.artwork)
    if (isIos() || engine.playerOptions.autoUpdateMetadata !== false) engine.showFromTrack(track)
    // iOS first reloads a failed song where it stopped, and that seek is left waiting.
    if (isIos() && engine.state === 'error' && engine.playWhenReady) engine.pendingSeek = engine.position
    Object.assign(engine, { track, position: 0, duration: 0 })
    engine.setState('loading')
    setTimeout(() => {
      const source = engine.sources.get(track.url) ?? 30
      if (engine.track !== track || source === 'stalled') return
      if (source === 'missing') engine.fail()
      else engine.finishBuffering(source)
    }, BUFFERING_MS)
  },

  updateNowPlayingMetadata (metadata) {
    refuseEmpty(metadata.artwork)
    engine.showFromApp(metadata)
  },

  setVolume (volume) { engine.volume = volume },

  play: () => engine.setPlayWhenReady(true),
  pause: () => engine.setPlayWhenReady(false),

  seekTo (seconds) {
    if (isIos() && engine.duration === 0) engine.pendingSeek = seconds
    else engine.position = seconds
  },

  async reset () {
    engine.setState('stopped')
    engine.setPlayWhenReady(false, { keepsState: true })
    if (!isIos()) await new Promise(resolve => setTimeout(resolve, ANDROID_RESET_MS))
    Object.assign(engine, { track: undefined, position: 0, duration: 0 })
    engine.setState('none')
  },

  getPlaybackState: () => ({ state: engine.state }),
  getPlayWhenReady: () => engine.playWhenReady,
  getProgress: () => ({ position: engine.position, duration: engine.duration, buffered: engine.duration }),
}

const onceSetUp = command => async (...parameters) => {
  if (!engine.playerOptions) throw failure('player_not_initialized')
  return command(...parameters)
}

export const trackPlayerModule = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_SKIP_TO_NEXT: 'next',
  CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
  CAPABILITY_JUMP_FORWARD: 'forward',
  addListener () {},
  removeListeners () {},

  async setupPlayer (options) {
    engine.setupCount++
    if (engine.playerOptions) throw failure('player_already_initialized')
    if (!isIos() && AppState.currentState === 'background') throw failure('android_cannot_setup_player_in_background')
    if (engine.setupFailures.length > 0) throw failure(engine.setupFailures.shift())
    engine.playerOptions = options
  },

  ...Object.fromEntries(Object.entries(commands).map(([name, command]) => [name, onceSetUp(command)])),
}
