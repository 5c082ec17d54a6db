import { statSync } from 'node:fs'
import { explain } from '../errors'
import { importCatalog, type ImportCounts, type ImportOptions } from '../import'
import { type CsvOptions, csvSource } from '../import/csv/csvSource'
import { folderSource } from '../import/folderSource'
import type { Source } from '../import/source'
import type { Settings } from '../settings'
import { counted, figure } from './words'

const PROGRESS_INTERVAL_MS = 1000

export function sourceAt (path: string, options: CsvOptions): Source {
  const entry = statSync(path, { throwIfNoEntry: false })
  if (entry?.isFile()) return csvSource(path, options)
  if (!entry?.isDirectory()) throw new Error(`There is no file or folder at ${path}.`)
  if (options.chart ?? options.dates) throw new Error('--chart and --dates are for a CSV file, not a folder.')
  return folderSource(path, options)
}

/** Progress goes to standard error, so that standard output is the same on every run. */
function printingListeners (): ImportOptions {
  let shownAt = performance.now()
  function onProgress (message: string): void {
    if (performance.now() - shownAt < PROGRESS_INTERVAL_MS) return
    shownAt = performance.now()
    console.error(message)
  }
  return {
    onNote: message => console.log(message),
    onProgress,
    onRow (rows) {
      if (rows % 1000 === 0) onProgress(`Read ${counted(rows, 'row')}…`)
    },
    onSaving: rows => console.error(`Read ${counted(rows, 'row')}. Saving them…`),
  }
}

function printCounts ({ rows, songs, added, known, updated, skipped, total, charts }: ImportCounts, isDryRun = false) {
  const [imported, has] = isDryRun ? ['Would import', 'would have'] : ['Imported', 'now has']
  if (skipped > 0) console.log(`Left out ${counted(skipped, 'removed song')}, which --restore would bring back.`)
  for (const chart of charts) console.log(`The chart ${chart.id} ${has} ${counted(chart.songs, 'song')}.`)
  const outcome = `${figure(added)} new, ${figure(known)} already there, ${figure(updated)} changed`
  console.log(`${imported} ${counted(songs, 'song')} from ${counted(rows, 'row')}: ${outcome}.`)
  console.log(`The catalog ${has} ${counted(total, 'song')}.`)
}

export async function runImport (settings: Settings, source: Source, options: ImportOptions): Promise<void> {
  try {
    printCounts(await importCatalog(settings, source, { ...options, ...printingListeners() }), options.isDryRun)
  } catch (cause) {
    throw new Error(`${explain(cause)}\nNothing was imported.`, { cause })
  }
}
