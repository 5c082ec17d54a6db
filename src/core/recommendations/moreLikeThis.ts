import type { Card } from '@/types/feed'
import type { PickReason } from '@/types/recommendation'
import type { Song } from '@/types/song'
import { genresOf } from '../../../common/feeds/genres'
import { artistKey, artistKeys, wholeArtists } from '../../../common/matching/artists'
import { isSameRecording } from '../../../common/matching/recordings'
import { weighEvidence } from './evidence'
import { type Deal, lineUp, type Pool } from './lineUp'

// More like this's ranker, which is pure like For You's.

interface MoreLikeThisDeal extends Deal {
  /** The song that the deck started from. */
  seed: Song
  /** Those that the catalog calls similar to the seed's artists, beyond the ones that the seed names itself. */
  similarArtists: readonly string[]
  /** How many cards this deck has dealt before these. */
  cardsSoFar: number
}

type Relation = 'similar' | 'own' | 'genre'

/** Similar artists get most of the turns, since they are what a listener wouldn't find alone. */
const TURNS: Relation[] = ['similar', 'own', 'similar', 'genre', 'similar']

function sharedGenre (song: Song, seed: Song): PickReason | undefined {
  const ids = genresOf(song.genre ?? '').map(genre => genre.id)
  const narrowest = genresOf(seed.genre ?? '').filter(genre => ids.includes(genre.id)).at(-1)
  return narrowest && { kind: 'sameGenre', genre: narrowest.label }
}

/** The candidates are the songs of the seed's artists, of similar artists, and of its genre. */
export function pickMoreLikeThis (deal: MoreLikeThisDeal): Card[] {
  const { seed } = deal
  const isOwn = (key: string) => artistKeys(seed).includes(key)
  const similarKeys = new Set([...seed.similarArtists ?? [], ...deal.similarArtists].map(artistKey))

  function relationOf (song: Song): Relation {
    if (artistKeys(song).some(isOwn)) return 'own'
    const isNamed = artistKeys(song).some(key => similarKeys.has(key))
    const namesSeed = song.similarArtists?.map(artistKey).some(isOwn)
    return isNamed || namesSeed ? 'similar' : 'genre'
  }

  const related: Record<Relation, Song[]> = { similar: [], own: [], genre: [] }
  for (const song of weighEvidence(deal).rank(deal.candidates)) {
    if (!isSameRecording(song, seed)) related[relationOf(song)].push(song)
  }

  // A name that stands whole on any of these songs is no fragment of a band's name.
  const ownNames = [seed, ...related.own].flatMap(wholeArtists).filter(name => isOwn(artistKey(name)))
  const sharedArtist = (song: Song) => ownNames.find(name => artistKeys(song).includes(artistKey(name)))
  const pools: Record<Relation, Pool> = {
    similar: { songs: related.similar, reasonFor: () => ({ kind: 'similarArtist', artist: seed.artist }) },
    own: { songs: related.own, reasonFor: song => ({ kind: 'sameArtist', artist: sharedArtist(song) }) },
    genre: { songs: related.genre, reasonFor: song => sharedGenre(song, seed) },
  }

  return lineUp(deal, place => {
    const turn = TURNS[(deal.cardsSoFar + place) % TURNS.length] ?? 'similar'
    return [pools[turn], ...Object.values(pools)]
  })
}
