import { records } from '@/config/records'
import type { LikedPages, Reaction } from '@/types/reaction'
import { isPresent } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import { type Change, drop, put, type Storage } from '../storage'
import { addToPages, pageChanges } from './likedPages'
import { headWith } from './replace'
import { EMPTY_HEAD, type Head, scanRows } from './rows'
import { TallySheet } from './tallies'

/** A page of Liked holds enough to stand in for a like whose own row is damaged. */
async function recoverLikes (storage: Storage, songIds: string[]): Promise<Reaction[]> {
  if (songIds.length === 0) return []
  const pages = await storage.readMany((await storage.listIds(records.likedPage)).map(records.likedPage.at))
  const likes = pages.flat().filter(isPresent)
    .filter(({ song }) => songIds.includes(song.id))
    .map(({ song, order }): Reaction => ({ songId: song.id, kind: 'like', at: nowIso(), feedId: '', snapshot: song, order }))
  storage.write([...new Map([...songIds.map(id => drop(records.like.at(id))), ...likes.map(like => put(records.like.at(like.songId), like))])])
  return likes
}

async function dropAll (storage: Storage, family: typeof records['skip' | 'tallies' | 'likedPage']): Promise<Change[]> {
  return (await storage.listIds(family)).map(id => drop(family.at(id)))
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
  const goneSkips = work === 'clearSkips'
    ? await dropAll(storage, records.skip)
    : (await scanRows(storage, 'skip', index)).map(id => drop(records.skip.at(id)))

  const oldIndex = [...await dropAll(storage, records.tallies), ...await dropAll(storage, records.likedPage)]
  storage.write([...goneSkips, ...new Map([...oldIndex, ...sheet.toChanges(), ...pageChanges(pages)])])
  storage.write([put(records.ledger, head)])
  return head
}
