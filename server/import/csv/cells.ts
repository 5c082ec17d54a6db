// Each reader takes a cell that isn't empty. It returns the value, or throws what is wrong with the cell.
import { LRUCache } from 'lru-cache'
import { SONG_LIMITS, storefrontSchema } from '@/types/song'
import { foldWords } from '../../../common/matching/text'
import { decodeEntities } from '../../../common/tags/fields'
import { API_LIMITS, nameSchema } from '../../contract/requests'
import { MAX_DURATION_MS } from '../source'
import { cleanText, readIsrc, splitList } from '../text'

const MAX_ITEMS = 300
const MAX_RANK = 1_000_000_000
/** No song lasts longer than this in seconds, or less in milliseconds, so a length needs no unit. */
const MAX_SONG_SECONDS = 7200

/** 215000, or as a spreadsheet shows it: 215,000, 215.000, 215 000, 2,15,000 or 215000.00. */
const GROUPED = /^\+?(?:\d+|[1-9]\d{0,2}([,.'’ ])(?:\d{2,3}\1)*\d{3})(?:[.,]0{1,2})?$/
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i
const DECIMAL = /^\+?\d+(?:\.\d+)?(?:E[+-]\d+)?$/i
const CLOCK = /^\d+(?::[0-5]\d){1,2}(?:[.,]\d+)?$/

export function fail (cause: string): never {
  throw new Error(cause)
}

/** For a column whose few values come again and again. */
export function cached<Value extends object | string> (read: (cell: string) => Value): (cell: string) => Value {
  const values = new LRUCache<string, Value>({ max: 30_000, memoMethod: read })
  return cell => values.memo(cell)
}

const upTo = (characters: number, text: string): string =>
  text.length > characters ? fail(`is longer than ${characters} characters`) : text

export const decodeText = (cell: string): string =>
  (cell.includes('&') ? cleanText(decodeEntities(cell)) : cell).normalize()

export const text = (cell: string): string => upTo(SONG_LIMITS.text, decodeText(cell)) || fail('is blank')

function listOf (items: string[], readItem: (item: string) => string): string[] {
  return items.length > MAX_ITEMS ? fail(`has more than ${MAX_ITEMS} entries`) : [...new Set(items.map(readItem))]
}

export const names = (cell: string): string[] =>
  listOf(splitList(decodeText(cell)), name => upTo(SONG_LIMITS.text, name))

export const genres = cached(names)

export const tags = cached(cell => listOf(splitList(cell), name =>
  nameSchema.safeParse(foldWords(name).join('-')).data ??
  fail(`holds a tag that isn't 1 to ${API_LIMITS.name} letters and digits`)))

// A phone in the UK reports GB.
export const regions = cached(cell => listOf(cell.toUpperCase().split(/[,;|/ ]/).filter(Boolean), code =>
  storefrontSchema.safeParse(code === 'UK' ? 'GB' : code).data ??
  fail("holds something that isn't a two-letter region code, such as AU")))

/** A spreadsheet takes a numeric id for a number: it may add ".0", or round it away. */
export function id (cell: string): string {
  if (SCIENTIFIC.test(cell)) fail('was rounded by a spreadsheet; format the column as text and enter the ids again')
  if (cell.startsWith('local:')) fail("starts with local:, which the app keeps for a listener's own files")
  return upTo(SONG_LIMITS.id, cell).replace(/^(\d+)\.0+$/, '$1')
}

/** Under a heading such as "Song ID", a small number only counts rows, and another file gives it to another song. */
export const serviceId = (cell: string): string | undefined => /^\d{1,6}$/.test(id(cell)) ? undefined : id(cell)

export const isrc = (cell: string): string => readIsrc(cell) ?? fail("doesn't have 12 letters and digits")

export const hash = (cell: string): string => /^[\da-f]{64}$/.test(cell) ? cell : fail('is not as an export wrote it')

export function yesOrNo (cell: string): boolean {
  if (/^(true|yes|y|1)$/i.test(cell)) return true
  return /^(false|no|n|0)$/i.test(cell) ? false : fail('is neither true nor false')
}

export function webAddress (cell: string): string {
  const url = URL.parse(cell)
  if (!url || !/^https?:/.test(url.href)) fail('is not an http(s) URL')
  if (url.username || url.password) fail('holds a sign-in, which every listener would be sent')
  return upTo(SONG_LIMITS.url, url.href)
}

function wholeNumberIn (cell: string): number {
  if (GROUPED.test(cell)) return Number(cell.replace(/[.,]0{1,2}$|\D/g, ''))
  // 2.15000E+05 has all its digits, but 2.15E+05 may have been rounded.
  const [, unit, decimals = '', exponent] = SCIENTIFIC.exec(cell) ?? []
  return decimals.length >= Number(exponent) ? Number(`${unit}.${decimals}e${exponent}`) : NaN
}

function wholeNumber (cell: string, max: number): number {
  const value = wholeNumberIn(cell.normalize('NFKC'))
  if (Number.isInteger(value) && value >= 1 && value <= max) return value
  return fail(`is not a whole number from 1 to ${max.toLocaleString('en')}, written in full`)
}

/** Charts also write "#2" and "2.", and a tie as "=2" or "2=". */
export const rank = (cell: string): number => wholeNumber(cell.replace(/^[#=]|[.=]$/g, ''), MAX_RANK)

const plainDigits = (cell: string): string => cell.normalize('NFKC').replace(',', '.')

export function popularity (cell: string): number {
  const digits = plainDigits(cell)
  return DECIMAL.test(digits) && Number(digits) <= 100 ? Number(digits) : fail('is not a number from 0 to 100')
}

/** Takes 75, 75.5 or 1:15, and gives milliseconds. */
export function time (cell: string): number {
  const digits = plainDigits(cell).replace(/ ?s$/, '')
  const seconds = digits.split(':').reduce((total, part) => 60 * total + Number(part), 0)
  const isTime = (CLOCK.test(digits) || DECIMAL.test(digits)) && 1000 * seconds <= MAX_DURATION_MS
  return isTime ? Math.round(1000 * seconds) : fail('is not a time; write it in seconds or as 1:15')
}

export const milliseconds = (cell: string): number =>
  (CLOCK.test(cell) && time(cell)) || wholeNumber(cell.replace(/ ?ms$/, ''), MAX_DURATION_MS)

export function length (cell: string): number {
  const value = milliseconds(cell.replace(/(?<=\d) ?s$/, ''))
  return CLOCK.test(cell) || value > MAX_SONG_SECONDS ? value : 1000 * value
}
