import type { Card } from '@/types/feed'
import type { PickReason } from '@/types/recommendation'
import type { Song } from '@/types/song'
import { artistKeys } from '../../../common/matching/artists'
import { RecordingSet } from '../../../common/matching/recordings'
import type { Known } from './evidence'

/** What both rankers are asked for: the next `count` cards of a deck. */
export interface Deal extends Known {
  /** The cards just before the first one to pick, latest last. None of their songs is picked again. */
  previous: readonly Song[]
  count: number
}

/** Songs of one kind, the best first. */
export interface Pool {
  songs: readonly Song[]
  reasonFor: (song: Song) => PickReason | undefined
}

/** How many other cards lie between two by one artist. The gap narrows only when nobody else is left. */
const ARTIST_GAPS = [3, 2, 1, 0]

function nextCard (pools: Pool[], before: readonly Song[], taken: RecordingSet): Card | undefined {
  for (const gap of ARTIST_GAPS) {
    const recentArtists = new Set(before.slice(Math.max(0, before.length - gap)).flatMap(artistKeys))
    const fits = (song: Song) => !taken.has(song) && !artistKeys(song).some(key => recentArtists.has(key))
    for (const { songs, reasonFor } of pools) {
      const song = songs.find(fits)
      if (song) return { song, reason: reasonFor(song) }
    }
  }
  return undefined
}

/** Fills each place, counted from 0, from the first of its pools that has a song to give. */
export function lineUp ({ previous, count }: Deal, poolsAt: (place: number) => Pool[]): Card[] {
  const before = [...previous]
  const taken = new RecordingSet(previous)
  const cards: Card[] = []
  while (cards.length < count) {
    const card = nextCard(poolsAt(cards.length), before, taken)
    if (!card) break
    cards.push(card)
    before.push(card.song)
    taken.add(card.song)
  }
  return cards
}
