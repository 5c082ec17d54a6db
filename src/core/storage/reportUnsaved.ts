import { t } from '@/lang'
import type { Thunk } from '../context'
import { notify } from '../notices'

/** Waits for a change that the listener has already seen happen. If it fails, they are told, and it is logged. */
export const reportUnsaved = <Result>(activity: string, saving: Promise<Result>): Thunk<Promise<Result | undefined>> =>
  (dispatch, _, { log }) => saving.catch((error: unknown) => {
    log.error(activity, error)
    dispatch(notify(t.notices.notSaved))
    return undefined
  })
