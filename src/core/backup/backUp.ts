import { records } from '@/config/records'
import { t } from '@/lang'
import { selectHiddenArtists } from '@/store/hiddenArtists/selectors'
import type { Tally } from '@/types/reaction'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { loadHistory } from '../history'
import { readMixes } from '../localLibrary/load'
import type { ReactionStore } from '../reactionStore'
import { put } from '../storage'
import { createOutgoingFile, type OutgoingFile } from '../transfer/folder'
import { type ReportProgress, runTransfer, TransferError } from '../transfer/run'
import { APP_MARK, type Backup, BACKUP_VERSION, isPortable, MAX_BACKUP_BYTES } from './format'
import { readPlaylistOrders } from './playlistOrders'

const PAGES_PER_READ = 32

const readShortLists = (): Thunk<Promise<Omit<Backup, 'reactions'>>> => async (dispatch, getState, { storage }) => ({
  hiddenArtists: selectHiddenArtists(getState()),
  history: (await dispatch(loadHistory())).filter(isPortable).map(({ order, ...play }) => play),
  playlistOrders: await readPlaylistOrders(storage),
  mixes: await dispatch(readMixes()),
})

/** Writes the items of a JSON array, one to a line. */
async function writeReactions (store: ReactionStore, file: OutgoingFile, report: ReportProgress): Promise<Tally> {
  const { likes, skips } = await store.readTotals()
  const written = { like: 0, skip: 0 }
  let separator = ''
  await store.scan(async reactions => {
    let lines = ''
    for (const reaction of reactions.filter(isPortable)) {
      const entry = reaction.kind === 'like' ? reaction : { ...reaction, order: undefined }
      lines += `${separator}\n    ${JSON.stringify(entry)}`
      separator = ','
      written[reaction.kind]++
    }
    await file.write(lines)
    report(t.backup.writing((written.like + written.skip) / Math.max(1, likes + skips)))
  })
  return { likes: written.like, skips: written.skip }
}

export const backUp = () => runTransfer('backUp', report => async (dispatch, _, context) => {
  const { reactions, files, dialogs, storage } = context
  const createdAt = nowIso()
  const lists = await dispatch(readShortLists())
  const fields = Object.entries({ app: APP_MARK, backupVersion: BACKUP_VERSION, createdAt, ...lists })
    .map(([name, value]) => `  "${name}": ${JSON.stringify(value)},\n`)

  const file = createOutgoingFile(files, 'backup', 'json')
  await file.write(`{\n${fields.join('')}  "reactions": [`)
  const tally = await writeReactions(reactions, file, report)
  await file.write('\n  ]\n}\n')
  if (await file.readSize() > MAX_BACKUP_BYTES) throw new TransferError(t.backup.tooLargeToWrite(MAX_BACKUP_BYTES))
  if (!await dialogs.save(file.path, 'application/json')) return undefined

  storage.write([put(records.lastBackupAt, createdAt)])
  const counts = Object.entries(lists).map(([name, entries]) => [name, entries.length])
  return t.backup.saved({ ...tally, ...Object.fromEntries(counts) })
})

export interface BackupStatus {
  /** When the last backup was made on this device, if one was. */
  madeAt: string | undefined
  newerLikes: number
}

export const readBackupStatus = (): Thunk<Promise<BackupStatus>> => async (_dispatch, _getState, context) => {
  const madeAt = await context.storage.read(records.lastBackupAt)
  if (!madeAt) return { madeAt, newerLikes: (await context.reactions.readTotals()).likes }

  let newerLikes = 0
  let from: number | undefined
  do {
    const { likes, next } = await context.reactions.readLiked(PAGES_PER_READ, from)
    const newer = likes.filter(like => Date.parse(like.at) > Date.parse(madeAt))
    newerLikes += newer.length
    from = newer.length === likes.length ? next : undefined
  } while (from !== undefined)
  return { madeAt, newerLikes }
}
