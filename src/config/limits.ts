export const REQUEST_TIMEOUT_MS = 15_000
/** However the connection flaps, it is checked no more often than this. */
export const CONNECTION_CHECK_GAP_MS = 3000

export const CARDS_ON_SCREEN = 3
export const TOP_UP_BELOW = 5
export const EMPTY_FETCHES_TO_EXHAUST = 3
export const UNDO_WINDOW_MS = 5000

export const UNAVAILABLE_PAUSE_MS = 2000
export const MISSES_TO_STOP = 5
export const RESTART_AFTER_MS = 3000
export const HISTORY_LENGTH = 200
export const MAX_QUEUE_LENGTH = 100_000

export const SWIPES_PER_AD = 25
export const AD_GAP_MS = 5 * 60_000
