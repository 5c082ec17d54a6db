import type { Report } from '@/store/player/machine'
import { lengthMeasured, playbackEvent } from '@/store/player/slice'
import type { Progress } from '@/types/playback'
import type { PlayerEvent, PlayerStatus, RemoteCommand } from '@/types/player'
import type { Thunk } from '../context'
import { checkSleepTimer } from './sleepTimer'
import { failSource } from './sources'
import { pause, playNext, playPrevious, resume, seek } from './transport'

const REPORTS = {
  loading: 'soundStalled',
  playing: 'soundStarted',
  paused: 'soundStopped',
  ended: 'songEnded',
} as const satisfies Record<PlayerStatus, Report['type']>

const REMOTE_COMMANDS = {
  play: resume,
  pause,
  next: playNext,
  previous: playPrevious,
} satisfies Record<RemoteCommand, unknown>

const onStatus = (loadId: number, status: PlayerStatus): Thunk => (dispatch, getState, { player }) => {
  dispatch(playbackEvent({ type: REPORTS[status], loadId }))

  // The system can start the sound by itself, and that must not undo a pause.
  const now = getState().player
  if (status === 'playing' && now.loadId === loadId && now.status !== 'playing') player.pause()
}

const onProgress = (loadId: number, reported: Progress): Thunk => (dispatch, getState) => {
  const { song, progress: before } = getState().player
  const { positionMs, bufferedMs } = reported
  // Players believe the header of a file that was cut short. The import measured what is really there.
  const importedMs = song?.source === 'local' ? song.durationMs : undefined
  const durationMs = Math.min(reported.durationMs, importedMs ?? Infinity)
  dispatch(playbackEvent({ type: 'progressed', loadId, progress: { positionMs, durationMs, bufferedMs } }))

  const isNewLength = getState().player.progress.durationMs !== before.durationMs
  if (song?.source === 'local' && isNewLength) dispatch(lengthMeasured({ song, durationMs }))
}

/** Passes what the player and the lock screen say on to the state machine. */
export const handlePlayerEvent = (event: PlayerEvent): Thunk => (dispatch, _, { log }) => {
  if (event.type !== 'status') dispatch(checkSleepTimer())

  switch (event.type) {
    case 'status': return dispatch(onStatus(event.loadId, event.status))
    case 'progress': return dispatch(onProgress(event.loadId, event))
    case 'error': return dispatch(failSource(event.loadId))
    case 'fault': return log.error('controlling the player', event.cause)
    case 'remoteSeek': return dispatch(seek(event.positionMs))
    case 'remote': dispatch(REMOTE_COMMANDS[event.command]())
  }
}
