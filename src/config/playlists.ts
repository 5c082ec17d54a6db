/** In characters, once trimmed. */
export const MAX_PLAYLIST_NAME_LENGTH = 100

/** How long a write with no answer may still be on its way. */
export const LATE_WRITE_MS = 60_000
