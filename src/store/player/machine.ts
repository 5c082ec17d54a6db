import type { PlayMode, Progress, SleepTimer } from '@/types/playback'
import type { Source } from '@/types/player'
import type { Song } from '@/types/song'

// Playback as a state machine. This file decides what state follows each event, and does nothing else.
// core/playback/driver.ts makes the player match the state.

export type Status =
  /** There is no song. */
  | 'empty'
  /** There is no song yet, and the listener is waiting to hear one. */
  | 'expecting'
  /** A song is shown, paused, and the player doesn't have it. */
  | 'cued'
  /** The song's source is being found. */
  | 'opening'
  /** The player has the source, and there is no sound yet. */
  | 'buffering'
  | 'playing'
  /** The listener paused it, and only they can resume it. */
  | 'paused'
  /** The system paused it, as for a call, and may resume it. */
  | 'interrupted'
  | 'ended'
  /** The song isn't on the device, and there is no connection. */
  | 'waiting'
  /** The source failed twice. */
  | 'failed'
  /** The song has nothing to play in this region, or has left the catalog. */
  | 'unavailable'

export interface PlayerState {
  status: Status
  song?: Song
  /** What the player has. It is there in the `LOADED` states. */
  source?: Source
  /** The version of the song that `progress` is about. */
  mode?: PlayMode
  progress: Progress
  /** Grows whenever a source is given up, so that late news of it can be ignored. */
  loadId: number
  /** An ad keeps the player silent. Everything else goes on as usual behind it. */
  isHeld: boolean
  isRetry: boolean
  /** The full stream took too long to start, so the preview plays in its place. */
  isStreamGivenUp: boolean
  hasSounded: boolean
  /** Songs in a row that were unavailable or failed. */
  misses: number
  /** Why the song failed, in the listener's words, where that is known. */
  failure?: string
  sleepTimer?: SleepTimer
}

/** What the listener and the rest of the app ask for. */
type Request =
  /** An automatic start is one that the listener didn't ask for, such as the song after one that ended. */
  | { type: 'play', song: Song, isAutomatic?: boolean }
  | { type: 'cue', song: Song, mode?: PlayMode, progress?: Progress }
  | { type: 'seek', positionMs: number }
  | { type: 'updateSong', song: Song }
  | { type: 'setSleepTimer', sleepTimer: SleepTimer | undefined }
  | { type: 'expect' | 'clear' | 'pause' | 'resume' | 'reopen' | 'hold' | 'release' }

/** News of one load, from the search for its source or from the player. */
export type Report =
  | { type: 'sourceFound', source: Source, mode: PlayMode }
  | { type: 'sourceFailed', failure?: string }
  | { type: 'progressed', progress: Progress }
  | { type: 'noSource' | 'noConnection' | 'streamTooSlow' }
  | { type: 'soundStarted' | 'soundStalled' | 'soundStopped' | 'songEnded' }

export type PlaybackEvent = Request | (Report & { loadId: number })

type Row = Partial<Record<PlaybackEvent['type'], Status>>

const FROM_ANY: Row = { play: 'opening', cue: 'cued', expect: 'expecting', clear: 'empty' }

const WHILE_SOUNDING: Row = {
  pause: 'paused',
  hold: 'buffering',
  reopen: 'opening',
  soundStopped: 'interrupted',
  songEnded: 'ended',
  sourceFailed: 'opening',
  noSource: 'unavailable',
}

const WHILE_SILENT: Row = {
  resume: 'buffering',
  reopen: 'cued',
  songEnded: 'ended',
  sourceFailed: 'cued',
  noSource: 'cued',
}

/** An event that a state doesn't list leaves it in that state. */
const TRANSITIONS: Record<Status, Row> = {
  empty: {},
  expecting: { pause: 'empty' },
  cued: { resume: 'opening' },
  opening: {
    pause: 'cued',
    sourceFound: 'buffering',
    sourceFailed: 'opening',
    noSource: 'unavailable',
    noConnection: 'waiting',
    streamTooSlow: 'opening',
  },
  buffering: { ...WHILE_SOUNDING, soundStarted: 'playing', streamTooSlow: 'opening' },
  playing: { ...WHILE_SOUNDING, soundStalled: 'buffering' },
  paused: WHILE_SILENT,
  interrupted: { ...WHILE_SILENT, pause: 'paused', hold: 'paused', soundStarted: 'playing' },
  ended: { resume: 'opening', seek: 'cued' },
  waiting: { resume: 'opening', reopen: 'opening', pause: 'cued' },
  failed: { resume: 'opening' },
  unavailable: { resume: 'opening', pause: 'cued' },
}

const LOADED: Status[] = ['buffering', 'playing', 'paused', 'interrupted']
const START: Progress = { positionMs: 0, durationMs: 0 }

export const INITIAL_STATE: PlayerState = {
  status: 'empty',
  progress: START,
  loadId: 0,
  isHeld: false,
  isRetry: false,
  isStreamGivenUp: false,
  hasSounded: false,
  misses: 0,
}

/** A report is void if its load was given up. The silence during an ad is the app's own doing, and no news. */
function isVoid (state: PlayerState, event: PlaybackEvent): boolean {
  if ('loadId' in event && event.loadId !== state.loadId) return true
  return state.isHeld && (event.type === 'soundStarted' || event.type === 'soundStopped')
}

function nextStatus (state: PlayerState, { type }: PlaybackEvent): Status | undefined {
  const status = TRANSITIONS[state.status][type] ?? FROM_ANY[type]
  const isSecondFailure = type === 'sourceFailed' && status === 'opening' && state.isRetry
  return isSecondFailure ? 'failed' : status
}

function withoutSong ({ status, loadId, isHeld, sleepTimer }: PlayerState): PlayerState {
  return { ...INITIAL_STATE, status, loadId, isHeld, sleepTimer }
}

/** What an event changes apart from the status. */
function record (state: PlayerState, event: PlaybackEvent): PlayerState {
  switch (event.type) {
    case 'play':
      return { ...withoutSong(state), song: event.song, misses: event.isAutomatic ? state.misses : 0 }
    case 'cue':
      return { ...withoutSong(state), song: event.song, mode: event.mode, progress: event.progress ?? START }
    case 'expect':
      return { ...withoutSong(state), misses: state.misses }
    case 'clear':
      return withoutSong(state)
    case 'resume': {
      const progress = state.status === 'ended' ? START : state.progress
      return { ...state, progress, isHeld: false, isRetry: false, misses: 0 }
    }
    case 'reopen':
      return { ...state, isRetry: false }
    case 'hold':
    case 'release':
      return { ...state, isHeld: event.type === 'hold' }
    case 'seek':
      return { ...state, progress: { ...state.progress, positionMs: event.positionMs } }
    case 'updateSong':
      return { ...state, song: event.song }
    case 'setSleepTimer':
      return { ...state, sleepTimer: event.sleepTimer }
    case 'sourceFound': {
      const isOtherVersion = state.mode !== undefined && state.mode !== event.mode
      return { ...state, source: event.source, mode: event.mode, progress: isOtherVersion ? START : state.progress }
    }
    case 'sourceFailed':
      return { ...state, isRetry: true, failure: event.failure }
    case 'streamTooSlow':
      return { ...state, isStreamGivenUp: true, isRetry: false }
    case 'progressed': {
      const durationMs = event.progress.durationMs || state.progress.durationMs
      return { ...state, progress: { ...event.progress, durationMs } }
    }
    default:
      return state
  }
}

function enter (state: PlayerState, status: Status): PlayerState {
  if (status === 'playing') return { ...state, status, hasSounded: true, misses: 0 }
  if (LOADED.includes(status)) return { ...state, status }

  const misses = status === 'failed' || status === 'unavailable' ? state.misses + 1 : state.misses
  return { ...state, status, misses, source: undefined, loadId: state.loadId + 1 }
}

export function transition (state: PlayerState, event: PlaybackEvent): PlayerState {
  if (isVoid(state, event)) return state
  const status = nextStatus(state, event)
  return status ? enter(record(state, event), status) : record(state, event)
}
