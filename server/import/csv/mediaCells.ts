import { existsSync } from 'node:fs'
import { realpath } from 'node:fs/promises'
import { isAbsolute, relative, resolve, sep } from 'node:path'
import { mediaNameOf } from '../../media/batch'
import type { CoverAddresses } from '../../media/cover'
import { type ImportedFile, importImageFile, importSongFiles, type PreviewOptions, type SongFile } from '../mediaFiles'
import { mapOnEveryCore, reportFileFault } from '../mediaJobs'
import type { SourceTools } from '../source'
import { readCell, type ReportCell } from './cellFaults'
import { time } from './cells'
import type { TableRow } from './table'

/** What became of the files that a CSV file names, by line. */
export interface RowFiles {
  songs: Map<number, ImportedFile>
  covers: Map<number, CoverAddresses>
}

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?! )/i

/** The cell, if it is a file's path and not a web address or one in the media folder. */
export function pathIn ({ cells }: TableRow, column: 'preview' | 'artwork'): string | undefined {
  const cell = cells.get(column)
  return !cell || HAS_SCHEME.test(cell) || mediaNameOf(cell) ? undefined : cell
}

export const namesFile = (row: TableRow): boolean => Boolean(pathIn(row, 'preview') ?? pathIn(row, 'artwork'))

/** Whatever is imported is published, so a file from someone else mustn't reach the rest of the disk. */
async function fileInside (folder: string, cell = ''): Promise<string> {
  const named = resolve(folder, cell.replaceAll('\\', '/'))
  if (!existsSync(named)) throw new Error("was not found in the CSV file's folder")
  const path = await realpath(named)
  const route = relative(await realpath(folder), path)
  if (route.split(sep)[0] === '..' || isAbsolute(route)) throw new Error("is outside the CSV file's folder")
  return path
}

/** Makes the previews and covers for all rows at once, so that every core has work and the time left is known. */
export async function importRowFiles (
  table: AsyncIterable<TableRow[]>,
  tools: SourceTools,
  { folder, report, ...options }: PreviewOptions & { folder: string, report: ReportCell },
): Promise<RowFiles> {
  const rows: TableRow[] = []
  for await (const batch of table) rows.push(...batch.filter(namesFile))

  // Rows that ask for the same preview share the work of making it.
  const files = new Map<string, SongFile & { namedBy: TableRow[] }>()
  const refuseIn = (namedBy: TableRow[]) => (cause: string) => namedBy.forEach(row => report(row, 'preview', cause))
  for (const row of rows.filter(row => pathIn(row, 'preview'))) {
    const namedBy = [row]
    const refuse = refuseIn(namedBy)
    const path = await fileInside(folder, pathIn(row, 'preview')).catch(reportFileFault(refuse))
    const previewStartMs = readCell(row, 'preview_start', time, report)
    if (!path) continue
    const key = `${previewStartMs} ${path}`
    const known = files.get(key)
    if (known) known.namedBy.push(row)
    else files.set(key, { name: `line ${row.line}`, path, refuse, previewStartMs, namedBy })
  }
  const songs = await importSongFiles([...files.values()], tools, options)

  const covers = await mapOnEveryCore(rows.filter(row => pathIn(row, 'artwork')), 'Scaling covers', tools, row =>
    fileInside(folder, pathIn(row, 'artwork'))
      .then(path => importImageFile(path, tools.media))
      .catch(reportFileFault(cause => report(row, 'artwork', cause))))

  return {
    songs: new Map([...songs].flatMap(([{ namedBy }, song]) => namedBy.map(({ line }) => [line, song] as const))),
    covers: new Map(Array.from(covers, ([{ line }, cover]) => [line, cover])),
  }
}
