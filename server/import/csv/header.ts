import { parse } from 'csv-parse/sync'
import { type Column, columnsOf, headingKey } from './columns'
import { cleanCell, LINE_BREAK, NOT_UTF8, textOf } from './records'

const DELIMITERS = [',', ';', '\t', '|']
const REQUIRED: Column[] = ['title', 'artist']
const MOST_LINES = 50

export interface Header {
  delimiter: string
  line: number
  headings: string[]
  /** By place in the row. A heading that isn't read has none. */
  columns: Array<Column | undefined>
  /** The most cells that a row may have. */
  width: number
}

/** Whether the column goes by the catalog's own name for it, and not by a service's. */
export const hasOwnHeading = ({ headings, columns }: Header, column: Column): boolean =>
  headingKey(headings[columns.indexOf(column)] ?? '') === headingKey(column)

/** A service's file is taken as it comes, where the operator's own can be put right. */
export const isServiceExport = (header: Header): boolean => REQUIRED.some(column => !hasOwnHeading(header, column))

async function firstLines (path: string): Promise<string[]> {
  const chunks = textOf(path)
  const { value = '' } = await chunks.next()
  await chunks.return(undefined)
  return value.split(LINE_BREAK, MOST_LINES)
}

const cellsOf = (line: string, delimiter: string): string[] =>
  parse(line, { delimiter, ltrim: true, relax_quotes: true, skip_records_with_error: true })[0]?.map(cleanCell) ?? []

function headerOf (lines: string[], delimiter: string, wanted: Column[]): Header | undefined {
  const rows = lines.map(line => cellsOf(line, delimiter))
  const index = rows.map(columnsOf).findIndex(columns => wanted.every(column => columns.includes(column)))
  const headings = rows[index]
  if (!headings) return undefined
  // Some programs end every row with a separator. Where only some rows are wider, their cells have slipped.
  const widths = rows.slice(index + 1).filter(cells => cells.some(Boolean)).map(cells => cells.length)
  const width = Math.max(headings.length, widths.length > 1 ? Math.min(...widths) : 0)
  return { delimiter, line: index + 1, headings, columns: columnsOf(headings), width }
}

const headerWith = (lines: string[], wanted: Column[]): Header | undefined =>
  DELIMITERS.map(delimiter => headerOf(lines, delimiter, wanted)).find(Boolean)

function whyNoHeader (lines: string[]): string {
  if (!lines.some(cleanCell)) return 'The file is empty.'
  const missing = REQUIRED.filter(column => !headerWith(lines, [column]))
  if (missing.length === 1) return `The header has no column ${missing.join()}.`
  return `No header with the columns ${REQUIRED.join(' and ')} is in the first ${MOST_LINES} lines.`
}

/** The first line that names both required columns, whichever way it is divided. What stands above it is a title. */
export async function findHeader (path: string): Promise<Header> {
  const lines = await firstLines(path)
  const header = headerWith(lines, REQUIRED)
  if (!header) throw new Error(whyNoHeader(lines))
  // Plain letters in UTF-16 pass for UTF-8 with a NUL beside each.
  if (lines[header.line - 1]?.includes('\0')) throw new Error(NOT_UTF8)

  const repeated = header.columns.find((column, place) => column && header.columns.indexOf(column) < place)
  if (repeated) throw new Error(`line ${header.line}: the column ${repeated} is there twice`)
  return header
}
