import type { Thunk } from '../context'

/** Where a file waits on its way to or from the system's dialogs. */
const FOLDER = 'transfer'

export const transferPath = (name: string): string => `${FOLDER}/${name}`

/** Runs around each transfer, and at launch for what a kill left. It never rejects, since the next run tries again. */
export const emptyTransferFolder = (): Thunk<Promise<void>> => async (_dispatch, _getState, { files }) => {
  const names = await files.list(FOLDER).catch(() => [])
  await Promise.allSettled(names.map(name => files.remove(transferPath(name))))
}
