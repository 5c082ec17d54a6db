import { searchWords } from './searchText'
import { plainWords } from './text'

// The rule: every typed word begins a word of the song, in any order. Spaces inside a match don't count on either side,
// so "acdc" finds "AC/DC" and "cold play" finds "Coldplay".

/** How many typed words can make up one word of a name, as in "a b b a". */
const MOST_JOINED = 4
/** People join names in many ways, so between other words these need no match. */
const CONJUNCTION = /^(?:and|by|f(?:ea)?t\.?|[&+x]|['’]?n['’]?)$/i
/** "dr." and "r.e.m" are whole words, and not the start of "dream" and "remix". */
const ABBREVIATION = /[^.]\.$|^(?:\w\.){2,}\w$/
const REGEXP_SYNTAX = /[$()*+.?[\\\]^{|}]/

export interface TypedWord {
  /** The word, and then the word joined to those typed before it. A word of a matching song starts one of these. */
  spellings: string[]
  /** Tests a search text. JavaScript and PostgreSQL read it alike. */
  pattern: string
}

const squash = (text: string): string => searchWords(text).join('')

const acrossSpaces = (letters: string): string =>
  Array.from(letters, letter => letter.replace(REGEXP_SYNTAX, '\\$&')).join(' ?')

export function readQuery (query: string): TypedWord[] {
  const typed = query.split(/\s+/).filter(squash)
  const needed = typed.filter((word, index) => {
    const isBetween = index > 0 && index < typed.length - 1
    return plainWords(word).length > 0 && !(isBetween && CONJUNCTION.test(word))
  })
  // Punctuation alone must be a whole name, like the band "!!!".
  const isPunctuation = needed.length === 0
  const words = isPunctuation ? typed : needed
  const letters = words.map(squash)

  return words.map((word, index) => {
    const run = letters.slice(Math.max(0, index + 1 - MOST_JOINED), index + 1)
    const spellings = run.map((_, count) => run.slice(-1 - count).join(''))
    const ending = isPunctuation || ABBREVIATION.test(word) ? String.raw`(?:\s|$)` : ''
    return { spellings, pattern: ` (?:${spellings.map(acrossSpaces).join('|')})${ending}` }
  })
}
