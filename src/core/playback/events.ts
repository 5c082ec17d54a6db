import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { progressed, sourceFailed, statusChanged } from '@/store/player/slice'
import { selectIsTopCardCurrent, selectList, selectRepeat } from '@/store/queue/selectors'
import type { Progress } from '@/types/playback'
import type { PlayerEvent, RemoteCommand } from '@/types/player'
import type { Thunk } from '../context'
import { playNextCard } from '../deck/play'
import { recordPlay } from '../history'
import { rememberLength } from '../localLibrary/playing'
import { playListAt, stepInList } from './list'
import { pause, resume, seek } from './pause'
import { checkSleepTimer, setSleepTimer } from './sleepTimer'
import { playNext, playPrevious } from './transport'

type ReportedStatus = Extract<PlayerEvent, { type: 'status' }>['status']

const REMOTE_COMMANDS: Record<RemoteCommand, () => Thunk> = { play: resume, pause, next: playNext, previous: playPrevious }

const playOn = (): Thunk => (dispatch, getState) => {
  const state = getState()
  if (selectList(state)) dispatch(selectRepeat(state) === 'one' ? playListAt(state.queue.index) : stepInList(1))
  else if (!selectIsDeckOnScreen(state) || !selectIsTopCardCurrent(state)) dispatch(playNextCard())
}

const onStatus = (status: ReportedStatus): Thunk => (dispatch, getState) => {
  const { song, mode, hasSounded, pausedBy, sleepTimer, status: before } = getState().player
  // Players report a pause around the end of a song, and only a new request leaves the end.
  if (before === 'ended') return

  dispatch(statusChanged(status))
  // Recent can do without a play when storage can't be read.
  if (status === 'playing' && !hasSounded && song && mode) dispatch(recordPlay(song, mode)).catch(() => {})
  if (status !== 'ended') return

  if (sleepTimer === 'endOfSong') dispatch(setSleepTimer(undefined))
  // A seek can take a paused song to its end.
  else if (before !== 'paused' || !pausedBy) dispatch(playOn())
}

const onProgress = ({ positionMs, durationMs }: Progress): Thunk => (dispatch, getState) => {
  const { song, progress } = getState().player
  dispatch(progressed({ positionMs, durationMs: durationMs || progress.durationMs }))
  if (song?.source === 'local' && durationMs > 0 && durationMs !== progress.durationMs) void dispatch(rememberLength(song, durationMs))
}

export const handlePlayerEvent = (event: PlayerEvent): Thunk => (dispatch, getState) => {
  if ('loadId' in event && event.loadId !== getState().player.loadId) return
  if (event.type !== 'status') dispatch(checkSleepTimer())
  switch (event.type) {
    case 'status': return dispatch(onStatus(event.status))
    case 'progress': return dispatch(onProgress(event))
    case 'error': return dispatch(sourceFailed())
    case 'remote': return dispatch(REMOTE_COMMANDS[event.command]())
    case 'remoteSeek': return dispatch(seek(event.positionMs))
  }
}
