import { shallowEqual } from 'react-redux'
import type { Card } from '@/types/feed'
import type { PickReason } from '@/types/recommendation'
import type { Song } from '@/types/song'
import { dayOf, NEW_RELEASE_DAYS } from '../../../common/feeds/entries'
import { type Evidence, type Known, weighEvidence } from './evidence'
import { type Deal, lineUp, type Pool } from './lineUp'

// For You's ranker. It is pure and uses no luck, so the same history always gets the same cards.

interface ForYouDeal extends Deal {
  /** How many cards have been dealt before these and have no reaction yet. */
  pendingCards: number
  /** The genres that a new listener chose to start from, each with its candidates. */
  chosenGenres: ReadonlyArray<{ genre: string, songs: readonly Song[] }>
  now: number
}

/** The cards, counted from a listener's first, that try another genre. They thin out as the evidence grows. */
const EXPLORING = { early: [6, 20], thenEvery: 60 }
/** A new release has had no time to become popular, so it doesn't compete for its turn. */
const NEW_RELEASE_EVERY = 13
/** The genres of this many of the likeliest songs are the usual ones, which exploring leaves aside. */
const USUAL_SONGS = 10
const POPULAR_FROM = 65

const TASTE_REASONS: ReadonlyArray<PickReason['kind']> = ['likedArtist', 'likedSimilar', 'likedGenre']

const isExploringTurn = (turn: number): boolean => EXPLORING.early.includes(turn) || turn % EXPLORING.thenEvery === 0

const isNewRelease = ({ releaseDate }: Song, now: number): boolean =>
  releaseDate !== undefined && dayOf(now) - dayOf(releaseDate) < NEW_RELEASE_DAYS

function bestReason (song: Song, evidence: Evidence): PickReason | undefined {
  const isPopular = (song.popularity ?? 0) >= POPULAR_FROM
  return evidence.reasonsFor(song)[0] ?? (isPopular ? { kind: 'popular' } : undefined)
}

/** Unheard artists outside the usual genres. */
function differentSongs (ranked: Song[], evidence: Evidence): Pool {
  const usualGenres = new Set(ranked.slice(0, USUAL_SONGS).map(song => song.genre))
  return {
    songs: ranked.filter(song => !usualGenres.has(song.genre) && !evidence.hasHeardArtist(song)),
    reasonFor: () => ({ kind: 'explore' }),
  }
}

export function pickForYou (deal: ForYouDeal): Card[] {
  const evidence = weighEvidence(deal)
  const ranked = evidence.rank(deal.candidates)
  const likeliest: Pool = { songs: ranked, reasonFor: song => bestReason(song, evidence) }
  const chosen = deal.chosenGenres.map(({ genre, songs }): Pool => ({
    songs: evidence.rank(songs),
    reasonFor: () => ({ kind: 'chosenGenre', genre }),
  }))

  return lineUp(deal, place => {
    const turn = evidence.reactions + deal.pendingCards + place + 1
    if (chosen.length > 0) return [...chosen.slice(turn % chosen.length), ...chosen, likeliest]
    if (isExploringTurn(turn)) return [differentSongs(ranked, evidence), likeliest]
    if (turn % NEW_RELEASE_EVERY !== 0) return [likeliest]

    const newReleases = ranked.filter(song => isNewRelease(song, deal.now))
    return [{ songs: newReleases, reasonFor: () => ({ kind: 'new' }) }, likeliest]
  })
}

/** The same cards, but for those whose reason cites likes that no longer count. */
export function withTrueReasons (cards: readonly Card[], known: Known): Card[] {
  const evidence = weighEvidence(known)
  return cards.map(card => {
    const { song, reason } = card
    if (!reason || !TASTE_REASONS.includes(reason.kind)) return card
    const stillHolds = evidence.reasonsFor(song).some(other => shallowEqual(other, reason))
    return stillHolds ? card : { song, reason: bestReason(song, evidence) }
  })
}
