import { t } from '@/lang'
import { selectHiddenArtists } from '@/store/hiddenArtists/selectors'
import type { Tally } from '@/types/reaction'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { loadHistory } from '../history'
import type { Ledger } from '../ledger'
import { createOutgoingFile, type OutgoingFile } from '../transfer/outgoingFile'
import { type ReportProgress, runTransfer, TransferError } from '../transfer/run'
import { APP_MARK, type Backup, BACKUP_VERSION, isPortable, MAX_BACKUP_BYTES } from './format'
import { readPlaylistOrders } from './playlistOrders'

const readSmallParts = (): Thunk<Promise<Omit<Backup, 'reactions'>>> => async (dispatch, getState, { storage }) => ({
  app: APP_MARK,
  backupVersion: BACKUP_VERSION,
  createdAt: nowIso(),
  hiddenArtists: selectHiddenArtists(getState()),
  history: (await dispatch(loadHistory())).filter(isPortable).map(({ order, ...play }) => play),
  playlistOrders: await readPlaylistOrders(storage),
})

/** Writes the items of a JSON array, one to a line. */
async function writeReactions (ledger: Ledger, file: OutgoingFile, report: ReportProgress): Promise<Tally> {
  const written = { like: 0, skip: 0 }
  let separator = ''
  await ledger.scan(async reactions => {
    let lines = ''
    for (const reaction of reactions.filter(isPortable)) {
      lines += `${separator}\n    ${JSON.stringify(reaction)}`
      separator = ','
      written[reaction.kind]++
    }
    await file.write(lines)
    report(t.backup.writing(written.like + written.skip))
  })
  return { likes: written.like, skips: written.skip }
}

export const backUp = () => runTransfer('backUp', report => async (dispatch, _, { ledger, files, dialogs }) => {
  const parts = await dispatch(readSmallParts())
  const fields = Object.entries(parts).map(([name, value]) => `  "${name}": ${JSON.stringify(value)},\n`)

  const file = createOutgoingFile(files, 'backup', 'json')
  await file.write(`{\n${fields.join('')}  "reactions": [`)
  const tally = await writeReactions(ledger, file, report)
  await file.write('\n  ]\n}\n')
  if (await file.close() > MAX_BACKUP_BYTES) throw new TransferError(t.backup.tooLargeToWrite(MAX_BACKUP_BYTES))

  const counts = { ...tally, plays: parts.history.length, hiddenArtists: parts.hiddenArtists.length, playlistOrders: parts.playlistOrders.length }
  return await dialogs.save(file.path, 'application/json') ? t.backup.saved(counts) : undefined
})
