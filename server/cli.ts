import { createWriteStream } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { resolve } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { removeSongs } from './changes/remove'
import { type Command, readCommand, USAGE } from './command/arguments'
import { exportCatalog } from './command/export'
import { findSongs } from './command/find'
import { runImport, sourceAt } from './command/import'
import { reportCatalog } from './command/report'
import { counted } from './command/words'
import { withMigratedDatabase } from './database/migrate'
import type { Database } from './database/tables'
import { failCommand } from './errors'
import { storedMediaSource } from './import/mediaUpgrade'
import { readSettings, type Settings } from './settings'

// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
const callersPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path)

function writeToOutput (text: AsyncIterable<string>): Promise<void> {
  return pipeline(text, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has seen enough.
    if (error.code !== 'EPIPE') throw error
  })
}

/** A failure leaves any earlier file as it was. */
async function writeToFile (text: AsyncIterable<string>, path: string): Promise<void> {
  const partial = `${path}.partial`
  try {
    await pipeline(text, createWriteStream(partial))
    await rename(partial, path)
  } finally {
    await rm(partial, { force: true })
  }
}

/** Writes text about the catalog as it is at one moment, to a file or else to standard output. */
function print (settings: Settings, describe: (db: Database) => AsyncIterable<string>, path?: string): Promise<void> {
  return withMigratedDatabase(settings.databaseUrl, database => database.transaction()
    .setIsolationLevel('repeatable read')
    .execute(db => path ? writeToFile(describe(db), callersPath(path)) : writeToOutput(describe(db))))
}

async function runRemove (settings: Settings, ids: string[]): Promise<void> {
  const { songs, total } = await removeSongs(settings, ids)
  for (const song of songs) {
    console.log(`${song.removed_in ? 'Already removed' : 'Removed'} ${song.id}: ${song.title} by ${song.artist}`)
  }
  console.log(`The catalog now has ${counted(total, 'song')}.`)
}

function run (command: Command, settings: Settings): Promise<void> {
  const [path = ''] = command.operands
  switch (command.name) {
    case 'import': {
      const { chart, dates, 'preview-seconds': previewSeconds } = command
      const source = sourceAt(callersPath(path), { chart, dates, previewSeconds })
      return runImport(settings, source, { restoresRemoved: command.restore, isDryRun: command['dry-run'] })
    }
    case 'previews': {
      const source = storedMediaSource({ previewSeconds: command['preview-seconds'] })
      return runImport(settings, source, { allowsNoRows: true })
    }
    case 'remove': return runRemove(settings, command.operands)
    case 'find': return print(settings, db => findSongs(db, command.operands.join(' '), command.missing))
    case 'export': return print(settings, exportCatalog, path)
    case 'report': return print(settings, reportCatalog)
  }
}

async function main (): Promise<void> {
  const command = readCommand(process.argv.slice(2))
  if (command) await run(command, readSettings(process.env))
  else console.log(USAGE)
}

main().catch(failCommand)
