const MB = 1024 * 1024

export const CACHE_BYTES = 200 * MB
/** The part of it that songs may take which are neither coming up nor liked. */
export const SPARE_BYTES = 30 * MB
export const MAX_FILE_BYTES = { preview: 8 * MB, cover: 2 * MB, full: 40 * MB } as const

export const SONGS_AHEAD = 2
/** For a listener who has settled into a feed. */
export const CARDS_AHEAD = 15
