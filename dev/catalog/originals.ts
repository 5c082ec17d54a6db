import { range } from '@/utils/lists'
import { GENRE_IDS, type GenreId } from '../../common/feeds/genres'
import { type Entry, identify } from './entry'
import { cycle, type Random } from './random'
import { SCENES } from './scenes'

const SONGS_PER_GENRE = 100
/** Each genre's newest songs are singles, with covers of their own. The older ones share their album's. */
const SINGLES_PER_GENRE = 58

/** The first cards that anyone sees, in an order that shows the catalog's range. */
const OPENING_GENRES: GenreId[] = [
  'indie', 'pop', 'bollywood', 'electronic', 'k-pop', 'punjabi', 'country',
  'rnb', 'latin', 'hindi-pop', 'rock', 'jazz', 'hip-hop', 'regional-indian',
]

/** The popularity of each genre's least known song. Some genres have many times the listeners of others. */
const LEAST_POPULARITY: Record<GenreId, number> = {
  pop: 46,
  'hip-hop': 42,
  rock: 38,
  electronic: 36,
  latin: 36,
  indie: 34,
  rnb: 34,
  'k-pop': 34,
  bollywood: 34,
  country: 30,
  punjabi: 28,
  'hindi-pop': 26,
  'regional-indian': 24,
  jazz: 20,
}

/** As on streaming services, most songs have a small following and a few have a hundred times as much. */
function popularityOf (genre: GenreId, artistLuck: number, songLuck: number): number {
  const points = (luck: number) => -8 * Math.log(1 - luck)
  return Math.min(100, Math.round(LEAST_POPULARITY[genre] + points(artistLuck) + points(songLuck)))
}

/** Returns a function that writes the genre's `nth` song, counting from its newest. */
function createLabel (genre: GenreId, random: Random): (nth: number, serial: number) => Entry {
  const { artists, australians, neighbour, titles, openings, endings } = SCENES[genre]
  const combined = openings.flatMap(opening => endings.map(ending => `${opening} ${ending}`))
  const names = [...titles, ...random.shuffle(combined)]
  const roster = artists.map((name, place) => ({
    name,
    fame: random.next(),
    album: cycle(names, -1 - place),
    albumCover: random.int(10_000, 999_999),
    tags: place < australians ? ['australian'] : [],
    similarArtists: [...[1, -1, 2].map(step => cycle(artists, place + step)), cycle(SCENES[neighbour].artists, place)],
  }))

  return (nth, serial) => {
    // A stride through the roster keeps an artist, and those like them, from following one another.
    const { name, fame, album, albumCover, tags, similarArtists } = cycle(roster, nth * 5)
    const title = cycle(names, nth)
    const isSingle = nth < SINGLES_PER_GENRE
    const hasGuest = nth > 0 && random.chance(0.1)
    return {
      title,
      artist: hasGuest ? `${name} ${random.pick(['&', 'feat.'])} ${random.pick(similarArtists)}` : name,
      album: isSingle ? `${title} - Single` : album,
      genre,
      similarArtists,
      tags,
      popularity: popularityOf(genre, fame, random.next()),
      cover: isSingle ? serial : albumCover,
      seconds: random.int(135, 250),
      previewSeconds: nth === 0 ? random.int(26, 40) : random.int(12, 40),
      ...identify(serial),
    }
  }
}

/** Distinct recordings, newest first, with the genres taking turns. */
export function writeOriginals (random: Random): Entry[] {
  const labels = [...new Set([...OPENING_GENRES, ...GENRE_IDS])].map(genre => createLabel(genre, random))
  return range(0, SONGS_PER_GENRE).flatMap(nth =>
    (nth === 0 ? labels : random.shuffle(labels)).map((release, turn) => release(nth, nth * labels.length + turn)))
}
