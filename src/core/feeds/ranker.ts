import type { PickReason } from '@/types/feed'
import type { Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { artistKey, artistNames, songKeys } from '@/utils/songKeys'

export interface Candidate {
  song: Song
  /** Its place in the queue of the feed that it comes from. */
  position: number
}

type Tallies = ReadonlyMap<string, Tally>

interface Situation {
  candidates: readonly Candidate[]
  /** Holds the candidates' `evidenceKeys`. A missing key has no reactions. */
  tallies: Tallies
  /** The card before the one being picked. */
  previous: Song | undefined
  random: () => number
}

const EXPLORING_SHARE = 0.2
/** The chance of a like when nothing is known. */
const BASE_RATE = 0.25
/** How many reactions it takes for a genre's or an artist's own record to count as much as what was expected of it. */
const GENRE_INERTIA = 2
const ARTIST_INERTIA = 4
/** What a reaction to a similar artist is worth, beside one to the artist. */
const SIMILAR_WEIGHT = 0.4
const FEED_HEAD_BONUS = 0.04
/** Keeps near ties from always going to one genre. */
const JITTER = 0.05

const NO_REACTIONS: Tally = { likes: 0, skips: 0 }

const similarKeys = (song: Song): string[] => song.similarArtists?.map(artistKey) ?? []
const genreTally = (song: Song, tallies: Tallies): Tally => tallies.get(songKeys(song).genre ?? '') ?? NO_REACTIONS

/** The tallies that bear on a song. Their number doesn't grow with the listener's history. */
export function evidenceKeys (song: Song): string[] {
  const { artists, genre } = songKeys(song)
  return [...artists, ...similarKeys(song), ...(genre ? [genre] : [])]
}

const likeRate = ({ likes, skips }: Tally, expected: number, inertia: number): number => (likes + expected * inertia) / (likes + skips + inertia)

function total (keys: string[], tallies: Tallies): Tally {
  return keys.map(key => tallies.get(key) ?? NO_REACTIONS).reduce((a, b) => ({ likes: a.likes + b.likes, skips: a.skips + b.skips }), NO_REACTIONS)
}

/** The genre sets an expectation, which similar artists and then the song's own artists correct. */
function chanceOfLike (song: Song, tallies: Tallies): number {
  const byGenre = likeRate(genreTally(song, tallies), BASE_RATE, GENRE_INERTIA)
  const bySimilar = likeRate(total(similarKeys(song), tallies), byGenre, ARTIST_INERTIA / SIMILAR_WEIGHT)
  return likeRate(total(songKeys(song).artists, tallies), bySimilar, ARTIST_INERTIA)
}

function unfamiliarity (song: Song, tallies: Tallies): number {
  const { likes, skips } = genreTally(song, tallies)
  return 1 / Math.sqrt(1 + likes + skips)
}

function likeBehind (song: Song, tallies: Tallies): PickReason | undefined {
  const isLiked = (name: string): boolean => (tallies.get(artistKey(name))?.likes ?? 0) > 0
  const artist = artistNames(song.artist).find(isLiked)
  if (artist) return { kind: 'artist', artist }
  const similar = song.similarArtists?.find(isLiked)
  if (similar) return { kind: 'similar', artist: similar }
  return song.genre && genreTally(song, tallies).likes > 0 ? { kind: 'genre', genre: song.genre } : undefined
}

/** Chooses For You's next card. */
export function pickNext ({ candidates, tallies, previous, random }: Situation): { song: Song, reason: PickReason } | undefined {
  const justHeard = previous ? songKeys(previous).artists : []
  const others = candidates.filter(({ song }) => !songKeys(song).artists.some(key => justHeard.includes(key)))
  const isExploring = random() < EXPLORING_SHARE
  let best: { song: Song, score: number } | undefined
  for (const { song, position } of others.length > 0 ? others : candidates) {
    const score = chanceOfLike(song, tallies) + FEED_HEAD_BONUS / (1 + position) + JITTER * random() + (isExploring ? 2 * unfamiliarity(song, tallies) : 0)
    if (!best || score > best.score) best = { song, score }
  }
  return best && { song: best.song, reason: isExploring ? { kind: 'explore' } : likeBehind(best.song, tallies) ?? { kind: 'popular' } }
}
