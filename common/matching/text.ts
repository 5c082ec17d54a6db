const PRINTABLE_ASCII = /^[ -~]*$/

// Only the accents of Latin, Greek and Cyrillic, and invisible joiners: the marks of other scripts are letters.
const ACCENTS = /[\u0300-\u036f]|[\u200b-\u200f]/g

/** Letters that carry their accent inside, so that Unicode can't take it off. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ς: 'σ' }
const FUSED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

const APOSTROPHES = /['’‘`´]/g
const NOT_LETTERS = /[^\p{L}\p{M}\p{N}]+/gu

/** Sets aside case, accents and the Unicode form. */
function foldText (text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase()
  return text.normalize('NFKD').toLowerCase()
    .replace(ACCENTS, '')
    .replace(FUSED_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
}

/** Folds the text and sets aside punctuation too, unless it has nothing else, like the band "!!!". */
export function foldWords (text: string): string[] {
  const folded = foldText(text.replace(APOSTROPHES, ''))
  const words = folded.split(NOT_LETTERS).filter(Boolean)
  return words.length > 0 ? words : folded.split(/\s+/).filter(Boolean)
}

/** The length in code points, so that an emoji counts once. */
export const countCharacters = (text: string): number => Array.from(text).length
