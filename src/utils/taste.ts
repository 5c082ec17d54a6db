import type { Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { artistKey, songKeys } from '../../common/matching/songKeys'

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

/** A song whose popularity is unknown counts as fairly well known, so that it gets a hearing. */
const ASSUMED_POPULARITY = 75

/** How many of `LISTENERS` would like a song, going by its popularity alone. */
export const expectedLikes = ({ popularity = ASSUMED_POPULARITY }: Pick<Song, 'popularity'>): number =>
  Math.round(LIKES_OF_A_HIT * 2 ** ((popularity - 100) / POINTS_PER_HALVING))

/** Counts the reactions to songs that name an artist as similar. It takes that artist's own key. */
export const similarToKey = (key: string): string => `~${key}`

/** Everything that a reaction to a song is counted under: its genre, its artists, and those it names as similar. */
export function tasteKeys (song: Song): string[] {
  const { genre, artists } = songKeys(song)
  const similar = (song.similarArtists ?? []).map(artistKey).filter(key => !artists.includes(key))
  return [...genre ? [genre] : [], ...artists, ...new Set(similar.map(similarToKey))]
}
