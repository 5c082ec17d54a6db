import { statSync } from 'node:fs'
import { resolve } from 'node:path'
import { readArguments, USAGE } from './command/arguments'
import { printCounts, printingListener } from './command/report'
import { explain, failCommand } from './errors'
import { importCatalog } from './import'
import { type CsvOptions, csvSource } from './import/csv/csvSource'
import { folderSource } from './import/folderSource'
import type { Source } from './import/source'
import { readSettings } from './settings'

function sourceAt (path: string, options: CsvOptions): Source {
  const entry = statSync(path, { throwIfNoEntry: false })
  if (entry?.isFile()) return csvSource(path, options)
  if (!entry?.isDirectory()) throw new Error(`There is no file or folder at ${path}.`)
  if (options.chart ?? options.dates) throw new Error('--chart and --dates are for a CSV file, not a folder.')
  return folderSource(path)
}

async function main (): Promise<void> {
  const request = readArguments(process.argv.slice(2))
  if (!request) return console.log(USAGE)

  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const source = sourceAt(resolve(process.env.INIT_CWD ?? '', request.path), request.options)
  const settings = readSettings(process.env)
  try {
    printCounts(await importCatalog(settings, source, printingListener()))
  } catch (error) {
    throw new Error(`${explain(error)}\nNothing was imported.`)
  }
}

main().catch(failCommand)
