import { records, type ValueOf } from '@/config/records'
import type { Reaction, ReactionKind } from '@/types/reaction'
import { chunk, isPresent } from '@/utils/lists'
import { type Change, drop, put, type Storage } from '../storage'
import { readIntact } from './damage'

export type Head = ValueOf<typeof records.ledger>

export const EMPTY_HEAD: Head = { likes: 0, skips: 0, firstOrder: 0, nextOrder: 0 }

/** Few enough that a step's two keys a song fit one write, and that the screen gets its turn between steps. */
export const ROWS_PER_STEP = 400

const rowOf = ({ kind, songId }: Reaction) => records[kind].at(songId)

export async function readReaction (storage: Storage, songId: string): Promise<Reaction | undefined> {
  const [like, skip] = await readIntact(storage, [records.like.at(songId), records.skip.at(songId)])
  return like ?? skip
}

export function rowChanges (previous: Reaction | undefined, next: Reaction | undefined): Change[] {
  return [
    ...(previous && previous.kind !== next?.kind ? [drop(rowOf(previous))] : []),
    ...(next ? [put(rowOf(next), next.kind === 'like' ? next : { ...next, order: undefined })] : []),
  ]
}

/** Visits every reaction of a kind, some at a time, and resolves to the song ids of damaged rows. */
export async function scanRows (storage: Storage, kind: ReactionKind, visit: (reactions: Reaction[]) => unknown): Promise<string[]> {
  const damaged: Array<string | undefined> = []
  for (const ids of chunk(await storage.listIds(records[kind]), ROWS_PER_STEP)) {
    const rows = await storage.readMany(ids.map(records[kind].at), index => damaged.push(ids[index]))
    await visit(rows.filter(isPresent))
  }
  return damaged.filter(isPresent)
}
