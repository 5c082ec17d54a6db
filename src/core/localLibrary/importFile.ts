import { MAX_IMPORT_BYTES } from '@/config/imports'
import { records } from '@/config/records'
import { selectBatch, selectIsMissing, selectTracks } from '@/store/localLibrary/selectors'
import { fileRestored } from '@/store/localLibrary/slice'
import { selectOwns } from '@/store/purchases/selectors'
import type { RootState } from '@/store/reducer'
import { DiskFullError, type PickedFile } from '@/types/files'
import { type ImportOutcome, type LocalTrack, UNSETTLED } from '@/types/localTrack'
import { foldFileName } from '@/utils/localSongs'
import type { Context, Thunk } from '../context'
import { put } from '../storage'
import { describeFile, withTags } from './describeFile'
import { coverPath, discard, formatOf, readTagsAt, saveCover, trackPath } from './trackFiles'
import { listTracks } from './tracks'

// A file is checked by its name and size, marked as unsettled, copied in, checked by its bytes, and then given its
// record. If it is the missing file of a track, it goes back under that track, which keeps its edits and its plays.

/** What the files of one pick share. */
export interface ImportRun {
  importedAt: string
  /** Tracks that are saved and not yet in the list. */
  unlisted: LocalTrack[]
}

interface Attempt {
  picked: PickedFile
  run: ImportRun
  id: string
  /** The files under `id` that it may have made so far. */
  paths: Array<string | undefined>
}

function findSameFile (tracks: readonly LocalTrack[], { name, size }: PickedFile): LocalTrack | undefined {
  if (!name) return undefined
  const folded = foldFileName(name)
  return tracks.find(track => track.sizeBytes === size && foldFileName(track.originalName) === folded)
}

/** A file with no name is judged by its bytes alone. */
function reasonToRefuse (state: RootState, run: ImportRun, file: PickedFile): ImportOutcome | undefined {
  if (selectBatch(state)?.isCancelled || !selectOwns(state, 'offline_library')) return 'cancelled'
  if (file.name && !formatOf(file.name)) return 'unsupported'
  if ((file.size ?? 0) > MAX_IMPORT_BYTES) return 'tooLarge'
  const existing = findSameFile(selectTracks(state), file) ?? findSameFile(run.unlisted, file)
  return existing && !selectIsMissing(state, existing.id) ? 'duplicate' : undefined
}

async function save ({ storage }: Context, id: string, value: LocalTrack | typeof UNSETTLED): Promise<void> {
  try {
    await storage.writeOrFail([put(records.track.at(id), value)])
  } catch (cause) {
    throw new DiskFullError({ cause })
  }
}

const copyAndList = (attempt: Attempt): Thunk<Promise<ImportOutcome>> => async (dispatch, getState, context) => {
  const { picked, run, id, paths } = attempt
  const { importedAt } = run
  const originalName = picked.name ?? ''
  const copyUri = trackPath(id, formatOf(originalName) ?? 'unknown')
  await save(context, id, UNSETTLED)
  paths.push(copyUri)

  // Providers withhold sizes or get them wrong, so the copy is checked again.
  const file = { ...picked, size: await context.files.copyIn(picked, copyUri) }
  const refusal = reasonToRefuse(getState(), run, file)
  if (refusal) return refusal

  const tags = await readTagsAt(context, copyUri)
  if (!tags?.format) return 'unsupported'
  // iOS picks its decoder by the extension, and downloaded files often have the wrong one.
  const fileUri = trackPath(id, tags.format)
  paths.push(fileUri, coverPath(id, tags))

  const missing = findSameFile(selectTracks(getState()), file)
  const track = missing
    ? { ...withTags(missing, tags), importedAt }
    : describeFile({ id, fileUri, format: tags.format, originalName, sizeBytes: file.size, importedAt }, tags)
  if (track.coverUri) await saveCover(context, track.id, tags)
  if (track.fileUri !== copyUri) await context.files.move(copyUri, track.fileUri)
  await save(context, track.id, track)

  if (missing) {
    dispatch(listTracks([track]))
    dispatch(fileRestored(missing.id))
    await discard(context, [id], [])
  } else {
    run.unlisted.push(track)
  }
  return 'imported'
}

/** Leaves either a whole track or nothing at all. It needs the library loaded, and never rejects. */
export const importFile = (picked: PickedFile, run: ImportRun): Thunk<Promise<ImportOutcome>> =>
  async (dispatch, getState, context) => {
    const refusal = reasonToRefuse(getState(), run, picked)
    if (refusal) return refusal

    const attempt: Attempt = { picked, run, id: context.device.createUuid(), paths: [] }
    const outcome = await dispatch(copyAndList(attempt)).catch((error: unknown): ImportOutcome => {
      if (error instanceof DiskFullError) return 'noSpace'
      context.log.error('importing a file', error)
      return 'unreadable'
    })
    if (outcome !== 'imported') await discard(context, [attempt.id], attempt.paths)
    return outcome
  }
