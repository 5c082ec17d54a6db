import type { Thunk } from '../context'

/** Where a file waits on its way to or from the system's dialogs. */
const FOLDER = 'transfer'

export const transferPath = (name: string): string => `${FOLDER}/${name}`

/** Runs around each transfer, and at launch for what a kill left. It never rejects, since the next run tries again. */
export const emptyTransferFolder = (): Thunk<Promise<void>> => async (_dispatch, _getState, { files, log }) => {
  try {
    for (const name of await files.list(FOLDER)) await files.remove(transferPath(name))
  } catch (error) {
    log.error('emptying the transfer folder', error)
  }
}
