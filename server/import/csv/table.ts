import type { Column } from './columns'
import type { Header } from './header'
import { cleanCell, type CsvRecord, readRecords, unwrapCell } from './records'

export interface TableRow {
  line: number
  /** The cells that aren't empty. */
  cells: Map<Column, string>
  /** Why the cells don't line up with the headings. */
  fault: string | undefined
}

/** A file's name may well hold two spaces in a row. */
const FILE_COLUMNS = new Set<Column>(['preview', 'artwork'])

/** How programs write that they have no value. In other columns, such a word can be a name or a region. */
const NO_VALUE = /^(#?n\/?a|null|none|nan|undefined|-)$/i
const NULLABLE_COLUMNS = new Set<Column>([
  ...FILE_COLUMNS, 'thumbnail', 'link', 'genre', 'release_date', 'isrc', 'popularity', 'preview_start', 'chart_rank',
])

function faultOf (cells: string[], { headings, width }: Header): string | undefined {
  if (cells.length === headings.length) return undefined
  if (cells.length > width || cells.slice(headings.length).some(cleanCell)) {
    return 'there are more cells than headings; put quotation marks around a cell that holds the separator'
  }
  const unreached = headings.slice(cells.length).find(Boolean)
  return unreached && `the row ends before the column ${unreached}; it is cut off, or a separator is missing`
}

function toRow (record: CsvRecord, header: Header): TableRow {
  const cells = new Map<Column, string>()
  header.columns.forEach((column, place) => {
    const raw = record.cells[place]
    if (!column || !raw) return
    const cell = FILE_COLUMNS.has(column) ? unwrapCell(raw).trim() : cleanCell(raw)
    const isEmpty = cell === '' || (NULLABLE_COLUMNS.has(column) && NO_VALUE.test(cell))
    if (!isEmpty) cells.set(column, cell)
  })
  return { line: record.line, cells, fault: faultOf(record.cells, header) }
}

/** Streams the rows below the header in batches, without empty ones and the repeated header of joined files. */
export async function * readTable (path: string, header: Header): AsyncGenerator<TableRow[]> {
  const isHeader = (cells: string[]) => header.headings.every((heading, at) => cleanCell(cells[at] ?? '') === heading)
  const isSong = ({ line, cells }: CsvRecord) => line > header.line && cells.some(cleanCell) && !isHeader(cells)

  for await (const records of readRecords(path, header.delimiter)) {
    yield records.filter(isSong).map(record => toRow(record, header))
  }
}
