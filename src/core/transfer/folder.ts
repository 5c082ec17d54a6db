import { formatISO } from 'date-fns/formatISO'
import type { FileStore } from '@/types/files'
import type { Thunk } from '../context'

/** Where a file waits on its way to the system's dialog. */
const FOLDER = 'transfer'

export interface OutgoingFile {
  path: string
  /** Keep each piece short: a phone encodes it in JavaScript, and handles no touch meanwhile. */
  write: (piece: string) => Promise<void>
  readSize: () => Promise<number>
}

/** A text file such as `riffdeck-likes-2027-01-31.csv`. */
export function createOutgoingFile (files: FileStore, subject: string, extension: string): OutgoingFile {
  const today = formatISO(Date.now(), { representation: 'date' })
  const path = `${FOLDER}/riffdeck-${subject}-${today}.${extension}`
  return {
    path,
    write: piece => files.append(path, piece),
    readSize: async () => (await files.open(path)).size,
  }
}

/** Runs around each transfer, and at launch for what a kill left. It never rejects, since the next run tries again. */
export const emptyTransferFolder = (): Thunk<Promise<void>> => async (_dispatch, _getState, { files, log }) => {
  try {
    for (const name of await files.list(FOLDER)) await files.remove(`${FOLDER}/${name}`)
  } catch (error) {
    log.error('emptying the transfer folder', error)
  }
}
