import { sql } from 'kysely'
import { isSameRecording, recordingKeys } from '../../common/matching/recordings'
import { textKey } from '../../common/matching/text'
import { mayBeEditionOf, toRecording } from '../catalog/lookups'
import { inBatches } from '../database/batches'
import { type Database, STORED_COLUMNS, type StoredSong } from '../database/tables'
import type { ImportRow } from './source'

// A row that came without an id has one derived from its details. If no song has that id, the row may still describe a
// stored song: the same file retagged, a line of a chart, or the same song with more or fewer columns.

interface Candidate extends StoredSong {
  /** Another row of this import is this song. */
  is_claimed: boolean
}

/** Such a row says where a song stands, and names it only to say which one is meant. */
export const isChartLine = (row: ImportRow): boolean => Boolean(row.isIdDerived && row.ranks && !row.preview)

const differ = (given: string | undefined, stored: string | null): boolean =>
  Boolean(given && stored && textKey(given) !== textKey(stored))

const regionsOf = (storefronts: string[] = []): string => [...storefronts].sort().join()

const isOtherEdition = (row: ImportRow, song: StoredSong): boolean =>
  differ(row.album, song.album) ||
  differ(row.isrc, song.isrc) ||
  differ(row.preview, song.preview) ||
  differ(regionsOf(row.storefronts), regionsOf(song.storefronts))

const isListed = (song: StoredSong): boolean => song.removed_in === null
const onlyOne = (songs: Candidate[]): Candidate | undefined => songs.length === 1 ? songs[0] : undefined

/** Audio that several songs share doesn't say by itself which of them is meant. */
function songByAudio (row: ImportRow, songs: Candidate[]): Candidate | undefined {
  const unclaimed = songs.filter(song => !song.is_claimed).sort((a, b) => likeness(row, b) - likeness(row, a))
  const namesakes = unclaimed.filter(song => song.title === row.title)
  const namesake = namesakes.find(song => song.album === row.album) ?? namesakes[0]
  const match = namesake ?? onlyOne(unclaimed.filter(isListed)) ?? onlyOne(unclaimed)
  // Audio that was taken down stays down, however many copies of its file there are.
  return songs.some(isListed) ? match : match ?? unclaimed[0] ?? songs[0]
}

/** Each sign outweighs all those after it. */
function likeness (row: ImportRow, song: StoredSong): number {
  const signs = [isListed(song), song.preview !== null, row.isrc === song.isrc, row.title === song.title]
  return signs.reduce((score, sign) => 2 * score + Number(sign), 0)
}

const songByName = (row: ImportRow, songs: Candidate[]): Candidate | undefined => songs
  .filter(song => isSameRecording(row, toRecording(song)))
  .filter(song => isChartLine(row) || !(song.is_claimed || isOtherEdition(row, song)))
  .sort((a, b) => likeness(row, b) - likeness(row, a) || a.key - b.key)
  .at(0)

/** The stored songs that these rows may describe, under their audio's hash and each of their recording's keys. */
async function readCandidates (db: Database, rows: ImportRow[]): Promise<(key?: string) => Candidate[]> {
  const songs = await db.selectFrom('songs')
    .select(STORED_COLUMNS)
    .select(sql<boolean>`exists (select from staged where staged.id = songs.id)`.as('is_claimed'))
    .where(sql<boolean>`${mayBeEditionOf(rows)} or audio_hash = any (${rows.flatMap(row => row.audioHash ?? [])})`)
    .execute()
  const byKey = new Map<string, Candidate[]>()
  for (const song of songs) {
    for (const key of recordingKeys(toRecording(song)).concat(song.audio_hash ?? [])) {
      if (!byKey.has(key)) byKey.set(key, [])
      byKey.get(key)?.push(song)
    }
  }
  return (key = '') => byKey.get(key) ?? []
}

/** Gives each staged row that describes a stored song that song's id. */
export async function matchStagedRows (db: Database): Promise<void> {
  await sql`create index on staged (id)`.execute(db)
  const unknown = sql<{ given: ImportRow }>`
    select given from (
      select distinct on (id) place, given from staged
      where (given ->> 'isIdDerived')::boolean and not exists (select from songs where songs.id = staged.id)
      order by id, place
    ) firsts
    order by place
  `
  for await (const batch of inBatches(db, unknown)) {
    const rows = batch.map(({ given }) => given)
    const songsUnder = await readCandidates(db, rows)
    const matches = []
    for (const row of rows) {
      const song = songByAudio(row, songsUnder(row.audioHash)) ??
        songByName(row, recordingKeys(row).flatMap(songsUnder))
      if (!song) continue
      song.is_claimed = true
      matches.push({ derived_id: row.id, stored_id: song.id })
    }
    await sql`
      update staged set id = stored_id
      from json_to_recordset(${JSON.stringify(matches)}) as matches (derived_id text, stored_id text)
      where id = derived_id
    `.execute(db)
  }
}
