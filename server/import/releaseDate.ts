import { isExists } from 'date-fns/isExists'
import { parse } from 'date-fns/parse'

export const DATE_ORDERS = ['dmy', 'mdy'] as const

/** Whether 01/02/2024 has the day or the month first. */
export type DateOrder = typeof DATE_ORDERS[number]

/** An ISO date that is as precise as the text, such as 2024-03, or why the text names none. */
type Reading = { date: string, fault?: undefined } | { date?: undefined, fault: string }

const TIME_OF_DAY = /(T|,? )\d{1,2}:\d\d(:\d\d([.,]\d+)?)?( ?[ap]m)?( ?(Z|UTC|GMT|[+-]\d\d(:?\d\d)?))?$/i
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d{1,2})(?:[-/.] ?(\d{1,2})\.?)?)?$/
const UNKNOWN_PARTS = /^(\d{4}(?:-\d\d)??)(?:-00){1,2}$/
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/
const MONTH_AND_YEAR = /^(\d{1,2})[-/.](\d{4})$/
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4})$/
const SHORT_YEAR = /^(?:\w{1,9}[-/., ]+){1,2}\d\d$/
const IN_WORDS = ['d MMMM yyyy', 'MMMM d yyyy', 'MMMM yyyy', 'yyyy MMMM d', 'EEEE d MMMM yyyy', 'EEEE MMMM d yyyy']

export const AMBIGUOUS_DATE = 'could have the day or the month first; pass --dates dmy or --dates mdy'
const HOW_TO_WRITE = 'write it as 2024-03-31, 2024-03 or 2024'
const NO_DATE: Reading = { fault: `is not a date; ${HOW_TO_WRITE}` }

const numbersIn = (text: string, pattern: RegExp): number[] | undefined =>
  pattern.exec(text)?.slice(1).filter(Boolean).map(Number)
const twoDigits = (value: number): string => String(value).padStart(2, '0')

function dateOf (...parts: number[]): Reading {
  const [year = 0, month = 1, day = 1] = parts
  return year >= 1000 && isExists(year, month - 1, day) ? { date: parts.map(twoDigits).join('-') } : NO_DATE
}

function readMonthName (text: string): Reading {
  const words = text.replace(/(?<=\d)(?:st|nd|rd|th)\b|(?<=\bsep)t\b/gi, '').replace(/[-/., ]+/g, ' ')
  for (const format of IN_WORDS) {
    const date = parse(words, format, new Date(2000, 0))
    const day = format.includes('d') ? [date.getDate()] : []
    if (date.getFullYear() >= 1000) return dateOf(date.getFullYear(), date.getMonth() + 1, ...day)
  }
  return NO_DATE
}

/** The year of a date in numbers that ends with it, such as 01/02/2024. */
export const trailingYear = (text: string): string | undefined => YEAR_LAST.exec(text.replace(TIME_OF_DAY, ''))?.[3]

/** The order that a date such as 31/03/2024 gives away. */
export function dateOrderOf (text: string): DateOrder | undefined {
  if (!trailingYear(text)) return undefined
  const orders = DATE_ORDERS.filter(order => readReleaseDate(text, order).date)
  return orders.length === 1 ? orders[0] : undefined
}

/** Never guesses: without an order, a date that reads two ways is a fault. */
export function readReleaseDate (cell: string, order?: DateOrder): Reading {
  // A program that takes a year for a number may write 2024.0, and some write 00 for an unknown month or day.
  const text = cell.replace(TIME_OF_DAY, '').replace(/^(\d{4})\.0+$/, '$1').replace(UNKNOWN_PARTS, '$1')
  const parts = numbersIn(text, YEAR_FIRST) ?? numbersIn(text, COMPACT) ?? numbersIn(text, MONTH_AND_YEAR)?.reverse()
  if (parts) return dateOf(...parts)

  const [first = 0, second = 0, year] = numbersIn(text, YEAR_LAST) ?? []
  if (year) {
    const readings = { dmy: dateOf(year, second, first), mdy: dateOf(year, first, second) }
    if (order) return readings[order]
    if (!readings.dmy.date || first === second) return readings.mdy
    return readings.mdy.date ? { fault: AMBIGUOUS_DATE } : readings.dmy
  }

  if (/^\d{5}(?:\.\d+)?$/.test(text)) return { fault: `looks like a spreadsheet's day count; ${HOW_TO_WRITE}` }
  if (SHORT_YEAR.test(text) && !/\d{4}/.test(text)) return { fault: `has no four-digit year; ${HOW_TO_WRITE}` }
  return readMonthName(text)
}
