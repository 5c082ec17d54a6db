import { GENRE_IDS, type GenreId } from '@/config/genres'
import { foldWords } from '../../common/matching/text'

/** Words and phrases that put a genre's name under one of the app's genres, as `foldWords` leaves them. */
const CUES: Record<GenreId, string[]> = {
  pop: ['pop', 'synthpop', 'electropop', 'hyperpop', 'britpop', 'adult contemporary'],
  'hip-hop': ['hip hop', 'hiphop', 'rap', 'trap', 'drill', 'grime', 'dirty south'],
  electronic: ['electronic', 'electronica', 'electro', 'dance', 'edm', 'house', 'techno', 'trance', 'dubstep', 'drum bass', 'drum and bass', 'trip hop'],
  indie: ['indie', 'alternative', 'alternativo', 'shoegaze'],
  rock: ['rock', 'metal', 'punk', 'grunge', 'new wave', 'psychedelic'],
  rnb: ['rnb', 'r b', 'r and b', 'rhythm and blues', 'rhythm blues', 'soul', 'motown', 'funk'],
  'k-pop': ['k pop', 'kpop', 'korean', 'korean pop', '케이팝'],
  bollywood: ['bollywood', 'filmi', 'hindi film'],
  punjabi: ['punjabi', 'punjabi pop', 'bhangra'],
  'hindi-pop': ['hindi pop', 'indian pop', 'desi pop', 'indipop', 'indi pop', 'i pop', 'hindi indie'],
  'regional-indian': [
    'regional indian', 'tamil', 'telugu', 'malayalam', 'kannada', 'marathi', 'bengali', 'gujarati', 'bhojpuri', 'haryanvi', 'rajasthani',
    'odia', 'assamese', 'tollywood', 'kollywood', 'mollywood', 'carnatic',
  ],
  latin: ['latin', 'latino', 'latina', 'reggaeton', 'salsa', 'bachata', 'cumbia', 'musica tropical', 'musica mexicana', 'brazilian', 'samba'],
  country: ['country', 'americana', 'bluegrass'],
  jazz: ['jazz', 'bebop', 'swing', 'big band', 'bossa nova'],
}

const GENRE_OF_CUE = new Map(GENRE_IDS.flatMap(id => CUES[id].map(cue => [cue, id] as const)))

// The longest cue wins, so that "K-Pop" isn't Pop as well.
const ANY_CUE = new RegExp(`(?<=^| )(?:${[...GENRE_OF_CUE.keys()].sort((a, b) => b.length - a.length).join('|')})(?= |$)`, 'g')

/** The app's genres that a catalog's name for a genre belongs to: two for "Pop/Rock", none for "Comedy". */
export function genreIdsOf (name: string): GenreId[] {
  const cues = foldWords(name).join(' ').match(ANY_CUE) ?? []
  return [...new Set(cues.flatMap(cue => GENRE_OF_CUE.get(cue) ?? []))]
}
