import { foldWords } from '../../common/matching/text'

/**
 * Sets case and accents aside, and puts "Part 2" before "Part 10".
 * On Hermes, `Intl.Collator` makes a native call for each pair.
 */
export const sortKey = (text: string): string =>
  foldWords(text).join(' ').replace(/\d+/g, digits => digits.padStart(16, '0'))

export function compareText (a: string, b: string): number {
  if (a === b) return 0
  return a < b ? -1 : 1
}
