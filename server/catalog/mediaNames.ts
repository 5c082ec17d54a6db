/** An imported file is named by a SHA-256 hash, so what an address holds never changes. */
export const MEDIA_NAME = /^[0-9a-f]{64}\.(?:mp3|m4a|wav|jpg|png|webp|gif|bmp)$/
