import { JSONParser } from '@streamparser/json'
import { z } from 'zod'
import { t } from '@/lang'
import type { Reaction } from '@/types/reaction'
import type { ByteSource } from '@/types/tags'
import { TransferError } from '../transfer/run'
import { APP_MARK, type Backup, BACKUP_VERSION, backupReactionSchema, backupSchema, MAX_BACKUP_BYTES } from './format'

/** Small enough that the screen gets its turn between pieces. */
const PIECE_BYTES = 64 * 1024

const { refusals } = t.backup

const markSchema = z.object({ app: z.literal(APP_MARK), backupVersion: z.unknown().optional(), reactions: z.unknown().optional() })

export function refuseOversized (size: number): void {
  if (size > MAX_BACKUP_BYTES) throw new TransferError(refusals.tooLarge(MAX_BACKUP_BYTES))
}

function check<Value> (schema: z.ZodType<Value>, value: unknown, place: PropertyKey[] = []): Value {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  throw new TransferError(refusals.badValue(z.core.toDotPath([...place, ...result.error.issues[0]?.path ?? []])))
}

/** Judges the document as far as it has been read, and takes out its whole reactions so that they aren't held twice. */
function takeReactions (partial: unknown, count: number): unknown[] {
  const { data } = markSchema.safeParse(partial)
  if (!data) throw new TransferError(refusals.notABackup)
  if (typeof data.backupVersion === 'number' && data.backupVersion > BACKUP_VERSION) throw new TransferError(refusals.newer)
  return Array.isArray(data.reactions) ? data.reactions.splice(0, count) : []
}

/** Checks the whole file, and rejects with a `TransferError` at the first piece that shows a fault. */
export async function readBackup (source: ByteSource, onProgress: (share: number) => void): Promise<Backup> {
  refuseOversized(source.size)
  if (source.size === 0) throw new TransferError(refusals.empty)

  const reactions: Reaction[] = []
  const seen: { document?: unknown, reactions: number, isGarbled?: boolean } = { reactions: 0 }
  const parser = new JSONParser({ paths: ['$.app', '$.reactions.*'] })
  parser.onError = () => { seen.isGarbled = true }
  parser.onValue = ({ parent, stack }) => {
    if (stack.length === 1) seen.document = parent
    else seen.reactions++
  }

  for (let position = 0; position < source.size; position += PIECE_BYTES) {
    onProgress(position / source.size)
    parser.write(await source.read(position, PIECE_BYTES))
    const entries = takeReactions(seen.document, seen.reactions - reactions.length)
    if (seen.isGarbled) throw new TransferError(refusals.garbled)
    for (const entry of entries) reactions.push(check(backupReactionSchema, entry, ['reactions', reactions.length]))
  }

  if (!parser.isEnded) throw new TransferError(refusals.cutOff)
  return { ...check(backupSchema, seen.document), reactions }
}
