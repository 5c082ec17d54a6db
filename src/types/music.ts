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
}

/** One page of a list, empty past its end. `null` holds the place of an unreadable entry, so that offsets stay right. */
export type SongPage = Array<Song | null>

/** The catalog and the listener's streaming library. Every method rejects with a `MusicError`. */
export interface MusicService {
  /** Prompts the listener where the system allows it. */
  authorize: () => Promise<AuthState>
  /** Never prompts. */
  readAuth: () => Promise<AuthState>
  fetchFeed: (feed: Feed, offset: number) => Promise<SongPage>
  search: (term: string, storefront: string) => Promise<Song[]>
  /** Unknown ids are left out. */
  fetchSongs: (ids: string[], storefront: string) => Promise<Song[]>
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
