import { records } from '@/config/records'
import type { LikedPages, Reaction } from '@/types/reaction'
import { chunk, isPresent } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import { type Change, damagedKey, drop, put, type Storage } from '../storage'
import { addToPages, pageChange, pageNumbers } from './likedPages'
import { headWith } from './replace'
import { EMPTY_HEAD, type Head, ROWS_PER_STEP, scanRows } from './rows'
import { TallySheet } from './tallies'

/** A page of Liked holds enough to stand in for a like whose own row is damaged. */
export async function recoverLikes (storage: Storage, songIds: string[]): Promise<Reaction[]> {
  if (songIds.length === 0) return []
  const pages = await storage.readMany((await storage.listIds(records.likedPage)).map(records.likedPage.at))
  const likes = pages.flat().filter(isPresent)
    .filter(({ song }) => songIds.includes(song.id))
    .map(({ song, order }): Reaction => ({ songId: song.id, kind: 'like', at: nowIso(), feedId: '', snapshot: song, order }))
  storage.write([...new Map([...songIds.map(id => drop(records.like.at(id))), ...likes.map(like => put(records.like.at(like.songId), like))])])
  return likes
}

/** Waiting for each step lets the screen draw between them. On a full disk the step joins the writes that are retried. */
async function writeInSteps<Item> (storage: Storage, items: Item[], changeOf: (item: Item) => Change): Promise<void> {
  for (const step of chunk(items, ROWS_PER_STEP)) {
    const changes = step.map(changeOf)
    await storage.writeOrFail(changes).catch(() => storage.write(changes))
  }
}

/** The numbers that must be written: those in use now, and those stored before. */
async function withStored (storage: Storage, family: { prefix: string }, numbers: number[]): Promise<number[]> {
  return [...new Set([...numbers, ...(await storage.listIds(family)).map(Number)])]
}

/** The damaged values that were kept aside and can tell of a skip. */
async function listSkipTraces (storage: Storage): Promise<string[]> {
  const keys = await storage.listIds({ prefix: damagedKey('') })
  return keys.filter(key => [records.skip, records.tallies, records.cursor].some(({ prefix }) => key.startsWith(prefix))).map(damagedKey)
}

/**
 * Makes the index anew from the rows. That takes many writes, so the head names the work until the last one,
 * and after a kill it is simply done again.
 */
export async function rebuild (storage: Storage, work: NonNullable<Head['unfinished']>): Promise<Head> {
  storage.write([put(records.ledger, { ...EMPTY_HEAD, unfinished: work })])

  const sheet = new TallySheet()
  const pages: LikedPages = {}
  let head = EMPTY_HEAD
  const index = (reactions: Reaction[]) => reactions.forEach(reaction => {
    sheet.count(reaction, 1)
    addToPages(pages, reaction)
    head = headWith(head, reaction)
  })

  index(await recoverLikes(storage, await scanRows(storage, 'like', index)))
  const goneSkips = work === 'clearSkips' ? await storage.listIds(records.skip) : await scanRows(storage, 'skip', index)

  await writeInSteps(storage, goneSkips, id => drop(records.skip.at(id)))
  await writeInSteps(storage, await withStored(storage, records.tallies, sheet.numbers), number => sheet.changeOf(number))
  await writeInSteps(storage, await withStored(storage, records.likedPage, pageNumbers(pages)), number => pageChange(pages, number))
  if (work === 'clearSkips') await writeInSteps(storage, await listSkipTraces(storage), key => drop({ key }))
  storage.write([put(records.ledger, head)])
  return head
}
