import { type DateOrder, dateOrderOf, readReleaseDate } from '../releaseDate'
import type { TableRow } from './table'

/** The order that the file's dates give away, unless they disagree. */
async function findDateOrder (rows: AsyncIterable<TableRow>): Promise<DateOrder | undefined> {
  let found: DateOrder | undefined
  for await (const { cells } of rows) {
    const order = dateOrderOf(cells.release_date ?? '')
    if (order && found && order !== found) return undefined
    found ??= order
  }
  return found
}

/** Reads one file's dates. The first that doesn't speak for itself costs one more pass over the rows. */
export function createDateCellReader (readRows: () => AsyncIterable<TableRow>, statedOrder?: DateOrder): (cell: string) => Promise<string> {
  let fileOrder: Promise<DateOrder | undefined> | undefined

  return async cell => {
    let reading = readReleaseDate(cell, statedOrder)
    if (reading.fault && !statedOrder) {
      fileOrder ??= findDateOrder(readRows())
      reading = readReleaseDate(cell, await fileOrder)
    }
    if (reading.date === undefined) throw new Error(reading.fault)
    return reading.date
  }
}
