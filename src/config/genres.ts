/** The genres that feeds ask the catalog for, by id. */
export const GENRE_IDS = [
  'pop', 'hip-hop', 'electronic', 'indie', 'rock', 'rnb', 'k-pop', 'bollywood', 'punjabi', 'hindi-pop', 'regional-indian', 'latin', 'country', 'jazz',
] as const

export type GenreId = typeof GENRE_IDS[number]
