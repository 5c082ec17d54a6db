import type { Card, PickReason } from '@/types/feed'
import type { Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { artistKey, artistNames, songKeys } from '../../../common/matching/songKeys'

export interface Candidate {
  song: Song
  /** Its place in the queue of the feed that it comes from. */
  position: number
}

/** Holds the `evidenceKeys` of the songs in question. A missing key has no reactions. */
type Tallies = ReadonlyMap<string, Tally>

/** The tally keys of a song's genre, of artists like its own, and of its own. */
type Evidence = Record<'genre' | 'similar' | 'artists', string[]>

interface Situation {
  candidates: readonly Candidate[]
  tallies: Tallies
  /** The card before the one being picked. */
  previous: Song | undefined
  random: () => number
}

/** The chance of a like when nothing is known. */
const BASE_RATE = 0.25
/** How many reactions it takes to count for as much as what was expected before them. */
const INERTIA = { genre: 4, similar: 15, artists: 6 }
const FEED_HEAD_BONUS = 0.06
/** Keeps near ties from always going the same way. */
const JITTER = 0.05
const EXPLORING_SHARE = 0.2
const UNTRIED_GENRE_BONUS = 0.5

const known = new WeakMap<Song, Evidence>()

function evidenceOf (song: Song): Evidence {
  let evidence = known.get(song)
  if (!evidence) {
    const { artists, genre } = songKeys(song)
    evidence = { genre: genre ? [genre] : [], similar: song.similarArtists?.map(artistKey) ?? [], artists }
    known.set(song, evidence)
  }
  return evidence
}

/** The tallies that bear on a song. Their number doesn't grow with the listener's history. */
export const evidenceKeys = (song: Song): string[] => Object.values(evidenceOf(song)).flat()

const count = (kind: keyof Tally, keys: string[], tallies: Tallies): number => keys.reduce((sum, key) => sum + (tallies.get(key)?.[kind] ?? 0), 0)
const reactions = (keys: string[], tallies: Tallies): number => count('likes', keys, tallies) + count('skips', keys, tallies)

/** The genre sets an expectation, which similar artists and then the song's own artists correct. */
function chanceOfLike (song: Song, tallies: Tallies): number {
  const evidence = evidenceOf(song)
  const corrected = (expected: number, by: keyof Evidence): number =>
    (count('likes', evidence[by], tallies) + expected * INERTIA[by]) / (reactions(evidence[by], tallies) + INERTIA[by])
  return corrected(corrected(corrected(BASE_RATE, 'genre'), 'similar'), 'artists')
}

/** The closest link between a song and something that the listener liked. */
function reasonFor (song: Song, tallies: Tallies): PickReason {
  const isLiked = (name: string): boolean => count('likes', [artistKey(name)], tallies) > 0
  const artist = artistNames(song.artist).find(isLiked)
  if (artist) return { kind: 'artist', artist }
  const similar = song.similarArtists?.find(isLiked)
  if (similar) return { kind: 'similar', artist: similar }
  return song.genre && count('likes', evidenceOf(song).genre, tallies) > 0 ? { kind: 'genre', genre: song.genre } : { kind: 'popular' }
}

/** The same card, unless the likes that its reason cites have been taken back. */
export function withTrueReason (card: Card, tallies: Tallies): Card {
  const { song, reason } = card
  if (!reason || reason.kind === 'explore' || reason.kind === 'popular') return card
  const cited = reason.kind === 'genre' ? evidenceOf(song).genre : [artistKey(reason.artist)]
  return count('likes', cited, tallies) > 0 ? card : { song, reason: reasonFor(song, tallies) }
}

function best (candidates: readonly Candidate[], scoreOf: (candidate: Candidate) => number): Song | undefined {
  const scores = candidates.map(scoreOf)
  return candidates[scores.indexOf(Math.max(...scores))]?.song
}

const share = (what: keyof Evidence, a: Song, b: Song): boolean => evidenceOf(a)[what].some(key => evidenceOf(b)[what].includes(key))

/** Chooses For You's next card. An artist comes twice running only when nobody else is left. */
export function pickNext ({ candidates, tallies, previous, random }: Situation): Required<Card> | undefined {
  const eligible = candidates.filter(({ song }) => !previous || !share('artists', song, previous))
  const appeal = ({ song, position }: Candidate): number => chanceOfLike(song, tallies) + FEED_HEAD_BONUS / (1 + position) + JITTER * random()
  const safest = best(eligible.length > 0 ? eligible : candidates, appeal)
  if (!safest) return undefined

  const isDifferent = ({ song }: Candidate): boolean => reactions(evidenceOf(song).artists, tallies) === 0 && !share('genre', song, safest)
  const novelty = ({ song }: Candidate): number => UNTRIED_GENRE_BONUS / Math.sqrt(1 + reactions(evidenceOf(song).genre, tallies))
  const gamble = random() < EXPLORING_SHARE && best(eligible.filter(isDifferent), candidate => appeal(candidate) + novelty(candidate))
  return gamble ? { song: gamble, reason: { kind: 'explore' } } : { song: safest, reason: reasonFor(safest, tallies) }
}
