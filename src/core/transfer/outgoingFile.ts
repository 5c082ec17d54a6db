import { formatISO } from 'date-fns/formatISO'
import type { FileStore } from '@/types/files'
import { transferPath } from './folder'

/** Each append has a fixed cost, so text is gathered into large pieces. */
const PIECE_LENGTH = 2_000_000

export interface OutgoingFile {
  path: string
  write: (text: string) => Promise<void>
  /** Resolves to the file's size. */
  close: () => Promise<number>
}

/** A text file such as `riffdeck-likes-2027-01-31.csv`, which is written in pieces. */
export function createOutgoingFile (files: FileStore, subject: string, extension: string): OutgoingFile {
  const today = formatISO(Date.now(), { representation: 'date' })
  const path = transferPath(`riffdeck-${subject}-${today}.${extension}`)
  let piece = ''

  async function flush () {
    await files.append(path, piece)
    piece = ''
  }

  return {
    path,
    async write (text) {
      piece += text
      if (piece.length >= PIECE_LENGTH) await flush()
    },
    async close () {
      await flush()
      return (await files.open(path)).size
    },
  }
}
