import { t } from '@/lang'
import { selectScreen } from '@/store/app/selectors'
import { selectIsTransferring, selectTransfer } from '@/store/transfer/selectors'
import { transferChanged, type TransferKind } from '@/store/transfer/slice'
import { DiskFullError } from '@/types/files'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { emptyTransferFolder } from './folder'

/** A failure whose message is written for the listener. */
export class TransferError extends Error {
  override name = 'TransferError'
}

export type ReportProgress = (message: string) => void

/** Resolves to what to tell the listener, or to nothing if they cancelled. */
type Work = (report: ReportProgress) => Thunk<Promise<string | undefined>>

const explain = (kind: TransferKind, error: unknown): Thunk<string> => (_dispatch, _getState, { log }) => {
  if (error instanceof TransferError) return error.message
  if (error instanceof DiskFullError) return t.backup.noSpace
  log.error(`running the transfer ${kind}`, error)
  return t.backup.failed[kind]
}

/** Runs one transfer at a time, says how it ended, and leaves no file behind. */
export const runTransfer = (kind: TransferKind, work: Work): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (selectIsTransferring(getState())) return dispatch(notify(t.backup.busy))

  const report: ReportProgress = message => {
    if (message !== selectTransfer(getState())?.message) dispatch(transferChanged({ kind, status: 'running', message }))
  }
  report(t.backup.starting)
  await dispatch(emptyTransferFolder())
  const { status, message } = await dispatch(work(report)).then(
    message => ({ status: 'done', message }) as const,
    (error: unknown) => ({ status: 'failed', message: dispatch(explain(kind, error)) }) as const,
  )
  await dispatch(emptyTransferFolder())

  dispatch(transferChanged(message ? { kind, status, message } : undefined))
  const isOnShow = kind !== 'exportLikes' && selectScreen(getState()) === 'Settings'
  if (message && !isOnShow) dispatch(notify(message))
}
