import { format1Records, records } from '@/config/records'
import { type CollectionHead, type ReactionKind, REACTIONS_PER_PAGE, type ReactionsHead } from '@/types/reaction'
import type { Storage } from '../storage'
import { readOrCopy } from './copies'
import { readFormat1Head } from './format1'

export const emptyHead = (generation: number): CollectionHead => ({ generation, count: 0, nextOrder: 0 })

/** Works out from the keys where a collection is. The count is too high until it has been rebuilt. */
async function recoverHead (storage: Storage, kind: ReactionKind): Promise<CollectionHead> {
  const head = emptyHead(0)
  for (const id of await storage.listIds(records[`${kind}s`])) {
    const [generation = 0, page = 0] = id.split(':').map(Number)
    head.generation = Math.max(head.generation, generation)
    head.nextOrder = Math.max(head.nextOrder, (page + 1) * REACTIONS_PER_PAGE)
  }
  const rows = await storage.listIds(format1Records[kind])
  return { ...head, count: head.nextOrder, hasFormat1Rows: rows.length > 0 || undefined }
}

export async function readHead (storage: Storage): Promise<ReactionsHead> {
  let isDamaged = false
  const [stored] = await readOrCopy(storage, [records.reactions], () => { isDamaged = true })
  if (stored) return stored

  if (isDamaged) {
    const [like, skip] = await Promise.all([recoverHead(storage, 'like'), recoverHead(storage, 'skip')])
    return { like, skip, needsRebuild: true, needsTidying: true }
  }
  const empty = { like: emptyHead(0), skip: emptyHead(0), needsRebuild: false, needsTidying: false }
  return await readFormat1Head(storage) ?? empty
}
