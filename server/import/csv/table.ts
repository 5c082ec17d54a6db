import { tidy } from '../text'
import { type Column, columnOf } from './columns'
import type { Header } from './header'
import { readRecords } from './records'

export interface TableRow {
  line: number
  /** The cells that aren't empty. */
  cells: Partial<Record<Column, string>>
  /** The row has more cells than the header, so they may have slipped. */
  overflows: boolean
}

/** A file's name may well hold two spaces in a row. */
const clean = (cell: string, column: Column): string => column === 'preview' || column === 'artwork' ? cell.trim() : tidy(cell)

/** Files that were joined end to end repeat their header. */
const repeatsHeader = ({ title = '', artist = '' }: TableRow['cells']): boolean => columnOf(title) === 'title' && columnOf(artist) === 'artist'

/** Streams the rows below the header, without the empty ones. */
export async function * readTable (path: string, header: Header): AsyncGenerator<TableRow> {
  for await (const record of readRecords(path, header.delimiter)) {
    if (record.line <= header.line || !record.cells.some(tidy)) continue
    const cells: TableRow['cells'] = {}
    header.columns.forEach((column, place) => {
      const cell = column && clean(record.cells[place] ?? '', column)
      if (cell) cells[column] = cell
    })
    const overflows = record.cells.length > header.width || record.cells.slice(header.columns.length).some(tidy)
    if (!repeatsHeader(cells)) yield { line: record.line, cells, overflows }
  }
}
