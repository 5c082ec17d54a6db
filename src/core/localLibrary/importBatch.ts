import { t } from '@/lang'
import { selectScreen } from '@/store/app/selectors'
import { selectIsImporting } from '@/store/localLibrary/selectors'
import { batchCancelled, batchDismissed, fileFinished, pickerClosed, pickerOpened } from '@/store/localLibrary/slice'
import { selectOwns } from '@/store/purchases/selectors'
import type { PickedFile } from '@/types/files'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { importFile, type ImportRun } from './importFile'
import { loadLocalLibrary } from './load'
import { listTracks } from './tracks'

/** Drawing the list costs more than importing a small file, so new tracks join it in steps. */
const LIST_EVERY_MS = 1000

const nameOf = (file: PickedFile): string => file.name || t.localLibrary.untitled

const pickFiles = (): Thunk<Promise<PickedFile[]>> => async (dispatch, _, { dialogs, log }) => {
  dispatch(pickerOpened())
  const picked = await dialogs.pickAudio().catch((error: unknown) => {
    log.error('opening the file picker', error)
    dispatch(notify(t.localLibrary.pickerFailed))
    return []
  })
  dispatch(pickerClosed(picked.map(nameOf)))
  return picked
}

/** Opens the picker and takes the chosen files in, one at a time. */
export const importFiles = (): Thunk<Promise<void>> => async (dispatch, getState, { dialogs, log }) => {
  if (!selectOwns(getState(), 'offline_library') || selectIsImporting(getState())) return

  const picked = await dispatch(pickFiles())
  if (picked.length === 0) return

  const isLoaded = await dispatch(loadLocalLibrary())
  const run: ImportRun = { importedAt: nowIso(), unlisted: [] }
  let listedAt = 0
  let imported = 0
  for (const file of picked) {
    const outcome = isLoaded ? await dispatch(importFile(file, run)) : 'unreadable'
    await dialogs.release(file).catch(error => log.error('releasing a picked file', error))
    const isDue = file === picked.at(-1) || Date.now() - listedAt >= LIST_EVERY_MS
    if (isDue && run.unlisted.length > 0) {
      dispatch(listTracks(run.unlisted.splice(0)))
      listedAt = Date.now()
    }
    dispatch(fileFinished({ name: nameOf(file), outcome }))
    if (outcome === 'imported') imported++
  }

  // A batch with refusals leaves its report on the screen, which says the same.
  const hasReport = imported < picked.length
  if (!hasReport) dispatch(batchDismissed())
  const isReportInSight = hasReport && selectScreen(getState()) === 'LocalLibrary'
  if (!isReportInSight) dispatch(notify(t.localLibrary.batch.summary(imported, picked.length)))
}

/** Files that are already in stay in. */
export const cancelImport = (): Thunk => dispatch => { dispatch(batchCancelled()) }

export const dismissImportReport = (): Thunk => dispatch => { dispatch(batchDismissed()) }
