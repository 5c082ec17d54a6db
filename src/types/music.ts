import { z } from 'zod'
import type { Feed } from './feed'
import { type Song, storefrontSchema } from './song'

export const authStateSchema = z.object({
  status: z.enum(['notDetermined', 'denied', 'authorized', 'restricted']),
  canPlayCatalog: z.boolean(),
  librarySyncOn: z.boolean(),
  /** The account's region. Without an account there is none. */
  storefront: storefrontSchema.optional(),
  /** Any text that differs between accounts. It never leaves the device. */
  accountId: z.string().optional(),
})

export type AuthState = z.infer<typeof authStateSchema>

export interface PlaylistRef {
  id: string
  name: string
  canEdit: boolean
  createdByApp: boolean
  trackCount: number
  /** Up to four covers of its tracks. */
  artworkUrls?: string[]
}

export interface AudioSource {
  url: string
  headers?: Record<string, string>
  /** The service allows this stream to be kept on the device until it is played. */
  isCacheable?: boolean
}

/** One page of a list, empty past its end. `null` holds an unreadable entry's place, so that offsets stay right. */
export type SongPage = Array<Song | null>

/**
 * How far a feed has been read, and in which version of the catalog. Only the catalog looks inside it.
 * It is the same for all who have read as far, and the empty text is the top of the feed.
 */
export type FeedOffset = string

/** The next songs of a feed, with all that has happened above the offset since that offset was given out. */
export interface FeedPage {
  /** The songs that follow the offset, in the feed's order. */
  songs: Song[]
  /** Songs above the offset that have joined, moved or been corrected, in the feed's order. */
  changed: Song[]
  /** Songs that are no longer above the offset. One that has only moved down comes again in its turn. */
  leftIds: string[]
  /** The latest songs that the catalog has dropped since, from any feed. */
  removedIds: string[]
  /** Too much has changed to list. `songs` starts from the top, and replaces whatever was read before. */
  isRestart: boolean
  hasMore: boolean
  nextOffset: FeedOffset
}

export interface Artist {
  /** In the catalog's spelling. */
  name: string
  /** The most popular first. */
  songs: Song[]
}

export interface ArtistPage extends Artist {
  /** Where the next page of songs starts, if there is one. */
  nextOffset?: number
  /** On the first page: the similar artists that the catalog has, closest first, each with their top few songs. */
  similar: Artist[]
}

/** What anyone may browse, with no account. Every method rejects with a `MusicError`. */
export interface Catalog {
  /** The feeds that have songs, in the order of their chips. */
  listFeeds: (storefront: string) => Promise<Feed[]>
  /** `size` bounds `songs`. With 0, the answer holds only what has changed. */
  fetchFeed: (feed: Feed, offset: FeedOffset, size?: number) => Promise<FeedPage>
  /** Takes one name of a credit. An unknown artist has no songs. */
  fetchArtist: (name: string, storefront: string, offset?: number) => Promise<ArtistPage>
  search: (term: string, storefront: string) => Promise<Song[]>
  /** Unknown and removed ids are left out. */
  fetchSongs: (ids: string[], storefront: string) => Promise<Song[]>
}

/** The catalog and the listener's streaming library. Every method rejects with a `MusicError`. */
export interface MusicService extends Catalog {
  /** Prompts the listener where the system allows it. */
  authorize: () => Promise<AuthState>
  /** Never prompts. */
  readAuth: () => Promise<AuthState>
  /** Opens the full stream. The app's one player makes the sound. */
  play: (song: Song) => Promise<AudioSource>
  listPlaylists: () => Promise<PlaylistRef[]>
  fetchPlaylistTracks: (playlistId: string, offset: number) => Promise<SongPage>
  fetchLibrarySongs: (offset: number) => Promise<SongPage>
  createPlaylist: (name: string) => Promise<PlaylistRef>
  renamePlaylist: (playlistId: string, name: string) => Promise<void>
  addToPlaylist: (playlistId: string, songId: string) => Promise<void>
}

export type MusicErrorKind =
  | 'unreachable'
  | 'timeout'
  /** Not authorized, or no subscription. */
  | 'refused'
  | 'syncOff'
  | 'failed'

export class MusicError extends Error {
  readonly kind: MusicErrorKind

  constructor (kind: MusicErrorKind, options?: ErrorOptions) {
    super(`Music service: ${kind}`, options)
    this.name = 'MusicError'
    this.kind = kind
  }

  static kindOf (error: unknown): MusicErrorKind {
    return error instanceof MusicError ? error.kind : 'failed'
  }
}
