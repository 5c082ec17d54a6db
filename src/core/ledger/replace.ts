import { records } from '@/config/records'
import type { LikedPages, Reaction } from '@/types/reaction'
import { isPresent } from '@/utils/lists'
import { put, type Storage } from '../storage'
import { addToPages, pageChange, pageNumbers, pageOf, readPages, removeFromPages } from './likedPages'
import { type Head, readReaction, rowChanges } from './rows'
import { counted, tallyKeys, TallySheet } from './tallies'

export interface Replacement {
  head: Head
  previous: Reaction | undefined
  /** The pages of Liked that changed. */
  pages: LikedPages
  /** The tallies that changed. */
  keys: string[]
}

/** Counts a reaction into the head, and widens its range of orders to hold it. */
export function headWith (head: Head, reaction: Reaction): Head {
  const { order } = reaction
  const range = order === undefined
    ? {}
    : { firstOrder: head.likes === 0 ? order : Math.min(head.firstOrder, order), nextOrder: Math.max(head.nextOrder, order + 1) }
  return { ...head, ...range, ...counted(head, reaction, 1) }
}

/** Sets or removes one song's reaction, with its part of the index, in one write. A like with no order goes on top. */
export async function replaceReaction (storage: Storage, before: Head, songId: string, wanted: Reaction | undefined): Promise<Replacement> {
  const previous = await readReaction(storage, songId)
  const next = wanted?.kind === 'like' ? { ...wanted, order: wanted.order ?? before.nextOrder } : wanted
  const both = [previous, next].filter(isPresent)
  const keys = both.flatMap(reaction => tallyKeys(reaction.snapshot))
  const [sheet, pages] = await Promise.all([
    TallySheet.read(storage, keys),
    readPages(storage, both.map(reaction => reaction.order).filter(isPresent).map(pageOf)),
  ])

  let head = before
  if (previous) {
    sheet.count(previous, -1)
    removeFromPages(pages, previous)
    head = { ...head, ...counted(head, previous, -1) }
  }
  if (next) {
    sheet.count(next, 1)
    addToPages(pages, next)
    head = headWith(head, next)
  }

  storage.write([
    ...rowChanges(previous, next),
    ...sheet.numbers.map(number => sheet.changeOf(number)),
    ...pageNumbers(pages).map(number => pageChange(pages, number)),
    put(records.ledger, head),
  ])
  return { head, previous, pages, keys }
}
