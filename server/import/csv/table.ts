import { tidy } from '../text'
import type { Column } from './columns'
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

/** Streams the rows below the header, without the empty ones and the repeated header of files that were joined. */
export async function * readTable (path: string, header: Header): AsyncGenerator<TableRow> {
  const isHeader = (cells: string[]): boolean => header.headings.every((heading, place) => tidy(cells[place] ?? '') === heading)

  for await (const record of readRecords(path, header.delimiter)) {
    if (record.line <= header.line || !record.cells.some(tidy) || isHeader(record.cells)) continue
    const cells: TableRow['cells'] = {}
    header.columns.forEach((column, place) => {
      const cell = column && clean(record.cells[place] ?? '', column)
      if (cell) cells[column] = cell
    })
    const overflows = record.cells.length > header.width || record.cells.slice(header.columns.length).some(tidy)
    yield { line: record.line, cells, overflows }
  }
}
