import { isExists, isValid, parse } from 'date-fns'

export const DATE_ORDERS = ['dmy', 'mdy'] as const

/** Whether 01/02/2024 has the day or the month first. */
export type DateOrder = typeof DATE_ORDERS[number]

/** The day as YYYY-MM-DD, or why the text names none. */
type Reading = { date: string, fault?: undefined } | { date?: undefined, fault: string }

const TIME_OF_DAY = /(?:T|,? )\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]m)?(?: ?(?:Z|UTC|GMT|[+-]\d\d(?::?\d\d)?))?$/i
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d{1,2})(?:[-/.] ?(\d{1,2})\.?)?)?$/
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/
const MONTH_AND_YEAR = /^(\d{1,2})[-/.](\d{4})$/
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4})$/
const SHORT_YEAR = /^(?:\w{1,9}[-/., ]+){1,2}\d\d$/
const WITH_MONTH_NAME = ['d MMMM yyyy', 'MMMM d yyyy', 'MMMM yyyy', 'yyyy MMMM d', 'EEEE d MMMM yyyy', 'EEEE MMMM d yyyy']

const HOW_TO_WRITE = 'write it as 2024-03-31, 2024-03 or 2024'
const NO_DATE: Reading = { fault: `is not a date; ${HOW_TO_WRITE}` }

const numbersIn = (text: string, pattern: RegExp): number[] | undefined => pattern.exec(text)?.slice(1).filter(Boolean).map(Number)
const twoDigits = (value: number): string => String(value).padStart(2, '0')

/** A year, or a year and month, stands for its first day. */
function dayOf (year = 0, month = 1, day = 1): Reading {
  return year >= 1000 && isExists(year, month - 1, day) ? { date: `${year}-${twoDigits(month)}-${twoDigits(day)}` } : NO_DATE
}

function readMonthName (text: string): Reading {
  const words = text.replace(/(?<=\d)(?:st|nd|rd|th)\b|(?<=\bsep)t\b/gi, '').replace(/[-/., ]+/g, ' ')
  const date = WITH_MONTH_NAME.map(format => parse(words, format, new Date(2000, 0))).find(read => isValid(read) && read.getFullYear() >= 1000)
  return date ? dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate()) : NO_DATE
}

/** The order that a date such as 31/03/2024 gives away. */
export function dateOrderOf (text: string): DateOrder | undefined {
  if (!YEAR_LAST.test(text.replace(TIME_OF_DAY, ''))) return undefined
  const orders = DATE_ORDERS.filter(order => readReleaseDate(text, order).date)
  return orders.length === 1 ? orders[0] : undefined
}

/** Never guesses: without an order, a date that reads two ways is a fault. */
export function readReleaseDate (cell: string, order?: DateOrder): Reading {
  const text = cell.replace(TIME_OF_DAY, '')
  const fromYear = numbersIn(text, YEAR_FIRST) ?? numbersIn(text, COMPACT) ?? numbersIn(text, MONTH_AND_YEAR)?.reverse()
  if (fromYear) return dayOf(...fromYear)

  const [first, second, year] = numbersIn(text, YEAR_LAST) ?? []
  if (year) {
    const readings = { dmy: dayOf(year, second, first), mdy: dayOf(year, first, second) }
    if (order) return readings[order]
    if (!readings.dmy.date || first === second) return readings.mdy
    return readings.mdy.date ? { fault: 'could have the day or the month first; pass --dates dmy or --dates mdy' } : readings.dmy
  }

  if (/^\d{5}(?:\.\d+)?$/.test(text)) return { fault: `looks like a spreadsheet's day count, whose start varies; ${HOW_TO_WRITE}` }
  if (SHORT_YEAR.test(text) && !/\d{4}/.test(text)) return { fault: `has no four-digit year; ${HOW_TO_WRITE}` }
  return readMonthName(text)
}
