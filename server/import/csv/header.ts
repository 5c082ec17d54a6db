import { parse } from 'csv-parse/sync'
import { tidy } from '../text'
import { type Column, columnOf } from './columns'
import { LINE_BREAK, textOf } from './records'

const DELIMITERS = [',', ';', '\t', '|']
const MOST_LINES = 50

export interface Header {
  delimiter: string
  line: number
  headings: string[]
  /** By place in the row. An unknown heading has none. */
  columns: Array<Column | undefined>
  /** The most cells that a row may have. */
  width: number
}

async function firstLines (path: string): Promise<string[]> {
  const chunks = textOf(path)
  const { value = '' } = await chunks.next()
  await chunks.return(undefined)
  return value.split(LINE_BREAK, MOST_LINES)
}

const cellsOf = (line: string, delimiter: string): string[] =>
  parse(line, { delimiter, ltrim: true, relax_quotes: true, skip_records_with_error: true })[0]?.map(tidy) ?? []

function headerOf (lines: string[], delimiter: string): Header | undefined {
  const rows = lines.map(line => cellsOf(line, delimiter))
  const index = rows.map(cells => cells.map(columnOf)).findIndex(columns => columns.includes('title') && columns.includes('artist'))
  const headings = rows[index]
  if (!headings) return undefined
  // Some programs end every row with a separator. Where only some rows are wider than the header, their cells have slipped.
  const widths = rows.slice(index + 1).filter(cells => cells.some(Boolean)).map(cells => cells.length)
  const width = Math.max(headings.length, widths.length > 1 ? Math.min(...widths) : 0)
  return { delimiter, line: index + 1, headings, columns: headings.map(columnOf), width }
}

/** The first line that names both required columns, whichever way it is divided. Whatever stands above it is a title. */
export async function findHeader (path: string): Promise<Header> {
  const lines = await firstLines(path)
  const header = DELIMITERS.map(delimiter => headerOf(lines, delimiter)).find(Boolean)
  if (!header) throw new Error(`No header with the columns title and artist is in the first ${MOST_LINES} lines. The file must be CSV in UTF-8.`)

  const repeated = header.columns.find((column, place) => column && header.columns.indexOf(column) < place)
  if (repeated) throw new Error(`line ${header.line}: the column ${repeated} is there twice`)
  return header
}
