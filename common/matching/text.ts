const PRINTABLE_ASCII = /^[ -~]*$/

/** Most names are plain ASCII. They skip the Unicode classes, which are slow on Hermes. */
export const isAscii = (text: string): boolean => PRINTABLE_ASCII.test(text)

/** Makes a function that replaces each character that the table has. */
export function replacerOf (table: Record<string, string>): (text: string) => string {
  const pattern = new RegExp(`[${Object.keys(table).join('')}]`, 'g')
  return text => text.replace(pattern, character => table[character] ?? character)
}

// The accents of Latin, Greek and Cyrillic, the optional vowels of Hebrew and Arabic, and invisible characters.
// Other scripts need their marks.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u0652\u0670\ufe0f]|[\u00ad\u200b-\u200f]/g

/** These letters carry their accent inside, so Unicode can't take it off. */
const toPlainLetters = replacerOf({
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ς: 'σ',
})

const APOSTROPHES = /['’‘`´ʼ]/g
const SHARP = /\b([a-g])#/g
const AMPERSAND = /&|\s\+\s/g
const ASCII_WORDS = /[a-z0-9]+/g
const WORDS = /[\p{L}\p{M}\p{N}♭♯]+|(?![©®])[\p{Extended_Pictographic}\p{Regional_Indicator}]/gu

/** Sets aside case, accents and the Unicode form. */
function foldText (text: string): string {
  if (isAscii(text)) return text.toLowerCase()
  return toPlainLetters(text.normalize('NFKD').toLowerCase().replace(ACCENTS, '')).normalize('NFC')
}

/** The folded words and emoji of a text, without its punctuation. */
export function plainWords (text: string): string[] {
  const folded = foldText(text.replace(APOSTROPHES, '')).replace(SHARP, '$1♯')
  return folded.match(isAscii(folded) ? ASCII_WORDS : WORDS) ?? []
}

/** The plain words of a text, or its punctuation if it has nothing else, like the band "!!!". */
export function foldWords (text: string): string[] {
  const words = plainWords(text)
  return words.length > 0 ? words : foldText(text).match(/\S+/g) ?? []
}

export const spellAmpersands = (text: string): string => text.replace(AMPERSAND, ' and ')

/** Equal for two ways of writing one name. */
export const textKey = (text: string): string => foldWords(spellAmpersands(text)).join('')

export const genreKey = (genre: string): string => `g:${textKey(genre)}`

/** The length in code points, so that an emoji counts once. */
export const countCharacters = (text: string): number => Array.from(text).length
