import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Card, FeedCursor, FeedDefinition } from '@/types/feed'
import type { MusicErrorKind } from '@/types/music'
import type { Song } from '@/types/song'

/** Every place where a song can wait for its turn. */
export interface Queues {
  /** The feeds opened since launch, by id. */
  cursors: Record<string, FeedCursor>
  /** The cards of a deck that has no cursor. A mix's songs stay in the queues that they were picked from. */
  picks: Card[]
  /** Cards left with no reaction since the feed was chosen, latest last. */
  passed: Card[]
}

interface FeedsState extends Queues {
  /** The catalog's feeds, as it last listed them. */
  listed?: FeedDefinition[]
  /** When that was, if it was since launch. */
  listedAt: number
  fetching: Record<string, boolean>
  /** Why a feed's last fetch failed, and how many have failed in a row. */
  failures: Record<string, { kind: MusicErrorKind, count: number } | undefined>
  /** The song that More like this started from, while that deck is open. */
  seed?: Song
  /** The song last reacted to. It stays in the queues, unseen, so that Undo finds it in its place in every feed. */
  withdrawn?: Song
  undos: number
  /** Swipes since the feed was chosen. */
  swipes: number
  /** Grows when the feeds start afresh, so that older answers can be told apart. */
  generation: number
}

const initialState: FeedsState = {
  cursors: {},
  picks: [],
  passed: [],
  listedAt: 0,
  fetching: {},
  failures: {},
  undos: 0,
  swipes: 0,
  generation: 0,
}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedListRestored (state, { payload }: PayloadAction<FeedDefinition[]>) {
      state.listed = payload
    },
    feedsListed (state, { payload }: PayloadAction<{ feeds: FeedDefinition[], at: number }>) {
      state.listed = payload.feeds
      state.listedAt = payload.at
    },
    feedListOutdated (state) {
      state.listedAt = 0
    },
    cursorChanged (state, { payload }: PayloadAction<FeedCursor>) {
      state.cursors[payload.feedId] = payload
    },
    picksChanged (state, { payload }: PayloadAction<Card[]>) {
      state.picks = payload
    },
    queuesChanged (state, { payload }: PayloadAction<Partial<Queues>>) {
      Object.assign(state, payload)
    },
    songWithdrawn (state, { payload }: PayloadAction<{ song: Song, isSwipe: boolean, queues: Queues }>) {
      Object.assign(state, payload.queues)
      state.withdrawn = payload.song
      if (payload.isSwipe) state.swipes += 1
    },
    withdrawalUndone (state) {
      state.withdrawn = undefined
      state.undos += 1
    },
    fetchStarted (state, { payload }: PayloadAction<string>) {
      state.fetching[payload] = true
    },
    fetchSettled (state, { payload: { feedId, error } }: PayloadAction<{ feedId: string, error?: MusicErrorKind }>) {
      state.fetching[feedId] = false
      state.failures[feedId] = error && { kind: error, count: (state.failures[feedId]?.count ?? 0) + 1 }
    },
    failuresForgotten (state) {
      state.failures = {}
    },
    feedChosen (state, { payload }: PayloadAction<{ seed?: Song }>) {
      state.seed = payload.seed
      state.picks = []
      state.passed = []
      state.swipes = 0
    },
    feedsReset: ({ listed, seed, generation }, { payload: picks }: PayloadAction<Card[]>) =>
      ({ ...initialState, listed, seed, picks, generation: generation + 1 }),
  },
})

export const {
  feedListRestored,
  feedsListed,
  feedListOutdated,
  cursorChanged,
  picksChanged,
  queuesChanged,
  songWithdrawn,
  withdrawalUndone,
  fetchStarted,
  fetchSettled,
  failuresForgotten,
  feedChosen,
  feedsReset,
} = feedsSlice.actions
