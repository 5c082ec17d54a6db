import { CACHE_BYTES, SPARE_BYTES } from '@/config/cache'
import { records } from '@/config/records'
import { t } from '@/lang'
import { describeFile, selectRemovableFiles } from '@/store/cache/selectors'
import {
  cacheCleared, fileGivenUp, filesAdded, filesRemoved, likedHashesRead, likesChanged, songHash,
} from '@/store/cache/slice'
import { selectNamesToKeep } from '@/store/cache/wanted'
import type { RootState } from '@/store/reducer'
import type { CachedFile } from '@/types/device'
import type { Reaction } from '@/types/reaction'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { put } from '../storage'

const sizeOf = (files: CachedFile[]) => files.reduce((sum, file) => sum + file.bytes, 0)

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

/** The files that the player isn't using, by what they are for, each group with its most useful first. */
function selectFilesByUse (state: RootState) {
  const upcoming = new Map(selectNamesToKeep(state).map((name, place) => [name, place]))
  const liked = new Map(state.cache.likedHashes.map((hash, place) => [hash, upcoming.size + place]))
  const groups: Record<'needed' | 'spare' | 'played', Array<{ file: CachedFile, rank: number }>> =
    { needed: [], spare: [], played: [] }

  for (const file of selectRemovableFiles(state)) {
    const { hash, kind } = describeFile(file)
    const rank = upcoming.get(file.name) ?? (kind === 'full' ? undefined : liked.get(hash))
    if (rank !== undefined) groups.needed.push({ file, rank })
    else groups[kind === 'full' ? 'played' : 'spare'].push({ file, rank: -file.savedAt })
  }
  const inOrder = (group: keyof typeof groups) => groups[group].sort((a, b) => a.rank - b.rank).map(({ file }) => file)
  return { needed: inOrder('needed'), spare: inOrder('spare'), playedInFull: inOrder('played') }
}

/** The files from the first one that doesn't fit. */
function beyond (files: CachedFile[], maxBytes: number): CachedFile[] {
  let bytes = 0
  return files.filter(file => {
    bytes += file.bytes
    return bytes > maxBytes
  })
}

/** Keeps what is playing, then what is coming up, then likes from the newest, then whatever else is newest. */
export const trimCache = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState()
  const { needed, spare, playedInFull } = selectFilesByUse(state)
  const playingBytes = sizeOf(Object.values(state.cache.files)) - sizeOf(selectRemovableFiles(state))
  const room = CACHE_BYTES - playingBytes
  const crowdedOut = beyond(needed, room)

  // Some of them may still be wanted, and must not be downloaded over and over.
  for (const { name } of crowdedOut) dispatch(fileGivenUp(name))
  const unused = beyond(spare, Math.min(SPARE_BYTES, room - sizeOf(needed)))
  await dispatch(removeFiles([...crowdedOut, ...unused, ...playedInFull]))
}

/** Nothing is downloaded again until another song starts. */
export const clearCache = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(cacheCleared())
  await dispatch(removeFiles(selectRemovableFiles(getState())))
  dispatch(notify(t.player.cache.cleared))
}

/** For songs that the catalog has dropped. */
export const removeFromCache = (songIds: readonly string[]): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { files, newLikes } = getState().cache
  const hashes = new Set(songIds.map(songHash))
  dispatch(likesChanged({ liked: [], unliked: newLikes.filter(song => hashes.has(songHash(song.id))) }))
  await dispatch(removeFiles(Object.values(files).filter(file => hashes.has(describeFile(file).hash))))
}

/** A liked song's preview and cover are downloaded, and outlast those of other songs. */
export const keepLikesInCache = (change: Record<'added' | 'removed', readonly Reaction[]>): Thunk =>
  (dispatch, getState, { storage }) => {
    const likedSongs = (reactions: readonly Reaction[]) =>
      reactions.filter(({ kind }) => kind === 'like').map(({ snapshot }) => snapshot)
    const [liked, unliked] = [likedSongs(change.added), likedSongs(change.removed)]
    if (liked.length + unliked.length === 0) return

    dispatch(likesChanged({ liked, unliked }))
    storage.withNextWrite(() => storage.write([put(records.cachedLikes, getState().cache.likedHashes)]))
  }
