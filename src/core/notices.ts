import { noticeDismissed, noticeShown } from '@/store/notices/slice'
import type { Notice } from '@/types/notice'
import type { Thunk } from './context'

const NOTICE_MS = 4000
const NOTICE_WITH_UNDO_MS = 6000

/** Shows a toast in place of the last one. */
export const notify = (message: string, removed?: Notice['removed']): Thunk => (dispatch, _, { timers }) => {
  dispatch(noticeShown({ message, removed }))
  timers.set('notice', removed ? NOTICE_WITH_UNDO_MS : NOTICE_MS, () => dispatch(noticeDismissed()))
}
