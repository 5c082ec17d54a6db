import { SONG_LIMITS } from '@/types/song'
import { searchWords } from '../../common/matching/searchText'

// A song is indexed under the first few letters from each place where a typed word may start, so a half-typed word is
// one look-up and not a scan. The index holds hashes, which are smaller and quicker than text, and a search checks the
// text of what it finds. These columns are stored: a change to how they are made needs a migration.

/** Each further length would make a search more exact, and an import slower. */
const KEY_LENGTHS = [1, 2, 3, 5]
const LONGEST_KEY = Math.max(...KEY_LENGTHS)

/** FNV-1a, since each key continues the one before. They are signed, as PostgreSQL's integers are. */
function addKeys (keys: number[], letters: string, start: number): void {
  const count = Math.min(LONGEST_KEY, letters.length - start)
  let hash = 0x811c9dc5
  for (let length = 1; length <= count; length++) {
    hash = Math.imul(hash ^ letters.charCodeAt(start + length - 1), 0x01000193)
    if (KEY_LENGTHS.includes(length)) keys.push(hash)
  }
}

/** The most exact key of the songs where a word starts with these letters. */
export function searchKeyOf (letters: string): number {
  const keys: number[] = []
  addKeys(keys, letters, 0)
  return keys.at(-1) ?? 0
}

function keysOf (words: string[]): number[] {
  const keys: number[] = []
  const letters = words.join('')
  let start = 0
  for (const word of words) {
    addKeys(keys, letters, start)
    start += word.length
  }
  return keys
}

/** Folding can make a text many times longer, and an index entry has a size limit. */
function storedText (words: string[]): string {
  const text = words.join(' ')
  return text.length > SONG_LIMITS.text ? Array.from(text).slice(0, SONG_LIMITS.text).join('') : text
}

export function searchColumns ({ title, artist }: { title: string, artist: string }) {
  const titleWords = searchWords(title)
  const artistWords = searchWords(artist)
  return {
    search_title: storedText(titleWords),
    search_artist: storedText(artistWords),
    search_keys: keysOf(titleWords).concat(keysOf(artistWords)),
  }
}
