import { MAX_IMPORT_BYTES, TRACKS_FOLDER } from '@/config/imports'
import { records } from '@/config/records'
import { selectBatch, selectIsMissing, selectTracks } from '@/store/localLibrary/selectors'
import { selectOwns } from '@/store/purchases/selectors'
import type { RootState } from '@/store/reducer'
import { DiskFullError, type PickedFile } from '@/types/files'
import { type ImportOutcome, type LocalTrack, UNSETTLED } from '@/types/localTrack'
import type { Context, Thunk } from '../context'
import { put } from '../storage'
import { deleteTrack } from './deleteTrack'
import { describeFile } from './describeFile'
import { discard } from './discard'
import { formatOf, isSameName } from './fileNames'
import { setTracks } from './tracks'

const pathOf = (id: string, extension: string) => `${TRACKS_FOLDER}/${id}.${extension}`

function findTwin (state: RootState, { name, size }: PickedFile): LocalTrack | undefined {
  return name ? selectTracks(state).find(track => track.sizeBytes === size && isSameName(track.originalName, name)) : undefined
}

/** Why a file can't be taken, as far as its name and size tell. A file with no name is judged by its bytes. */
function objectionTo (state: RootState, file: PickedFile): ImportOutcome | undefined {
  if (selectBatch(state)?.isCancelled || !selectOwns(state, 'offline_library')) return 'cancelled'
  if (file.name && !formatOf(file.name)) return 'unsupported'
  if ((file.size ?? 0) > MAX_IMPORT_BYTES) return 'tooLarge'
  const twin = findTwin(state, file)
  return twin && !selectIsMissing(state, twin.id) ? 'duplicate' : undefined
}

function save ({ storage }: Context, id: string, value: LocalTrack | typeof UNSETTLED): Promise<void> {
  return storage.writeOrFail([put(records.track.at(id), value)]).catch((cause: unknown) => { throw new DiskFullError({ cause }) })
}

const takeIn = (picked: PickedFile, id: string, importedAt: string): Thunk<Promise<ImportOutcome>> => async (dispatch, getState, context) => {
  const copyUri = pathOf(id, formatOf(picked.name ?? '') ?? 'unknown')
  await save(context, id, UNSETTLED)

  // Providers withhold sizes or get them wrong, so the copy is judged again.
  const file = { ...picked, size: await context.files.copyIn(picked, copyUri) }
  const objection = objectionTo(getState(), file)
  if (objection) return objection

  const described = await describeFile(context, { id, fileUri: copyUri, originalName: file.name ?? '', importedAt })
  if (!described) return 'unsupported'
  // iOS picks its decoder by the extension, and downloaded files often have the wrong one.
  const track = { ...described, fileUri: pathOf(id, described.format) }
  if (track.fileUri !== copyUri) await context.files.move(copyUri, track.fileUri)

  await save(context, id, track)
  const missingTwin = findTwin(getState(), file)
  dispatch(setTracks([...selectTracks(getState()), track]))
  if (missingTwin) await dispatch(deleteTrack(missingTwin))
  return 'imported'
}

/** Leaves either a whole track or nothing at all. It needs the library loaded, and never rejects. */
export const importFile = (file: PickedFile, importedAt: string): Thunk<Promise<ImportOutcome>> => async (dispatch, getState, context) => {
  const objection = objectionTo(getState(), file)
  if (objection) return objection

  const id = context.device.createUuid()
  const outcome = await dispatch(takeIn(file, id, importedAt)).catch((error: unknown) => error instanceof DiskFullError ? 'noSpace' : 'unreadable')
  if (outcome !== 'imported') await discard(context, id)
  return outcome
}
