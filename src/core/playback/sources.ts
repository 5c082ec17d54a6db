import { t } from '@/lang'
import { selectIsSubscriber, selectStorefront } from '@/store/auth/selectors'
import { selectCachedFile } from '@/store/cache/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import type { Report } from '@/store/player/machine'
import { selectModeFor } from '@/store/player/selectors'
import { playbackEvent } from '@/store/player/slice'
import { selectCurrentEntry } from '@/store/queue/selectors'
import type { RootState } from '@/store/reducer'
import { type AudioSource, MusicError } from '@/types/music'
import { UnplayableError } from '@/types/player'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { checkConnection } from '../network'
import { locateArtwork } from './artwork'
import { removeFiles } from './cache'

type CatalogMode = 'preview' | 'full'

function selectFound (state: RootState, song: Song, mode: CatalogMode, { url, headers }: AudioSource): Report {
  const artworkUrl = selectCachedFile(state, song, 'cover')?.url ?? song.artworkUrl
  return { type: 'sourceFound', mode, source: { url, headers, artworkUrl } }
}

/** A source that needs no request: a file on the device, a stream that was opened ahead, or the preview's address. */
function selectAtHand (state: RootState, song: Song, mode: CatalogMode): Report | undefined {
  const online = mode === 'full' ? state.cache.streams[song.id] : song.previewUrl && { url: song.previewUrl }
  const source = selectCachedFile(state, song, mode) ?? (selectIsOffline(state) ? undefined : online)
  return typeof source === 'object' ? selectFound(state, song, mode, source) : undefined
}

/** Asks the catalog about a song. Whatever the answer changes reaches every stored copy, the player's included. */
export const lookUpSong = (song: Song): Thunk<Promise<void>> => async (_, getState, { music, log }) => {
  if (selectIsOffline(getState())) return
  try {
    await music.fetchSongs([song.id], selectStorefront(getState()))
  } catch (error) {
    if (!(error instanceof MusicError)) log.error('looking a song up', error)
  }
}

const findFile = (song: Song): Thunk<Promise<Report>> => async (dispatch, _, { locateTrack }) => {
  const [file, artworkUrl] = await Promise.all([dispatch(locateTrack(song)), dispatch(locateArtwork(song))])
  return { type: 'sourceFound', mode: 'offline', source: { ...file, artworkUrl } }
}

/** Resolves to nothing if the service has no full stream to give, whatever the reason. */
const findStream = (song: Song): Thunk<Promise<Report | undefined>> => async (_, getState, { music }) => {
  if (!selectIsSubscriber(getState()) || selectIsOffline(getState())) return undefined
  try {
    const stream = await music.play(song)
    return selectFound(getState(), song, 'full', stream)
  } catch (error) {
    if (error instanceof MusicError) return undefined
    throw error
  }
}

const findPreview = (stored: Song): Thunk<Promise<Report>> => async (dispatch, getState) => {
  const canPreview = (song: Song) => song.previewUrl !== undefined && !song.isRemoved
  const mayHaveReturned = !canPreview(stored) && selectCurrentEntry(getState()) !== undefined
  if (getState().player.isRetry || mayHaveReturned) await dispatch(lookUpSong(stored))

  const state = getState()
  const song = state.player.song ?? stored
  if (!selectModeFor(state, song)) return { type: 'noSource' }
  const found = selectAtHand(state, song, 'preview')
  if (found) return found
  if (!selectIsOffline(state)) return { type: 'sourceFailed' }

  dispatch(checkConnection())
  return { type: 'noConnection' }
}

const findSource = (song: Song): Thunk<Promise<Report>> => async (dispatch, _, { log }) => {
  try {
    if (song.source === 'local') return await dispatch(findFile(song))
    return await dispatch(findStream(song)) ?? await dispatch(findPreview(song))
  } catch (error) {
    if (error instanceof UnplayableError) return { type: 'sourceFailed', failure: error.message }
    log.error('opening a song', error)
    return { type: 'sourceFailed' }
  }
}

/** A source that is at hand reaches the player before this returns. For any other, the old song is silenced first. */
export const openSource = (song: Song): Thunk<Promise<void>> => async (dispatch, getState, { player }) => {
  const { loadId, isRetry, isStreamGivenUp } = getState().player
  const mode = isStreamGivenUp ? 'preview' : selectModeFor(getState(), song)
  const atHand = isRetry || !mode || mode === 'offline' ? undefined : selectAtHand(getState(), song, mode)
  if (!atHand) player.pause()

  const report = atHand ?? await dispatch(findSource(song))
  dispatch(playbackEvent({ ...report, loadId }))
}

/** The player's source broke off or stalled. A cached file that did so is deleted, so that the retry streams. */
export const failSource = (loadId: number): Thunk => (dispatch, getState) => {
  const { player, cache } = getState()
  if (loadId !== player.loadId) return

  void dispatch(removeFiles(Object.values(cache.files).filter(file => file.url === player.source?.url)))
  const codec = player.source?.codec
  dispatch(playbackEvent({ type: 'sourceFailed', loadId, failure: codec && t.player.cannotDecode(codec) }))
}
