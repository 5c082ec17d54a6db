import { songSchema } from '@/types/song'

const MOST_LISTED = 10

const BLANKS = /[\s\p{Cc}\u200b]+/gu
const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/
const LIST_SEPARATOR = /[;|]/

/** A list as JSON or Python prints it, such as ['filmi', "children's music"]. */
const PRINTED_LIST = /^\[ ?(?:['"].*['"] ?)?\]$/
const QUOTED_ITEM = /'(?:[^'\\]|\\.)*'|"(?:[^"\\]|\\.)*"/g

/** One line with single spaces, free of the control characters and invisible padding that pasted text carries. */
export const cleanText = (text: string): string => PLAIN_WORDS.test(text) ? text : text.replace(BLANKS, ' ').trim()

/** Whether the text is a list for certain. Commas alone leave that open, as in "Earth, Wind & Fire". */
export const isList = (text: string): boolean => LIST_SEPARATOR.test(text) || PRINTED_LIST.test(text)

/** Commas divide a list only where semicolons and bars don't, so that "Tyler, The Creator; SZA" is two names. */
export function splitList (text: string): string[] {
  const items = PRINTED_LIST.test(text)
    ? Array.from(text.matchAll(QUOTED_ITEM), ([item]) => item.slice(1, -1).replace(/\\(.)/g, '$1'))
    : text.split(LIST_SEPARATOR.test(text) ? LIST_SEPARATOR : ',')
  return [...new Set(items.map(item => item.trim()).filter(Boolean))]
}

/** The inverse of `splitList`. */
export function joinList (items: string[]): string {
  const text = items.join('; ')
  const json = JSON.stringify(items)
  return JSON.stringify(splitList(text)) === json ? text : json
}

/** It is often printed with hyphens, as in US-UG1-24-00910. */
export const readIsrc = (text: string): string | undefined =>
  songSchema.shape.isrc.parse(text.toUpperCase().replace(/[- ]/g, ''))

/** Names the first few items for the operator, and counts the rest. */
export function listSome (items: Array<string | number>): string {
  const rest = items.length > MOST_LISTED ? ` and ${(items.length - MOST_LISTED).toLocaleString('en')} more` : ''
  return items.slice(0, MOST_LISTED).join(', ') + rest
}
