import { shallowEqual } from 'react-redux'
import { MAX_FILE_BYTES } from '@/config/cache'
import { selectIsSubscriber } from '@/store/auth/selectors'
import { fileGivenUp, filesAdded, streamsChanged } from '@/store/cache/slice'
import { selectIsPlayerBusy, selectNextSongs, selectWantedFiles, type WantedFile } from '@/store/cache/wanted'
import { selectIsOffline } from '@/store/network/selectors'
import { selectCurrentSong } from '@/store/player/selectors'
import type { RootState } from '@/store/reducer'
import { DownloadError } from '@/types/device'
import { MusicError } from '@/types/music'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { trimCache } from './cache'
import { lookUpSong } from './sources'

const DOWNLOADS_AT_ONCE = 2
/** A download that is under way when the player needs the network gets this long to finish. */
const GIVE_WAY_MS = 500

const openStream = (song: Song): Thunk<Promise<void>> => async (dispatch, getState, { music, log }) => {
  const settle = (stream: RootState['cache']['streams'][string]) => {
    const { streams } = getState().cache
    if (streams[song.id] === 'asked') dispatch(streamsChanged({ ...streams, [song.id]: stream }))
  }
  try {
    settle(await music.play(song))
  } catch (error) {
    // After any other failure, the stream is asked for again when the song's turn comes.
    if (!(error instanceof MusicError)) log.error('opening a stream ahead', error)
    else if (error.kind === 'failed' && song.previewUrl) settle('none')
  }
}

const openNextStreams = (): Thunk => (dispatch, getState) => {
  const state = getState()
  if (selectIsOffline(state)) return
  const { streams } = state.cache
  const songs = selectIsSubscriber(state) ? selectNextSongs(state) : []
  const isNeeded = (id: string) => id === selectCurrentSong(state)?.id || songs.some(song => song.id === id)

  const next = Object.fromEntries(Object.entries(streams).filter(([id]) => isNeeded(id)))
  const unopened = songs.filter(song => !streams[song.id])
  for (const { id } of unopened) next[id] = 'asked'
  if (!shallowEqual(next, streams)) dispatch(streamsChanged(next))
  for (const song of unopened) void dispatch(openStream(song))
}

const download = ({ name, kind, song, source }: WantedFile): Thunk<Promise<void>> =>
  async (dispatch, _, { cacheFolder, downloads, log }) => {
    const controller = new AbortController()
    const { signal } = controller
    downloads.set(name, controller)
    try {
      dispatch(filesAdded([await cacheFolder.download(source, name, { maxBytes: MAX_FILE_BYTES[kind], signal })]))
      void dispatch(trimCache())
    } catch (error) {
      if (!(error instanceof DownloadError)) log.error('downloading ahead', error)
      if (!signal.aborted) dispatch(fileGivenUp(name))
      // The song may have moved or gone, or the connection may have. The answer shows which.
      if (!signal.aborted && kind === 'preview') await dispatch(lookUpSong(song))
    }
    downloads.delete(name)
    await dispatch(fetchAhead())
  }

const updateDownloads = (): Thunk => (dispatch, getState, { device, downloads }) => {
  const state = getState()
  const { files, givenUp, isCleared } = state.cache
  const missing = isCleared || selectIsOffline(state)
    ? []
    : selectWantedFiles(state)
      .filter(({ name }) => !files[name] && !givenUp[name])
      .filter(({ kind }) => kind !== 'full' || !device.isMetered())

  for (const [name, controller] of downloads) {
    if (!missing.some(file => file.name === name)) controller.abort()
  }
  if (selectIsPlayerBusy(state)) return
  for (const file of missing) {
    if (downloads.size < DOWNLOADS_AT_ONCE && !downloads.has(file.name)) void dispatch(download(file))
  }
}

/** Gets the coming songs ready. It lets the work at hand finish first, which may be starting a song. */
export const fetchAhead = (): Thunk<Promise<void>> => async dispatch => {
  await Promise.resolve()
  dispatch(openNextStreams())
  dispatch(updateDownloads())
}

/** Everything that `fetchAhead` depends on. */
export const selectFetchAheadInputs = (state: RootState) => [
  selectWantedFiles(state),
  selectIsPlayerBusy(state),
  selectIsOffline(state),
  state.cache.isCleared,
]

/** Runs when the player starts or stops needing the network. */
export const giveWayToPlayer = (): Thunk => (_, getState, { downloads, timers }) => {
  if (!selectIsPlayerBusy(getState())) return timers.clear('giveWay')
  timers.set('giveWay', GIVE_WAY_MS, () => downloads.forEach(controller => controller.abort()))
}
