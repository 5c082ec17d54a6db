import type { Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { artistKey, artistKeys } from '../../common/matching/artists'
import { genreKey } from '../../common/matching/text'

// What a reaction says about a listener's taste. The keys and the expected likes are stored, so a change to either
// needs a new storage format that counts the reactions again.

/** The reactions under one taste key. */
export interface TasteTally extends Tally {
  /** The sum of their songs' `expectedLikes`. */
  expected: number
}

/** Expected likes are whole numbers out of this many listeners, so that taking a reaction back is exact. */
export const LISTENERS = 10_000

/** How many of them like the most popular song of all. */
const LIKES_OF_A_HIT = 3500

/** Popularity is on a log scale: this many points fewer mean half the listeners. */
const POINTS_PER_HALVING = 11

/** A song whose popularity is unknown counts as one just outside the charts. */
const ASSUMED_POPULARITY = 60

/** How many of `LISTENERS` would like a song, going by its popularity alone. */
export const expectedLikes = ({ popularity = ASSUMED_POPULARITY }: Pick<Song, 'popularity'>): number =>
  Math.round(LIKES_OF_A_HIT * 2 ** ((popularity - 100) / POINTS_PER_HALVING))

/** Counts every reaction. */
export const TOTAL_KEY = '*'

/** Counts the reactions to songs that name an artist as similar. It takes that artist's own key. */
export const namedAsSimilarKey = (key: string): string => `~${key}`

/** The artists that a song names as similar, by key. Its own artists don't count as such. */
export function similarArtistsOf (song: Song): Map<string, string> {
  const similar = new Map(song.similarArtists?.map(name => [artistKey(name), name]))
  for (const key of artistKeys(song)) similar.delete(key)
  return similar
}

/** Everything that a reaction to a song is counted under. */
export const tasteKeys = (song: Song): string[] => [
  TOTAL_KEY,
  ...song.genre ? [genreKey(song.genre)] : [],
  ...artistKeys(song),
  ...Array.from(similarArtistsOf(song).keys(), namedAsSimilarKey),
]
