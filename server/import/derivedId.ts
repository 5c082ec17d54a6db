import { hash } from 'node:crypto'

/** An id for a song that came without one. Phones store these, so the way they are made must never change. */
export const deriveId = (...parts: Array<string | undefined>): string =>
  hash('sha256', JSON.stringify(parts).normalize('NFC').toLowerCase()).slice(0, 24)
