import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'
import type { ImportBatch, ImportResult, LocalTrack } from '@/types/localTrack'

interface OfflineState {
  /** Until it is `ready`, `tracks` holds at most the first screenful. */
  status: 'loading' | 'ready' | 'failed'
  tracks: LocalTrack[]
  /** The tracks whose file is gone, by id. */
  missing: Record<string, true>
  isPicking: boolean
  /** The import under way, or the last one until its report is dismissed. */
  batch?: ImportBatch
}

const initialState: OfflineState = { status: 'loading', tracks: [], missing: {}, isPicking: false }

export const localLibrarySlice = createSlice({
  name: 'localLibrary',
  initialState,
  reducers: {
    statusChanged (state, { payload }: PayloadAction<OfflineState['status']>) {
      state.status = payload
    },
    tracksChanged (state, { payload }: PayloadAction<LocalTrack[]>) {
      state.tracks = freeze(payload)
    },
    filesMissed (state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) state.missing[id] = true
    },
    pickerOpened (state) {
      state.isPicking = true
    },
    pickerClosed (state, { payload: names }: PayloadAction<string[]>) {
      state.isPicking = false
      if (names.length > 0) state.batch = { names, results: [], isCancelled: false }
    },
    fileSettled (state, { payload }: PayloadAction<ImportResult>) {
      state.batch?.results.push(payload)
    },
    batchCancelled (state) {
      if (state.batch) state.batch.isCancelled = true
    },
    batchDismissed (state) {
      state.batch = undefined
    },
  },
})

export const {
  statusChanged, tracksChanged, filesMissed, pickerOpened, pickerClosed, fileSettled, batchCancelled, batchDismissed,
} = localLibrarySlice.actions
