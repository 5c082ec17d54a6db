import { t } from '@/lang'
import { selectScreen } from '@/store/app/selectors'
import { selectIsImporting } from '@/store/localLibrary/selectors'
import { batchCancelled, batchDismissed, fileFinished, pickerClosed, pickerOpened } from '@/store/localLibrary/slice'
import { selectOwns } from '@/store/purchases/selectors'
import type { PickedFile } from '@/types/files'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { importFile } from './importFile'
import { loadLocalLibrary } from './load'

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
export const importFiles = (): Thunk<Promise<void>> => async (dispatch, getState, { dialogs }) => {
  if (!selectOwns(getState(), 'offline_library') || selectIsImporting(getState())) return

  const picked = await dispatch(pickFiles())
  if (picked.length === 0) return

  const isLoaded = await dispatch(loadLocalLibrary())
  const importedAt = nowIso()
  let imported = 0
  for (const file of picked) {
    const outcome = isLoaded ? await dispatch(importFile(file, importedAt)) : 'unreadable'
    await dialogs.release(file)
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
