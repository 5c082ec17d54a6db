import { tidy } from '../text'
import type { Column } from './columns'
import type { Header } from './header'
import { readRecords } from './records'

export interface TableRow {
  line: number
  /** The cells that aren't empty. */
  cells: Partial<Record<Column, string>>
  /** Why the cells don't line up with the headings. */
  misfit: string | undefined
}

/** A file's name may well hold two spaces in a row. */
const clean = (cell: string, column: Column): string => column === 'preview' || column === 'artwork' ? cell.trim() : tidy(cell)

function misfitOf (cells: string[], { headings, width }: Header): string | undefined {
  if (cells.length > width || cells.slice(headings.length).some(tidy)) {
    return 'there are more cells than headings; put quotation marks around a cell that holds the separator'
  }
  const unreached = headings.slice(cells.length).find(Boolean)
  return unreached && `the row ends before the column ${unreached}; it is cut off, or a separator is missing`
}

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
    yield { line: record.line, cells, misfit: misfitOf(record.cells, header) }
  }
}
