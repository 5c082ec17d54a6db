import { records } from '@/config/records'
import { t } from '@/lang'
import { selectGroup, selectIsInMix, selectMix, selectMixes, selectTracksOf } from '@/store/localLibrary/selectors'
import { mixDeleted, mixesChanged } from '@/store/localLibrary/slice'
import { listChanged, listCleared } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import type { LocalTrack } from '@/types/localTrack'
import { FAVOURITES_ID, type Mix } from '@/types/mix'
import type { Song } from '@/types/song'
import { fileKeyOf, songOf } from '@/utils/localSongs'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { isSameName, readName } from '../names'
import { notify } from '../notices'
import { drop, put } from '../storage'
import { loadLocalLibrary } from './load'

// Apart from `mergeMixes`, these need the library loaded.

export const putMix = (mix: Mix) => put(records.mix.at(mix.id), mix)

/** Returns the same mix if it has them all. */
function withFiles (mix: Mix, added: readonly string[]): Mix {
  const fileKeys = [...new Set([...mix.fileKeys, ...added])]
  return fileKeys.length > mix.fileKeys.length ? { ...mix, fileKeys } : mix
}

/** Returns the same mix if it has none of them. */
export function withoutTracks (mix: Mix, tracks: readonly LocalTrack[]): Mix {
  const removed = new Set(tracks.map(fileKeyOf))
  const fileKeys = mix.fileKeys.filter(key => !removed.has(key))
  return fileKeys.length < mix.fileKeys.length ? { ...mix, fileKeys } : mix
}

const findNamed = (mixes: readonly Mix[], name: string) => mixes.find(mix => isSameName(mix.name, name))

const saveMix = (mix: Mix): Thunk => (dispatch, _, { storage }) => {
  storage.write([putMix(mix)])
  dispatch(mixesChanged([mix]))
}

const shownTracks = (state: RootState, id: string) => selectGroup(state, 'mix', id)?.tracks ?? []

const originOf = ({ id, name }: Mix) => ({ kind: 'mix', id, name } as const)

/** If the mix is playing, its queue follows the edit. */
const editMix = (id: string, edit: (mix: Mix) => Mix): Thunk => (dispatch, getState) => {
  const before = selectMix(getState(), id)
  const after = before && edit(before)
  if (!after || after === before) return

  const had = new Set(shownTracks(getState(), id).map(songOf))
  dispatch(saveMix(after))
  const has = new Set(shownTracks(getState(), id).map(songOf))
  const isReordered = after.fileKeys !== before.fileKeys && has.size === had.size
  dispatch(listChanged({
    list: originOf(after),
    added: [...has].filter(song => !had.has(song)),
    removed: [...had].filter(song => !has.has(song)).map(song => song.id),
    order: isReordered ? [...has].map(song => song.id) : undefined,
  }))
}

/** A name that a mix already has leads to that mix. */
export const createMix = (typed: string): Thunk<{ id: string } | { problem: string }> =>
  (dispatch, getState, { device }) => {
    const read = readName(typed)
    if ('problem' in read) return read

    const existing = findNamed(selectMixes(getState()), read.name)
    const mix = existing ?? { id: device.createUuid(), name: read.name, createdAt: nowIso(), fileKeys: [] }
    dispatch(existing ? notify(t.localLibrary.mixes.exists(existing.name)) : saveMix(mix))
    return { id: mix.id }
  }

/** Returns what is wrong, if anything. */
export const renameMix = (id: string, typed: string): Thunk<string | undefined> => (dispatch, getState) => {
  const read = readName(typed)
  if ('problem' in read) return read.problem
  const existing = findNamed(selectMixes(getState()), read.name)
  if (existing && existing.id !== id) return t.localLibrary.mixes.exists(existing.name)
  dispatch(editMix(id, mix => ({ ...mix, name: read.name })))
}

export const deleteMix = (id: string): Thunk => (dispatch, getState, { storage }) => {
  const mix = selectMix(getState(), id)
  if (!mix) return
  storage.write([drop(records.mix.at(id))])
  dispatch(mixDeleted(id))
  dispatch(listCleared(originOf(mix)))
}

const append = (id: string, tracks: readonly LocalTrack[]) => editMix(id, mix => withFiles(mix, tracks.map(fileKeyOf)))

/** Appends the songs that the mix lacks, and says how many that was. */
export const addToMix = (id: string, songs: readonly Song[]): Thunk => (dispatch, getState) => {
  const mix = selectMix(getState(), id)
  if (!mix) return
  const added = selectTracksOf(getState(), songs).filter(track => !selectIsInMix(getState(), id, track))
  dispatch(append(id, added))
  const { addedTo, alreadyIn } = t.localLibrary.mixes
  dispatch(notify(added.length > 0 ? addedTo(mix.name, added.length) : alreadyIn(mix.name)))
}

export const removeFromMix = (id: string, songs: readonly Song[]): Thunk => (dispatch, getState) => {
  dispatch(editMix(id, mix => withoutTracks(mix, selectTracksOf(getState(), songs))))
}

export const toggleFavourite = (song: Song): Thunk => (dispatch, getState) => {
  const tracks = selectTracksOf(getState(), [song])
  const isFavourite = tracks.some(track => selectIsInMix(getState(), FAVOURITES_ID, track))
  dispatch(isFavourite ? removeFromMix(FAVOURITES_ID, [song]) : append(FAVOURITES_ID, tracks))
}

/** The places are those of the rows shown, which leave out files that have not been imported. */
export const moveInMix = (id: string, from: number, to: number): Thunk => (dispatch, getState) => {
  const shown = shownTracks(getState(), id)
  const [moved, target] = [shown[from], shown[to]]
  if (!moved || !target) return

  dispatch(editMix(id, mix => {
    const { fileKeys } = withoutTracks(mix, [moved])
    fileKeys.splice(mix.fileKeys.indexOf(fileKeyOf(target)), 0, fileKeyOf(moved))
    return { ...mix, fileKeys }
  }))
}

/**
 * Takes in the mixes of a backup. One with the id or the name of a mix on this device only adds to it.
 * Resolves, once they are on disk, to how many mixes were added or extended.
 */
export const mergeMixes = (restored: readonly Mix[]): Thunk<Promise<number>> => async (dispatch, getState, context) => {
  if (restored.length === 0) return 0
  if (!await dispatch(loadLocalLibrary())) throw new Error('The library could not be read')

  let changed = 0
  for (const mix of restored) {
    const own = selectMix(getState(), mix.id) ?? findNamed(selectMixes(getState()), mix.name)
    const merged = withFiles(own ?? { ...mix, fileKeys: [] }, mix.fileKeys)
    if (merged !== own) changed++
    // The store takes it first, so that a heart given during the write builds on it.
    dispatch(mixesChanged([merged]))
    await context.storage.writeOrFail([putMix(merged)])
  }
  return changed
}
