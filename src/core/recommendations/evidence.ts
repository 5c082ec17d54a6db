import type { PickReason } from '@/types/recommendation'
import type { Song } from '@/types/song'
import {
  expectedLikes,
  LISTENERS,
  namedAsSimilarKey,
  similarArtistsOf,
  type TasteTally,
  TOTAL_KEY,
} from '@/utils/taste'
import { artistKey, artistKeys, wholeArtists } from '../../../common/matching/artists'
import { oncePerItem } from '../../../common/matching/oncePerItem'
import { genreKey } from '../../../common/matching/text'

// How likely a like is, in three steps:
// 1. A song starts with the odds that its popularity gives it.
// 2. Its genre and its similar artists each multiply them by the likes they got over the likes that popularity
//    predicted. Skipping obscure songs predicts few likes, so it says little against their genre.
// 3. Reactions to the song's own artists pull the result towards the listener's rate of likes for them.

/** A genre, or a group of similar artists, starts as if this many likes had been predicted and given. */
const PRIOR_LIKES = 1
/** What is known of a song before its artist counts as much as this many reactions to that artist. */
const PRIOR_REACTIONS = 2
/** Where no song is this popular, the most popular one counts as if it were. Otherwise skips would say nothing. */
const LEAST_HIT = { popularity: 85 }
/** Evidence that raises the odds by less than this is not worth giving as a reason. */
const LIFT_TO_CITE = 1.2

const NO_REACTIONS: TasteTally = { likes: 0, skips: 0, expected: 0 }

const keysOf = oncePerItem((song: Song) => ({
  genre: song.genre ? [genreKey(song.genre)] : [],
  artists: artistKeys(song),
  /** The artists that this song names as similar. */
  names: [...similarArtistsOf(song).keys()],
  /** The songs that name this song's artists as similar. */
  namedBy: artistKeys(song).map(namedAsSimilarKey),
}))

/** The tallies that bear on these songs. Their number doesn't grow with the listener's history. */
export function evidenceKeys (songs: readonly Song[]): string[] {
  const keys = new Set([TOTAL_KEY])
  for (const song of songs) {
    for (const group of Object.values(keysOf(song))) group.forEach(key => keys.add(key))
  }
  return [...keys]
}

const reactionsIn = ({ likes, skips }: TasteTally): number => likes + skips

/** An artist's likes stop counting once there are two skips for each, as when only a duet of theirs was liked. */
const standingLikes = ({ likes, skips }: TasteTally): number => skips < 2 * likes ? likes : 0

/** All that a ranker knows. */
export interface Known {
  candidates: readonly Song[]
  /** Holds the candidates' `evidenceKeys`. A missing key has no reactions. */
  tallies: ReadonlyMap<string, TasteTally>
}

export interface Evidence {
  reactions: number
  /** The likeliest likes first. Equals keep their order. */
  rank: (songs: readonly Song[]) => Song[]
  /** The evidence that raised a song's chance, the closest to it first. */
  reasonsFor: (song: Song) => PickReason[]
  hasHeardArtist: (song: Song) => boolean
}

export function weighEvidence ({ tallies, candidates }: Known): Evidence {
  const tallyOf = (key: string): TasteTally => tallies.get(key) ?? NO_REACTIONS
  const mostExpected = candidates.reduce((most, song) => Math.max(most, expectedLikes(song)), 1)
  const scale = Math.max(1, expectedLikes(LEAST_HIT) / mostExpected) / LISTENERS

  function lift (artists: readonly string[], groups: readonly string[]): number {
    let likes = 0
    let expected = 0
    for (const key of artists) {
      const tally = tallyOf(key)
      likes += standingLikes(tally)
      expected += tally.expected
    }
    for (const key of groups) {
      const tally = tallyOf(key)
      likes += tally.likes
      expected += tally.expected
    }
    return (likes + PRIOR_LIKES) / (expected * scale + PRIOR_LIKES)
  }

  const genreLift = (song: Song): number => lift([], keysOf(song).genre)
  const similarLift = (song: Song): number => lift(keysOf(song).names, keysOf(song).namedBy)
  const heardArtists = (song: Song) => keysOf(song).artists.map(tallyOf).filter(tally => reactionsIn(tally) > 0)

  function chanceBeforeArtist (song: Song): number {
    const odds = expectedLikes(song) * scale * genreLift(song) * similarLift(song)
    return odds / (1 + odds)
  }

  function chanceOf (song: Song): number {
    const prior = chanceBeforeArtist(song)
    const chances = heardArtists(song)
      .map(tally => (standingLikes(tally) + prior * PRIOR_REACTIONS) / (reactionsIn(tally) + PRIOR_REACTIONS))
    return chances.length > 0 ? chances.reduce((sum, chance) => sum + chance) / chances.length : prior
  }

  /** Those of these artists whose likes stand, the most liked first. */
  function likedAmong (names: Iterable<string>): string[] {
    const likesOf = (name: string) => standingLikes(tallyOf(artistKey(name)))
    return [...names].filter(name => likesOf(name) > 0).sort((a, b) => likesOf(b) - likesOf(a))
  }

  function citing (kind: 'likedArtist' | 'likedSimilar', names: Iterable<string>): PickReason[] {
    return [...likedAmong(names).map(artist => ({ kind, artist })), { kind }]
  }

  return {
    reactions: reactionsIn(tallyOf(TOTAL_KEY)),

    rank: songs => songs
      .map(song => ({ song, chance: chanceOf(song) }))
      .sort((a, b) => b.chance - a.chance)
      .map(({ song }) => song),

    reasonsFor (song) {
      const reasons: PickReason[] = []
      if (chanceOf(song) > chanceBeforeArtist(song)) reasons.push(...citing('likedArtist', wholeArtists(song)))
      if (similarLift(song) >= LIFT_TO_CITE) reasons.push(...citing('likedSimilar', similarArtistsOf(song).values()))
      if (song.genre && genreLift(song) >= LIFT_TO_CITE) reasons.push({ kind: 'likedGenre', genre: song.genre })
      return reasons
    },

    hasHeardArtist: song => heardArtists(song).length > 0,
  }
}
