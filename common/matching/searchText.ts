import { foldWords, isAscii, replacerOf, spellAmpersands } from './text'

// Names and typed words both go through `searchWords`, which spells them key by key, as they are typed.

/** "L'amour" is also found as "amour". An English ending, as in "don't", is no word of its own. */
const ELISION = /['’](?!(?:s|t|d|m|re|ve|ll)\b)(?=[a-zà-ÿ])/gi
/** As in "A$AP" and "P!nk". */
const DOLLAR_AS_S = /\$(?=[a-z$])|(?<=[a-z$])\$/gi
const BANG_AS_I = /(?<=[a-z])!(?=[a-z])/gi
const MAY_HAVE_SIGNS = /['’$!&+]/

/** In these scripts a word can start anywhere, since spaces don't mark it. */
const UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]\p{M}*/gu

/** The nuktas of Indian scripts, and Arabic's hamza, madda and stretching stroke. */
const OFTEN_UNTYPED = /[\u093c\u09bc\u0a3c\u0653-\u0655]|\u0640/g

const pairs = (from: string, to: readonly string[]): Record<string, string> =>
  Object.fromEntries(Array.from(from, (character, index) => [character, to[index] ?? character]))

const characters = (first: number, count: number): string =>
  String.fromCharCode(...Array.from({ length: count }, (_, index) => first + index))

const jamo = (letters: string): string[] => letters.normalize('NFKD').split(' ')

const KATAKANA = characters(0x30a1, 86)
const HIRAGANA = characters(0x3041, 86)
const HANGUL_FINALS = characters(0x11a8, 27)

const toKeystrokes = replacerOf({
  ...pairs(KATAKANA, [...HIRAGANA]),
  // A Korean keyboard shows 살 on the way to 사랑, and 고 on the way to 과.
  ...pairs(HANGUL_FINALS, jamo('ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ')),
  ...pairs('ㅘㅙㅚㅝㅞㅟㅢ'.normalize('NFKD'), jamo('ㅗㅏ ㅗㅐ ㅗㅣ ㅜㅓ ㅜㅔ ㅜㅣ ㅡㅣ')),
  // Hebrew's final letters, and the Arabic and Persian letters that are typed for one another.
  ...pairs('ךםןףץ', [...'כמנפצ']),
  ...pairs('ٱىیةک', [...'اييهك']),
  // Hindi writes one nasal sound in three ways.
  ...pairs('\u0901\u0902', ['न्', 'न्']),
})

const spellSigns = (text: string): string =>
  spellAmpersands(text).replace(ELISION, ' ').replace(DOLLAR_AS_S, 's').replace(BANG_AS_I, 'i')

/** The places in a name where a typed word may start, each with its letters up to the next. */
export function searchWords (text: string): string[] {
  const words = foldWords(MAY_HAVE_SIGNS.test(text) ? spellSigns(text) : text)
  if (isAscii(text)) return words
  const letters = words.join(' ').replace(UNSPACED, ' $& ').normalize('NFD').replace(OFTEN_UNTYPED, '')
  return toKeystrokes(letters).split(' ').filter(Boolean)
}
