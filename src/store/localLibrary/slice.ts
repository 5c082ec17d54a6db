import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'
import type { ImportBatch, ImportResult, LocalTrack } from '@/types/localTrack'
import type { Mix } from '@/types/mix'

interface LocalLibraryState {
  /** Until it is `ready`, `tracks` holds at most the first screenful. */
  status: 'loading' | 'ready' | 'failed'
  /** In the order that the listener chose. */
  tracks: LocalTrack[]
  /** The tracks whose file is gone, by id. */
  missing: Record<string, true>
  mixes: Record<string, Mix>
  isPicking: boolean
  /** The import under way, or the last one until its report is dismissed. */
  batch?: ImportBatch
}

const initialState: LocalLibraryState = { status: 'loading', tracks: [], missing: {}, mixes: {}, isPicking: false }

// Immer leaves a frozen value alone, and would otherwise walk every item of a long list.
export const localLibrarySlice = createSlice({
  name: 'localLibrary',
  initialState,
  reducers: {
    statusChanged (state, { payload }: PayloadAction<LocalLibraryState['status']>) {
      state.status = payload
    },
    tracksChanged (state, { payload }: PayloadAction<LocalTrack[]>) {
      state.tracks = freeze(payload)
    },
    filesMissed (state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) state.missing[id] = true
    },
    fileRestored (state, { payload }: PayloadAction<string>) {
      delete state.missing[payload]
    },
    mixesChanged (state, { payload }: PayloadAction<readonly Mix[]>) {
      for (const mix of payload) state.mixes[mix.id] = freeze(mix)
    },
    mixDeleted (state, { payload }: PayloadAction<string>) {
      delete state.mixes[payload]
    },
    pickerOpened (state) {
      state.isPicking = true
    },
    pickerClosed (state, { payload: names }: PayloadAction<string[]>) {
      state.isPicking = false
      if (names.length > 0) state.batch = { names, results: [], isCancelled: false }
    },
    fileFinished (state, { payload }: PayloadAction<ImportResult>) {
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
  statusChanged, tracksChanged, filesMissed, fileRestored, mixesChanged, mixDeleted,
  pickerOpened, pickerClosed, fileFinished, batchCancelled, batchDismissed,
} = localLibrarySlice.actions
