import { type Kysely, sql } from 'kysely'
import type { Entry, SongFacts } from '../../common/feeds/entries'

/** All else that is stored about a song is worked out from this. */
export interface StoredSong {
  /** Counts up in the order that songs were first imported. */
  key: number
  id: string
  title: string
  artist: string
  artists: string[]
  album: string | null
  /** In the catalog's own spelling. */
  genres: string[]
  tags: string[]
  /** As exact as it is known: `2024`, `2024-03` or `2024-03-31`. */
  release_date: string | null
  duration_ms: number | null
  isrc: string | null
  /** Where the song is offered. None means everywhere. */
  storefronts: string[]
  picks: string[]
  similar_artists: string[]
  popularity: number | null
  link: string | null
  preview: string | null
  artwork: string | null
  thumbnail: string | null
  audio_hash: string | null
  preview_start_ms: number | null
  charts: NonNullable<SongFacts['charts']>
  /** The change that took it down. The row stays, so that the next import doesn't bring it back. */
  removed_in: number | null
}

interface SongRow extends StoredSong {
  search_title: string
  search_artist: string
  search_keys: number[]
}

interface EntryRow extends Entry {
  song_key: number
  change: number
}

interface LookupRow {
  hash: number
  position: number
  song_key: number
}

interface ChangeRow {
  /** The time in ms, so that no other database has the same numbers. */
  change: number
  song_count: number
}

/** What is known of a file that was imported, so that it needn't be decoded again. */
interface AudioFileRow {
  digest: string
  audio_hash: string
  duration_ms: number
  hook_ms: number
}

export interface Tables {
  songs: SongRow
  song_lookups: LookupRow
  feed_entries: EntryRow
  retired_entries: Omit<EntryRow, 'ends'>
  changes: ChangeRow
  audio_files: AudioFileRow
}

export type Database = Kysely<Tables>

export const BLANK_SONG: Omit<StoredSong, 'key' | 'id'> = {
  title: '',
  artist: '',
  artists: [],
  album: null,
  genres: [],
  tags: [],
  release_date: null,
  duration_ms: null,
  isrc: null,
  storefronts: [],
  picks: [],
  similar_artists: [],
  popularity: null,
  link: null,
  preview: null,
  artwork: null,
  thumbnail: null,
  audio_hash: null,
  preview_start_ms: null,
  charts: {},
  removed_in: null,
}

export const STORED_COLUMNS = ['key', 'id', ...Object.keys(BLANK_SONG)] as Array<keyof StoredSong>

export const STORED_COLUMN_LIST = sql.raw(STORED_COLUMNS.join())
