import { t } from '@/lang'
import { selectHiddenArtists } from '@/store/hiddenArtists/selectors'
import type { Thunk } from '../context'
import { hideArtists } from '../hiddenArtists'
import { mergeHistory } from '../history'
import { mergeReactions } from '../reactions/bulk'
import { emptyTransferFolder, transferPath } from '../transfer/folder'
import { type ReportProgress, runTransfer, TransferError } from '../transfer/run'
import { type Backup, fitsOneValue } from './format'
import { addPlaylistOrders } from './playlistOrders'
import { readBackup, refuseOversized } from './readBackup'

/** A provider may offer its file only as a stream, so it is copied in to be read in pieces. */
const COPY = transferPath('incoming.json')

const pickBackup = (report: ReportProgress): Thunk<Promise<Backup | undefined>> => async (dispatch, _, { dialogs, files }) => {
  const picked = await dialogs.pickDocument()
  if (!picked) return undefined
  try {
    refuseOversized(picked.size ?? 0)
    await files.copyIn(picked, COPY)
    return await readBackup(await files.open(COPY), share => report(t.backup.checking(share)))
  } finally {
    await dialogs.release(picked)
    // The merge may need the copy's room.
    await dispatch(emptyTransferFolder())
  }
}

/** Each step only adds, so a restore that was cut short is finished by running it again. */
const merge = (backup: Backup): Thunk<Promise<string>> => async (dispatch, _, { storage }) => t.backup.restored({
  hiddenArtists: dispatch(hideArtists(backup.hiddenArtists)),
  plays: await dispatch(mergeHistory(backup.history)),
  playlistOrders: await addPlaylistOrders(storage, backup.playlistOrders),
  ...await dispatch(mergeReactions(backup.reactions)),
})

export const restoreBackup = () => runTransfer('restore', report => async (dispatch, getState) => {
  const backup = await dispatch(pickBackup(report))
  if (!backup) return undefined
  if (!fitsOneValue([...new Set([...selectHiddenArtists(getState()), ...backup.hiddenArtists])])) throw new TransferError(t.backup.refusals.tooManyArtists)

  report(t.backup.merging)
  return await dispatch(merge(backup)).catch((cause: unknown) => { throw new TransferError(t.backup.stoppedMidway, { cause }) })
})
