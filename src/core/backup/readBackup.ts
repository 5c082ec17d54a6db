import { JSONParser } from '@streamparser/json'
import { z } from 'zod'
import { t } from '@/lang'
import type { ByteSource } from '@/types/tags'
import { TransferError } from '../transfer/run'
import { APP_MARK, type Backup, BACKUP_VERSION, type BackupList, ENTRY_SCHEMAS, MAX_BACKUP_BYTES } from './format'

/** Small enough that the screen gets its turn between pieces. */
const PIECE_BYTES = 64 * 1024

const { refusals } = t.backup

const documentSchema = z.looseObject({ app: z.literal(APP_MARK) })

/** The entries that could not be read, and where the first fault is, such as `history[3].at`. */
export interface LeftOut {
  counts: Partial<Record<BackupList, number>>
  firstPlace?: string
}

export function refuseOversized (size: number): void {
  if (size > MAX_BACKUP_BYTES) throw new TransferError(refusals.tooLarge(MAX_BACKUP_BYTES))
}

/** Judges the document as far as it has been read. */
function checkDocument (partial: unknown) {
  const { data } = documentSchema.safeParse(partial)
  if (!data) throw new TransferError(refusals.notABackup)
  if (Number(data.backupVersion) > BACKUP_VERSION) throw new TransferError(refusals.newer)
  return data
}

/** Reads the file in pieces. It hands over the reactions as they come, so that they aren't held twice. */
async function readDocument (
  source: ByteSource,
  onReactions: (entries: unknown[], firstIndex: number) => void,
  onProgress: (share: number) => unknown,
) {
  const seen: { document?: unknown, reactions: number, error?: Error } = { reactions: 0 }
  const parser = new JSONParser({ paths: ['$.app', '$.reactions.*'] })
  parser.onError = error => { seen.error = error }
  parser.onValue = ({ parent, stack }) => {
    if (stack.length === 1) seen.document = parent
    else seen.reactions++
  }

  for (let position = 0; position < source.size; position += PIECE_BYTES) {
    const taken = seen.reactions
    const piece = await source.read(position, PIECE_BYTES)
    await onProgress(position / source.size)
    parser.write(piece)
    const { reactions } = checkDocument(seen.document)
    if (seen.error) throw new TransferError(refusals.garbled, { cause: seen.error })
    if (Array.isArray(reactions)) onReactions(reactions.splice(0, seen.reactions - taken), taken)
  }

  if (!parser.isEnded) throw new TransferError(refusals.cutOff)
  return checkDocument(seen.document)
}

/** Resolves to every sound entry. It rejects with a `TransferError` if the file as a whole can't be trusted. */
export async function readBackup (
  source: ByteSource,
  onProgress: (share: number) => unknown,
): Promise<{ backup: Backup, leftOut: LeftOut }> {
  refuseOversized(source.size)
  if (source.size === 0) throw new TransferError(refusals.empty)

  const backup: Backup = { hiddenArtists: [], history: [], playlistOrders: [], mixes: [], reactions: [] }
  const leftOut: LeftOut = { counts: {} }

  function take (list: BackupList, entries: unknown[], firstIndex = 0) {
    const sound: unknown[] = backup[list]
    entries.forEach((entry, index) => {
      const { data, error } = ENTRY_SCHEMAS[list].safeParse(entry)
      if (!error) return sound.push(data)
      leftOut.counts[list] = (leftOut.counts[list] ?? 0) + 1
      leftOut.firstPlace ??= z.core.toDotPath([list, firstIndex + index, ...error.issues[0]?.path ?? []])
    })
  }

  const document = await readDocument(source, (entries, index) => take('reactions', entries, index), onProgress)
  if (!Array.isArray(document.reactions)) throw new TransferError(refusals.noReactions)
  for (const list of Object.keys(backup) as BackupList[]) take(list, [document[list] ?? []].flat())
  return { backup, leftOut }
}
