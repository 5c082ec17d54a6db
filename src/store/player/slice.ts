import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { PlaybackStatus, PlayMode, Progress, SleepTimer } from '@/types/playback'
import type { Song } from '@/types/song'

export type Pauser = 'listener' | 'ad'

interface Request {
  song: Song
  mode: PlayMode | undefined
  status: PlaybackStatus
  progress?: Progress
  isRetry?: boolean
}

interface PlayerState {
  song?: Song
  mode?: PlayMode
  status: PlaybackStatus
  progress: Progress
  /** Grows with each request, so that only the newest one counts. */
  loadId: number
  /** Whether the request has reached the player. */
  isLoaded: boolean
  isRetry: boolean
  hasSounded: boolean
  /** Songs in a row that were unavailable or failed. */
  misses: number
  /** The deck was asked to play while it had no card. */
  isAwaitingCard: boolean
  /** It stands until sound is asked for again. A pause of the player's own, as for a call, has none. */
  pausedBy?: Pauser
  sleepTimer?: SleepTimer
}

const START: Progress = { positionMs: 0, durationMs: 0 }
const UNLOADED = { progress: START, isLoaded: false, isRetry: false, hasSounded: false, isAwaitingCard: false }

const initialState: PlayerState = { ...UNLOADED, status: 'paused', loadId: 0, misses: 0 }

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    songRequested (state, { payload: { progress = START, isRetry = false, ...request } }: PayloadAction<Request>) {
      Object.assign(state, UNLOADED, request, { progress, isRetry })
      state.loadId++
      if (request.status !== 'paused') state.pausedBy = undefined
    },
    songRenamed (state, { payload }: PayloadAction<Song>) {
      if (state.song?.id === payload.id) state.song = payload
    },
    songLoaded (state) {
      state.isLoaded = true
    },
    statusChanged (state, { payload }: PayloadAction<PlaybackStatus>) {
      state.status = payload
      if (payload !== 'playing') return
      state.hasSounded = true
      state.misses = 0
    },
    paused (state, { payload }: PayloadAction<Pauser>) {
      if (state.status === 'loading' || state.status === 'playing' || state.status === 'waiting') state.status = 'paused'
      state.isAwaitingCard = false
      state.pausedBy = payload
    },
    resumed (state) {
      state.status = 'loading'
      state.pausedBy = undefined
    },
    stopped (state, { payload }: PayloadAction<{ isAwaitingCard: boolean }>) {
      Object.assign(state, UNLOADED, payload, { song: undefined, mode: undefined, status: 'paused' })
      state.loadId++
      if (payload.isAwaitingCard) state.pausedBy = undefined
    },
    progressed (state, { payload }: PayloadAction<Partial<Progress>>) {
      Object.assign(state.progress, payload)
    },
    songMissed (state) {
      state.misses++
    },
    missesForgotten (state) {
      state.misses = 0
    },
    sleepTimerChanged (state, { payload }: PayloadAction<SleepTimer | undefined>) {
      state.sleepTimer = payload
    },
  },
})

export const {
  songRequested, songRenamed, songLoaded, statusChanged, paused, resumed, stopped, progressed, songMissed, missesForgotten, sleepTimerChanged,
} = playerSlice.actions

/** The current song's source could not be opened, broke off or stalled. */
export const sourceFailed = createAction('player/sourceFailed')
