import { CACHE_BYTES, SPARE_BYTES } from '@/config/cache'
import { records } from '@/config/records'
import { t } from '@/lang'
import { describeFile, selectCachedFile, selectIsCached, selectRemovableFiles, sizeOf } from '@/store/cache/selectors'
import {
  cacheCleared, fileGivenUp, filesAdded, filesRemoved, likedHashesRead, likesChanged, songHash, swipedSongsChanged,
} from '@/store/cache/slice'
import { selectNamesToKeep } from '@/store/cache/wanted'
import type { CachedFile } from '@/types/device'
import type { Reaction } from '@/types/reaction'
import type { Song } from '@/types/song'
import { msSince } from '@/utils/time'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { put } from '../storage'

const NEW_LIKE_MS = 60_000

/** Finds what earlier launches left in the cache. The app works without it, so it never rejects. */
export const openCache = (): Thunk<Promise<void>> => async (dispatch, _, { cacheFolder, storage, log }) => {
  try {
    const [files, likedHashes = []] = await Promise.all([cacheFolder.list(), storage.read(records.cachedLikes)])
    dispatch(likedHashesRead(likedHashes))
    dispatch(filesAdded(files))
  } catch (error) {
    log.error('opening the cache', error)
  }
}

export const removeFiles = (files: CachedFile[]): Thunk<Promise<void>> => async (dispatch, _, { cacheFolder, log }) => {
  if (files.length === 0) return
  dispatch(filesRemoved(files))
  try {
    await Promise.all(files.map(file => cacheFolder.remove(file)))
  } catch (error) {
    log.error('removing cached files', error)
  }
}

/** The files from the first one that doesn't fit. */
function beyond (files: CachedFile[], maxBytes: number): CachedFile[] {
  let bytes = 0
  return files.filter(file => {
    bytes += file.bytes
    return bytes > maxBytes
  })
}

/** Keeps what is playing, then what is coming up, then likes from the newest. Other files share a smaller room. */
export const trimCache = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState()
  // Upcoming files are known by their whole names, and liked ones by the hash that their names start with.
  const ranks = new Map([...selectNamesToKeep(state), ...state.cache.likedHashes].map((key, rank) => [key, rank]))
  const rankOf = (file: CachedFile) => ranks.get(file.name) ?? ranks.get(describeFile(file).hash) ?? Infinity
  const isFullAndPlayed = (file: CachedFile) => describeFile(file).kind === 'full' && !ranks.has(file.name)

  const removable = selectRemovableFiles(state)
  const keepable = removable.filter(file => !isFullAndPlayed(file))
  const needed = keepable.filter(file => rankOf(file) < Infinity).sort((a, b) => rankOf(a) - rankOf(b))
  const spare = keepable.filter(file => rankOf(file) === Infinity).sort((a, b) => b.savedAt - a.savedAt)

  const playingBytes = sizeOf(Object.values(state.cache.files)) - sizeOf(removable)
  const crowdedOut = beyond(needed, CACHE_BYTES - SPARE_BYTES - playingBytes)
  // Some of them may still be wanted, and must not be downloaded over and over.
  for (const { name } of crowdedOut) dispatch(fileGivenUp(name))
  await dispatch(removeFiles([...crowdedOut, ...beyond(spare, SPARE_BYTES), ...removable.filter(isFullAndPlayed)]))
}

/** Nothing is downloaded again until another song starts. */
export const clearCache = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(cacheCleared())
  await dispatch(removeFiles(selectRemovableFiles(getState())))
  dispatch(notify(t.player.cache.cleared))
}

/** For songs that the catalog has dropped. */
export const removeFromCache = (songIds: readonly string[]): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { files, swiped } = getState().cache
  const hashes = new Set(songIds.map(songHash))
  dispatch(swipedSongsChanged(swiped.filter(song => !hashes.has(songHash(song.id)))))
  await dispatch(removeFiles(Object.values(files).filter(file => hashes.has(describeFile(file).hash))))
}

export const downloadSwiped = (swiped: Song): Thunk => (dispatch, getState) => {
  const state = getState()
  const lacksFiles = (song: Song) => !selectIsCached(state, song) || !selectCachedFile(state, song, 'cover')
  dispatch(swipedSongsChanged([swiped, ...state.cache.swiped].filter(lacksFiles)))
}

/** A liked song's preview and cover outlast those of other songs. */
export const keepLikesInCache = (change: Record<'added' | 'removed', readonly Reaction[]>): Thunk =>
  (dispatch, getState, { storage }) => {
    const likedSongs = (reactions: readonly Reaction[]) =>
      reactions.filter(({ kind }) => kind === 'like').map(({ snapshot }) => snapshot)
    const unliked = likedSongs(change.removed)
    // Undo and corrections add old likes again, which must not push the recent ones out.
    const isRecent = ({ at, snapshot }: Reaction) =>
      msSince(at) < NEW_LIKE_MS ||
      selectIsCached(getState(), snapshot) ||
      getState().cache.likedHashes.includes(songHash(snapshot.id))
    const liked = likedSongs(change.added.filter(isRecent))
    if (liked.length + unliked.length === 0) return

    dispatch(likesChanged({ liked, unliked }))
    storage.withNextWrite(() => storage.write([put(records.cachedLikes, getState().cache.likedHashes)]))
  }
