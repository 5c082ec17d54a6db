import { type RawBuilder, sql } from 'kysely'
import type { Song } from '@/types/song'
import { type Day, dayOf } from '../../common/feeds/entries'
import type { EntryStore } from '../../common/feeds/page'
import type { Reader } from '../database/reader'
import { isReleased, SHOWN_COLUMNS, type ShownRow } from './songs'

/** A condition on `feed_entries`. */
export const isListedOn = (day: Day) => sql<boolean>`(starts <= ${day} and ends > ${day})`

/** Joins entries to their songs. Each is looked up by its key, whatever PostgreSQL guesses about their number. */
export const withSongs = <Entry>(entries: RawBuilder<Entry>) => sql<Entry & ShownRow & { position: number }>`
  select entry.*, song.*
  from (${entries}) entry,
    lateral (select ${sql.raw(SHOWN_COLUMNS.join())} from songs where key = entry.song_key limit 1) song
  order by position
`

/** The version is read first. Whatever changes after that has a later stamp, so the next request is told of it. */
export async function openEntryStore (reader: Reader, toSong: (row: ShownRow) => Song): Promise<EntryStore> {
  const day = dayOf(Date.now())
  const [latest] = await reader.read(db => db.selectFrom('changes').select(db.fn.max('change').as('change')))

  return {
    version: { change: latest?.change ?? 0, day },

    async hasMade (change) {
      const rows = await reader.read(db => db.selectFrom('changes').select('change').where('change', '=', change))
      return rows.length > 0
    },

    async readAfter (list, position, limit) {
      const rows = await reader.read(() => withSongs(sql`
        select position, song_key from feed_entries
        where list = ${list} and position > ${position} and ${isListedOn(day)}
        order by position limit ${limit}
      `))
      return rows.map(row => ({ position: row.position, song: toSong(row) }))
    },

    async readChanged (list, position, since, limit) {
      const wasRead = sql`list = ${list} and position <= ${position} and starts <= ${day}`
      const rows = await reader.read(() => withSongs(sql<{ has_ended: boolean }>`
        select position, song_key, ends <= ${day} as has_ended from feed_entries
        where ${wasRead}
          and (change > ${since.change} or starts > ${since.day} or (ends > ${since.day} and ends <= ${day}))
        union all
        select position, song_key, true from retired_entries where ${wasRead} and change > ${since.change}
        limit ${limit}
      `))
      return rows.map(row => ({ position: row.position, song: toSong(row), hasEnded: row.has_ended }))
    },

    async readRemovedIds (change, limit) {
      const rows = await reader.read(db => db.selectFrom('songs')
        .select('id')
        .where('removed_in', '>', change)
        .where(isReleased())
        .orderBy('removed_in', 'desc')
        .limit(limit))
      return rows.map(row => row.id)
    },
  }
}
