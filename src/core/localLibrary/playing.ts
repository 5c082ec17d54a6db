import { records } from '@/config/records'
import { t } from '@/lang'
import { mainArtistIdOf } from '@/store/localLibrary/groups'
import { selectAlbumOf, selectIsInMix, selectTrack } from '@/store/localLibrary/selectors'
import { filesMissed } from '@/store/localLibrary/slice'
import { selectOwns } from '@/store/purchases/selectors'
import { selectCurrentEntry, selectIsShuffled, selectQueueOrigin } from '@/store/queue/selectors'
import type { RootState } from '@/store/reducer'
import { type LocalTrack, UNSETTLED } from '@/types/localTrack'
import { FAVOURITES_ID } from '@/types/mix'
import { type LocalSource, UnplayableError } from '@/types/player'
import type { Song } from '@/types/song'
import { trackIdOf } from '@/utils/localSongs'
import { type LyricLine, parseLyrics } from '@/utils/lyrics'
import type { Context, Thunk } from '../context'
import { notify } from '../notices'
import { stop } from '../playback/transport'
import { loadLocalLibrary } from './load'
import { readTagsAt } from './trackFiles'
import { updateTracks } from './tracks'

/** One record and not the whole library, so that sound and lyrics come at once. */
async function readTrack ({ storage }: Context, id: string) {
  const stored = await storage.read(records.track.at(id))
  return stored === UNSETTLED ? undefined : stored
}

const isAlbumInOrder = (state: RootState): boolean =>
  selectQueueOrigin(state)?.kind === 'localAlbum' && !selectIsShuffled(state) && !selectCurrentEntry(state)?.isAdded

/** An album in order keeps the contrast between its tracks. The player can't go above full volume. */
function volumeOf ({ trackGainDb, albumGainDb }: LocalTrack, state: RootState): number {
  const gainDb = isAlbumInOrder(state) ? albumGainDb ?? trackGainDb : trackGainDb ?? albumGainDb
  return Math.min(1, 10 ** ((gainDb ?? 0) / 20))
}

/** Rejects if the track or its file is missing, or the library is locked. */
export const locateTrack = (song: Song): Thunk<Promise<LocalSource>> => async (dispatch, getState, context) => {
  if (!selectOwns(getState(), 'offline_library')) throw new UnplayableError(t.localLibrary.locked.toPlay)

  const id = trackIdOf(song)
  const track = await readTrack(context, id)
  const url = track && await context.files.locate(track.fileUri)
  if (track && url) return { url, codec: track.codec, volume: volumeOf(track, getState()) }
  dispatch(filesMissed([id]))
  throw new UnplayableError(t.localLibrary.fileMissing)
}

/** Stores the player's length of a track whose tags gave none. Theirs stands, since a player may only be estimating. */
export const rememberLength = (song: Song, durationMs: number): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (song.durationMs || !Number.isFinite(durationMs) || !await dispatch(loadLocalLibrary())) return
  const track = selectTrack(getState(), trackIdOf(song))
  if (track) await dispatch(updateTracks([{ ...track, durationMs }]))
}

/** Resolves to no lines if the file has none or can't be read. */
export const readLyrics = (id: string): Thunk<Promise<LyricLine[]>> => async (_dispatch, _getState, context) => {
  try {
    const track = await readTrack(context, id)
    const tags = track && await readTagsAt(context, track.fileUri)
    return tags?.lyrics ? parseLyrics(tags.lyrics) : []
  } catch (error) {
    context.log.error('reading lyrics', error)
    return []
  }
}

/** A song's place in the library, for its menu. Resolves to nothing if it is gone or the library is locked. */
export const lookUpTrack = (song: Song) => (async (dispatch, getState) => {
  if (!selectOwns(getState(), 'offline_library') || !await dispatch(loadLocalLibrary())) return undefined
  const state = getState()
  const track = selectTrack(state, trackIdOf(song))
  return track && {
    track,
    albumId: selectAlbumOf(state, track)?.id,
    artistId: mainArtistIdOf(track),
    isFavourite: selectIsInMix(state, FAVOURITES_ID, track),
  }
}) satisfies Thunk<unknown>

export const stopLockedTrack = (): Thunk => dispatch => {
  dispatch(stop())
  dispatch(notify(t.localLibrary.locked.toPlay))
}
