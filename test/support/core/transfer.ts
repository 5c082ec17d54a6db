import { backUp } from '@/core/backup/backUp'
import { restoreBackup } from '@/core/backup/restore'
import { pickable } from '../files'

/** Picks a file with this content, and resolves to what the app said. */
export async function restore (app, content, options = undefined) {
  app.dialogs.willPick(pickable('backup.json', content, options))
  await app.run(restoreBackup())
  return app.notices.at(-1)
}

/** Resolves to the text of the saved file. */
export async function saveBackup (app) {
  await app.run(backUp())
  return app.dialogs.saved.at(-1).bytes.toString()
}
