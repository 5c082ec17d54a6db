import { COVERS_FOLDER, TRACKS_FOLDER } from '@/config/imports'
import { records } from '@/config/records'
import { TRACK_ORDERS } from '@/store/localLibrary/order'
import { prepareGroups, selectLocalLibraryStatus, selectTrackOrder, selectTracks } from '@/store/localLibrary/selectors'
import { filesMissed, mixesChanged, statusChanged, tracksChanged } from '@/store/localLibrary/slice'
import { type LocalTrack, UNSETTLED } from '@/types/localTrack'
import type { Mix } from '@/types/mix'
import { chunk, isPresent } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import type { Context, Thunk } from '../context'
import { put } from '../storage'
import { describeFile } from './describeFile'
import { rereadOldTags } from './rereadTags'
import { discard, formatOf, saveCover, stemOf } from './trackFiles'
import { showTracks } from './tracks'

/** Few enough to parse within a frame. */
const ROWS_PER_READ = 250

async function readTracks ({ storage }: Context, ids: string[]) {
  const tracks: LocalTrack[] = []
  const unsettledIds: string[] = []
  for (const part of chunk(ids, ROWS_PER_READ)) {
    const stored = await storage.readMany(part.map(records.track.at))
    for (const [index, id] of part.entries()) {
      const track = stored[index]
      if (track === UNSETTLED) unsettledIds.push(id)
      else if (track) tracks.push(track)
    }
  }
  return { tracks, unsettledIds }
}

/** Finishes what a kill interrupted. Only the folders know the extensions of the files. */
async function discardUnsettled (context: Context, ids: string[]): Promise<void> {
  const unsettled = new Set(ids)
  const paths = await Promise.all([TRACKS_FOLDER, COVERS_FOLDER].map(async folder => {
    const names = await context.files.list(folder)
    return names.filter(name => unsettled.has(stemOf(name))).map(name => `${folder}/${name}`)
  }))
  await discard(context, ids, paths.flat())
}

/** A file may be the listener's only copy, so one whose record is lost or damaged gets a new record from its tags. */
async function recoverTrack (context: Context, name: string): Promise<LocalTrack | undefined> {
  const fileUri = `${TRACKS_FOLDER}/${name}`
  const source = await context.files.open(fileUri)
  const tags = await context.readTags(source, context.log)
  const format = tags?.format ?? formatOf(name)
  if (!tags || !format) return undefined

  const file = { id: stemOf(name), fileUri, format, originalName: '', sizeBytes: source.size, importedAt: nowIso() }
  const track = describeFile(file, tags)
  await saveCover(context, track.id, tags)
  context.storage.write([put(records.track.at(track.id), track)])
  return track
}

/** Reads every track, and makes the records agree with the folder. Nothing may be importing meanwhile. */
async function readLibrary (context: Context): Promise<{ tracks: LocalTrack[], missingIds: string[] }> {
  const { tracks, unsettledIds } = await readTracks(context, await context.storage.listIds(records.track))
  const unclaimed = new Map((await context.files.list(TRACKS_FOLDER)).map(name => [stemOf(name), name]))
  const missingIds = tracks.map(track => track.id).filter(id => !unclaimed.has(id))
  for (const id of [...tracks.map(track => track.id), ...unsettledIds]) unclaimed.delete(id)

  if (unsettledIds.length > 0) await discardUnsettled(context, unsettledIds)
  for (const name of unclaimed.values()) {
    const track = await recoverTrack(context, name).catch(error => context.log.error('recovering a track', error))
    if (track) tracks.push(track)
  }
  return { tracks, missingIds }
}

/** Rejects if storage can't be read. */
export const readMixes = (): Thunk<Promise<Mix[]>> => async (_dispatch, _getState, { storage }) => {
  const ids = await storage.listIds(records.mix)
  return (await storage.readMany(ids.map(records.mix.at))).filter(isPresent)
}

const load = (): Thunk<Promise<void>> => async (dispatch, getState, context) => {
  const inOrder = (tracks: LocalTrack[]) => tracks.sort(TRACK_ORDERS[selectTrackOrder(getState())])
  const first = await readTracks(context, await context.storage.read(records.firstTracks) ?? [])
  dispatch(tracksChanged(inOrder(first.tracks)))

  const mixes = await dispatch(readMixes())
  const { tracks, missingIds } = await readLibrary(context)
  dispatch(showTracks(inOrder(tracks)))
  dispatch(filesMissed(missingIds))
  dispatch(mixesChanged(mixes))
  prepareGroups(getState())
}

/**
 * Reads the library once, when it is first needed, with the top of the list ahead of the rest.
 * Resolves to whether it is ready.
 */
export const loadLocalLibrary = (): Thunk<Promise<boolean>> => (dispatch, getState, { inTurn, log }) =>
  inTurn.localLibrary(async () => {
    if (selectLocalLibraryStatus(getState()) === 'ready') return true

    dispatch(statusChanged('loading'))
    try {
      await dispatch(load())
    } catch (error) {
      log.error('opening the Offline Library', error)
      dispatch(statusChanged('failed'))
      return false
    }
    dispatch(statusChanged('ready'))
    void dispatch(rereadOldTags())
    return true
  })

export const readAllTracks = (): Thunk<Promise<LocalTrack[]>> => async (dispatch, getState) => {
  await dispatch(loadLocalLibrary())
  return selectTracks(getState())
}
