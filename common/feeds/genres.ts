import { foldWords } from '../matching/text'

/** The genres whose chips come first, in this order. */
export const GENRE_IDS = [
  'pop', 'hip-hop', 'electronic', 'indie', 'rock', 'rnb', 'k-pop',
  'bollywood', 'punjabi', 'hindi-pop', 'regional-indian', 'latin', 'country', 'jazz',
] as const

export type GenreId = typeof GENRE_IDS[number]

export interface Genre {
  id: string
  label: string
}

interface MainGenre {
  label: string
  /** Other names for it. */
  synonyms: string[]
  /** Kinds of it, which get a feed of their own as well. */
  styles?: string[]
}

export const MAIN_GENRES: Record<GenreId, MainGenre> = {
  pop: { label: 'Pop', synonyms: ['synthpop', 'electropop', 'hyperpop', 'britpop', 'adult contemporary'] },
  'hip-hop': { label: 'Hip-Hop', synonyms: ['hiphop', 'rap', 'dirty south'], styles: ['Trap', 'Drill', 'Grime'] },
  electronic: {
    label: 'Electronic',
    synonyms: ['electronica', 'electro', 'dance', 'edm'],
    styles: ['House', 'Techno', 'Trance', 'Dubstep', 'Drum & Bass', 'Trip-Hop'],
  },
  indie: { label: 'Indie', synonyms: ['alternative', 'alternativo'], styles: ['Shoegaze'] },
  rock: { label: 'Rock', synonyms: [], styles: ['Metal', 'Punk', 'Grunge', 'New Wave', 'Psychedelic'] },
  rnb: { label: 'R&B', synonyms: ['rnb', 'r and b', 'rhythm and blues', 'soul', 'motown'], styles: ['Funk'] },
  'k-pop': { label: 'K-Pop', synonyms: ['kpop', 'korean', 'korean pop', '케이팝'] },
  bollywood: { label: 'Bollywood', synonyms: ['filmi', 'hindi film'] },
  punjabi: { label: 'Punjabi', synonyms: ['punjabi pop', 'bhangra'] },
  'hindi-pop': {
    label: 'Hindi Pop',
    synonyms: ['indian pop', 'desi pop', 'indipop', 'indi pop', 'i-pop', 'hindi indie'],
  },
  'regional-indian': {
    label: 'Regional Indian',
    synonyms: ['tollywood', 'kollywood', 'mollywood'],
    styles: [
      'Tamil', 'Telugu', 'Malayalam', 'Kannada', 'Marathi', 'Bengali', 'Gujarati',
      'Bhojpuri', 'Haryanvi', 'Rajasthani', 'Odia', 'Assamese', 'Carnatic',
    ],
  },
  latin: {
    label: 'Latin',
    synonyms: ['latino', 'latina', 'musica tropical', 'musica mexicana'],
    styles: ['Reggaeton', 'Salsa', 'Bachata', 'Cumbia', 'Brazilian', 'Samba'],
  },
  country: { label: 'Country', synonyms: [], styles: ['Americana', 'Bluegrass'] },
  jazz: { label: 'Jazz', synonyms: [], styles: ['Bebop', 'Swing', 'Big Band', 'Bossa Nova'] },
}

/** Known so that "Roots Reggae" and "Folk Rock" share their feeds. */
const OTHER_GENRES = ['Reggae', 'Folk', 'Blues', 'Classical', 'Ambient', 'Gospel', 'Soundtrack']

/** What taggers write where they know no genre. */
const NO_GENRE = ['', 'unknown', 'unknown-genre', 'other', 'none', 'null', 'n-a', 'genre']

/** Of a genre's, a chart's or a tag's id. */
export const MAX_NAME_LENGTH = 60

/** "Drum & Bass", "drum and bass" and "Drum 'n' Bass" are all `drum-bass`. */
const slugOf = (name: string): string => foldWords(name)
  .filter(word => /^[\p{L}\p{M}\p{N}]+$/u.test(word))
  .join('-')
  .replace(/-(?:and|n)-/g, '-')
  .slice(0, MAX_NAME_LENGTH)
  .replace(/[\ud800-\udbff]$/, '')

const genreNamed = (label: string): Genre => ({ id: slugOf(label), label })

const GENRES_BY_SLUG = new Map(OTHER_GENRES.map(label => [slugOf(label), [genreNamed(label)]]))
for (const id of GENRE_IDS) {
  const { label, synonyms, styles = [] } = MAIN_GENRES[id]
  for (const name of [label, ...synonyms]) GENRES_BY_SLUG.set(slugOf(name), [{ id, label }])
  for (const style of styles) GENRES_BY_SLUG.set(slugOf(style), [{ id, label }, genreNamed(style)])
}

// The longest name wins, so that "K-Pop" isn't Pop as well.
const LONGEST_FIRST = [...GENRES_BY_SLUG.keys()].sort((a, b) => b.length - a.length)
const KNOWN_NAME = new RegExp(`(?<=^|-)(?:${LONGEST_FIRST.join('|')})(?=-|$)`, 'g')

/** The genre feeds that a catalog's name for a genre leads to: two for "Pop/Rock", and its own for "Comedy". */
export function genresOf (name: string): Genre[] {
  const slug = slugOf(name)
  const known = slug.match(KNOWN_NAME)?.flatMap(match => GENRES_BY_SLUG.get(match) ?? [])
  if (known) return [...new Map(known.map(genre => [genre.id, genre])).values()]
  if (NO_GENRE.includes(slug)) return []
  return [{ id: slug, label: name.replace(/(?<=^| )\p{Ll}/gu, letter => letter.toUpperCase()) }]
}

export const isMainGenre = (id: string): id is GenreId => GENRE_IDS.some(main => main === id)

/** Those that most catalogs have many songs in. Metal is also a style of Rock, but seldom among its hits. */
export const isBroadGenre = (id: string): boolean =>
  isMainGenre(id) || [...OTHER_GENRES, 'Metal'].some(label => slugOf(label) === id)
