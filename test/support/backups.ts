import type { ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'

/** The time that many minutes into 2020, which is before anything that a test does. */
export const minute = (count: number) => new Date(Date.UTC(2020, 0, 1, 0, count)).toISOString()

export const reaction = (kind: ReactionKind, song: Song, at = minute(0), order = 0) => ({
  songId: song.id,
  kind,
  at,
  feedId: '',
  snapshot: song,
  ...kind === 'like' && { order },
})

/** The last song is the newest like. */
export const likesOf = (songs: Song[]) => songs.map((song, order) => reaction('like', song, minute(order), order))

export const play = (song: Song, at: string) => ({ songId: song.id, at, mode: 'preview', snapshot: song })

export const backupText = (fields = {}) => JSON.stringify({
  app: 'Riffdeck',
  backupVersion: 1,
  createdAt: minute(0),
  hiddenArtists: [],
  history: [],
  playlistOrders: [],
  reactions: [],
  ...fields,
})
