import { selectIsOffline } from '@/store/network/selectors'
import { selectModeFor, selectProgress, selectWantsSound } from '@/store/player/selectors'
import { songLoaded, songRequested, sourceFailed, stopped } from '@/store/player/slice'
import { type AudioSource, MusicError } from '@/types/music'
import type { PlayMode, Progress } from '@/types/playback'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { checkConnection } from '../network'
import { locateTrack } from '../localLibrary/playing'
import { locateArtwork } from './artwork'

interface StartOptions {
  progress?: Progress
  isRetry?: boolean
  /** The service refused the full song. */
  isPreviewOnly?: boolean
}

const handToPlayer = (song: Song, source: AudioSource): Thunk => (dispatch, getState, { player }) => {
  dispatch(songLoaded())
  const state = getState()
  player.load({
    loadId: state.player.loadId,
    source,
    title: song.title,
    artist: song.artist,
    artworkUrl: song.artworkUrl,
    positionMs: selectProgress(state).positionMs,
    autoplay: selectWantsSound(state),
  })
}

/** For a source that takes time to find. The old song is silenced first, and a newer request makes this one void. */
const openAndPlay = (song: Song, mode: PlayMode): Thunk<Promise<void>> => async (dispatch, getState, { music, player }) => {
  const { loadId, isRetry } = getState().player
  const isCurrent = () => getState().player.loadId === loadId
  player.pause()
  try {
    const [source, artworkUrl] = await Promise.all([mode === 'full' ? music.play(song) : dispatch(locateTrack(song)), dispatch(locateArtwork(song))])
    if (isCurrent()) dispatch(handToPlayer({ ...song, artworkUrl }, source))
  } catch (error) {
    if (!isCurrent()) return
    if (MusicError.kindOf(error) !== 'refused') dispatch(sourceFailed())
    else if (selectWantsSound(getState())) dispatch(startSong(song, { isPreviewOnly: true, isRetry }))
  }
}

/** Makes a song the current one and plays it. A preview reaches the player before this returns. */
export const startSong = (song: Song, { isPreviewOnly, ...options }: StartOptions = {}): Thunk => (dispatch, getState, { lookahead, player }) => {
  const previewMode = song.previewUrl ? 'preview' : undefined
  const mode = isPreviewOnly ? previewMode : selectModeFor(getState(), song)

  if (!mode || (mode !== 'offline' && selectIsOffline(getState()))) {
    player.pause()
    dispatch(checkConnection())
    dispatch(songRequested({ ...options, song, mode, status: mode ? 'waiting' : 'unavailable' }))
    return
  }

  dispatch(songRequested({ ...options, song, mode, status: 'loading' }))
  const prepared = mode === 'offline' ? undefined : lookahead.claim({ song, mode })
  const source = prepared ?? (mode === 'preview' && song.previewUrl ? { url: song.previewUrl } : undefined)
  if (source) dispatch(handToPlayer(song, source))
  else void dispatch(openAndPlay(song, mode))
}

/** Makes a song the current one, paused, with no request and no sound until it is resumed. */
export const cueSong = (song: Song, progress?: Progress): Thunk => (dispatch, getState, { player }) => {
  player.stop()
  dispatch(songRequested({ song, progress, mode: selectModeFor(getState(), song), status: 'paused' }))
}

export const stop = ({ isAwaitingCard = false } = {}): Thunk => (dispatch, _, { player }) => {
  player.stop()
  dispatch(stopped({ isAwaitingCard }))
}
