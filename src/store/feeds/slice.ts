import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Card, FeedCursor } from '@/types/feed'
import type { MusicErrorKind } from '@/types/music'

const PASSED_CARDS_KEPT = 20

interface FeedsState {
  /** The feeds opened since launch, by id. */
  cursors: Record<string, FeedCursor>
  fetches: Record<string, 'running' | MusicErrorKind | undefined>
  /** For You's cards. Their songs stay in the queues that they were picked from. */
  picks: Card[]
  /** Cards left with no reaction, latest last, for Previous. */
  passed: Card[]
  /** Grows when the feeds start afresh, so that older answers can be told apart. */
  generation: number
}

const initialState: FeedsState = { cursors: {}, fetches: {}, picks: [], passed: [], generation: 0 }

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    cursorChanged (state, { payload }: PayloadAction<FeedCursor>) {
      state.cursors[payload.feedId] = payload
    },
    fetchStarted (state, { payload }: PayloadAction<string>) {
      state.fetches[payload] = 'running'
    },
    fetchSettled (state, { payload }: PayloadAction<{ feedId: string, error?: MusicErrorKind }>) {
      state.fetches[payload.feedId] = payload.error
    },
    picksChanged (state, { payload }: PayloadAction<Card[]>) {
      state.picks = payload
    },
    songsWithdrawn (state, { payload }: PayloadAction<{ cursors: FeedCursor[], picks: Card[], passed: Card[] }>) {
      for (const cursor of payload.cursors) state.cursors[cursor.feedId] = cursor
      state.picks = payload.picks
      state.passed = payload.passed
    },
    cardPassed (state, { payload }: PayloadAction<Card>) {
      state.passed.push(payload)
      if (state.passed.length > PASSED_CARDS_KEPT) state.passed.shift()
    },
    feedLeft (state) {
      state.picks = []
      state.passed = []
    },
    feedsReset: state => ({ ...initialState, generation: state.generation + 1 }),
  },
})

export const { cursorChanged, fetchStarted, fetchSettled, picksChanged, songsWithdrawn, cardPassed, feedLeft, feedsReset } = feedsSlice.actions
