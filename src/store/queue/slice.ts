import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'

export interface ListQueue {
  origin: ListOrigin
  /** In play order. */
  songs: readonly Song[]
  /** The order to go back to, while shuffled. */
  unshuffled?: readonly Song[]
}

interface QueueState {
  /** Without a list, the deck is the queue. */
  list?: ListQueue
  index: number
  /** Previous led here, so a song that can't play is passed in that direction. */
  isGoingBack?: boolean
}

const initialState: QueueState = { index: 0 }

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    // Immer leaves a frozen value alone, and would otherwise walk every song of a long list.
    listQueued: (_, { payload: { index, ...list } }: PayloadAction<ListQueue & { index: number }>) => ({ list: freeze(list), index }),
    queueMoved (state, { payload }: PayloadAction<{ index: number, isGoingBack: boolean }>) {
      Object.assign(state, payload)
    },
    listLeft: () => initialState,
  },
})

export const { listQueued, queueMoved, listLeft } = queueSlice.actions
