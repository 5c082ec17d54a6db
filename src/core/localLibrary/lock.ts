import { t } from '@/lang'
import { listLeft } from '@/store/queue/slice'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { stop } from '../playback/start'

export const stopLockedTrack = (): Thunk => dispatch => {
  dispatch(stop())
  dispatch(listLeft())
  dispatch(notify(t.localLibrary.locked.toPlay))
}
