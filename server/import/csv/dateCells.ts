import { AMBIGUOUS_DATE, type DateOrder, dateOrderOf, readReleaseDate, trailingYear } from '../releaseDate'
import { cached, fail } from './cells'
import { type Header, isServiceExport } from './header'
import { readTable, type TableRow } from './table'

const dateIn = ({ cells }: TableRow): string => cells.get('release_date') ?? ''

/** The orders that the file's dates give away. */
async function findOrders (table: AsyncIterable<TableRow[]>): Promise<DateOrder[]> {
  const orders = new Set<DateOrder | undefined>()
  for await (const rows of table) {
    for (const row of rows) orders.add(dateOrderOf(dateIn(row)))
  }
  return [...orders].filter(order => order !== undefined)
}

/** Reads one file's dates. Where a service's file leaves the order of day and month open, the year is still certain. */
export function createDateReader (path: string, header: Header, statedOrder: DateOrder | undefined) {
  const acceptsYearAlone = isServiceExport(header)
  let orders = statedOrder && [statedOrder]
  let ambiguous: string | undefined

  return {
    /** The first date that depends on the order costs one more pass over the file. */
    async prepareFor (rows: TableRow[]): Promise<void> {
      if (!orders && rows.some(row => trailingYear(dateIn(row)))) orders = await findOrders(readTable(path, header))
    },
    read: cached(cell => {
      const { date, fault } = readReleaseDate(cell, orders?.length === 1 ? orders[0] : undefined)
      const year = fault === AMBIGUOUS_DATE && acceptsYearAlone ? trailingYear(cell) : undefined
      if (year) ambiguous ??= cell
      return date ?? year ?? fail(fault)
    }),
    notes: (): string[] => ambiguous ? [`Kept only the year of dates like ${ambiguous}, which ${AMBIGUOUS_DATE}`] : [],
  }
}
