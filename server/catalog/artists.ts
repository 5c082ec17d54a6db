import { sql } from 'kysely'
import type { ArtistStore } from '../../common/feeds/artist'
import { artistKey, creditsAnyOf, memberKeys } from '../../common/matching/artists'
import type { Reader } from '../database/reader'
import type { Database } from '../database/tables'
import { hashOf, similarArtistKey } from './lookups'
import { publishedSongs, SHOWN_COLUMNS, type ShownRow, toSong } from './songs'

const isAlsoUnder = (key: string) => sql<boolean>`exists (
  select from song_lookups other where other.hash = ${hashOf(key)} and other.position = lookup.position
)`

/** The most popular songs that are under every one of these keys. */
const songsUnder = (db: Database, [first = '', ...others]: string[], limit: number) => publishedSongs(db)
  .innerJoin('song_lookups as lookup', 'lookup.song_key', 'songs.key')
  .select([...SHOWN_COLUMNS, 'lookup.position'])
  .where('lookup.hash', '=', hashOf(first))
  .where(({ and }) => and(others.map(isAlsoUnder)))
  .orderBy('lookup.position')
  .limit(limit)

function songsBy (db: Database, name: string, limit: number) {
  const underWholeName = songsUnder(db, [artistKey(name)], limit)
  const members = memberKeys(name)
  return members.length > 1 ? sql`(${underWholeName} union ${songsUnder(db, members, limit)})` : underWholeName
}

export const openArtistStore = (reader: Reader, storefront: string): ArtistStore => ({
  async readSongsBy (name, offset, limit) {
    const rows = await reader.read(db => sql<ShownRow>`
      select * from ${songsBy(db, name, offset + limit)} credited order by position offset ${offset} limit ${limit}
    `)
    return rows.map(row => toSong(row, storefront)).filter(creditsAnyOf([name]))
  },
  async readSongsCiting (name, limit) {
    const key = similarArtistKey(name)
    const rows = await reader.read(db => songsUnder(db, [key], limit))
    return rows
      .filter(row => row.similar_artists.some(similar => similarArtistKey(similar) === key))
      .map(row => toSong(row, storefront))
  },
})
