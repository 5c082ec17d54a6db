import { crc32 } from 'node:zlib'

// A song is indexed under every beginning of every word, so a half-typed word is one look-up and not a scan.
// The index holds checksums, which are smaller and quicker than text; a search checks the text of what it finds.

const LONGEST_KEY = 10

/** In these scripts a word can start anywhere, since spaces don't mark it. */
const UNSPACED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u

/** As a signed integer, which is the kind that PostgreSQL has. */
export const searchKeyOf = (word: string): number => crc32(word.slice(0, LONGEST_KEY)) | 0

/** The key of every word that should find a song with these words. */
export function indexKeysOf (words: string[]): number[] {
  const keys = new Set<number>()
  for (const word of words) {
    const starts = UNSPACED.test(word) ? word.length : 1
    for (let start = 0; start < starts; start++) {
      for (let end = Math.min(word.length, start + LONGEST_KEY); end > start; end--) keys.add(searchKeyOf(word.slice(start, end)))
    }
  }
  return [...keys]
}
