import { records } from '@/config/records'
import { t } from '@/lang'
import { selectHiddenArtists } from '@/store/hiddenArtists/selectors'
import { undoEnded } from '@/store/reactions/slice'
import type { Thunk } from '../context'
import { hideArtists } from '../reactions/hiddenArtists'
import { mergeHistory } from '../history'
import { mergeMixes } from '../localLibrary/mixes'
import { restartFeeds } from '../reactions/bulk'
import { drop, put } from '../storage'
import { StorageError } from '../storage/errors'
import { type ReportProgress, runTransfer, TransferError } from '../transfer/run'
import { type Backup, fitsOneValue } from './format'
import { addPlaylistOrders } from './playlistOrders'
import { readBackup, refuseOversized } from './readBackup'

/** The picked file is copied here, to be read in pieces and to be there after a kill. */
const COPY = 'restore/backup.json'

/** A file that is too much for the device's memory must not end every launch. */
const MOST_ATTEMPTS = 5

/** Each step only adds, so running them again finishes a restore that was cut short. */
const merge = (backup: Backup): Thunk<Promise<string>> => async (dispatch, getState, { reactions, storage }) => {
  const artists = new Set([...selectHiddenArtists(getState()), ...backup.hiddenArtists])
  if (!fitsOneValue([...artists])) throw new TransferError(t.backup.refusals.tooManyArtists)

  return t.backup.restored({
    // A swipe's like may stand for the backup's from here on, so undoing it would drop both.
    ...await reactions.merge(backup.reactions, () => dispatch(undoEnded())),
    hiddenArtists: dispatch(hideArtists(backup.hiddenArtists)).length,
    history: await dispatch(mergeHistory(backup.history)),
    playlistOrders: await addPlaylistOrders(storage, backup.playlistOrders),
    mixes: await dispatch(mergeMixes(backup.mixes)),
  })
}

const removeCopy = (): Thunk<Promise<void>> => (_dispatch, _getState, { files, log }) =>
  files.remove(COPY).catch(error => log.error('removing the copy of a backup', error))

const restoreCopy = (report: ReportProgress, attempt: number): Thunk<Promise<string>> =>
  async (dispatch, _, { files, storage }) => {
    try {
      if (attempt > MOST_ATTEMPTS) throw new TransferError(t.backup.interrupted)
      await storage.writeOrFail([put(records.restoreAttempt, attempt)])
      const { backup, leftOut } = await readBackup(await files.open(COPY), share => {
        report(t.backup.checking(share))
        return storage.idle()
      })

      report(t.backup.merging)
      const restored = await dispatch(merge(backup))
      // Writes finish in order, so after this one all of the backup is on the disk.
      await storage.writeOrFail([drop(records.restoreAttempt)])
      return leftOut.firstPlace ? t.backup.restoredInPart(restored, leftOut.counts, leftOut.firstPlace) : restored
    } catch (error) {
      storage.write([drop(records.restoreAttempt)])
      throw error instanceof StorageError ? new TransferError(t.backup.stoppedMidway, { cause: error }) : error
    } finally {
      await dispatch(removeCopy())
    }
  }

export const restoreBackup = () => runTransfer('restore', report => async (dispatch, _, { dialogs, files, log }) => {
  const picked = await dialogs.pickDocument()
  if (!picked) return undefined
  try {
    refuseOversized(picked.size ?? 0)
    await files.remove(COPY)
    await files.copyIn(picked, COPY)
  } finally {
    await dialogs.release(picked).catch(error => log.error('releasing a picked file', error))
  }
  return await dispatch(restoreCopy(report, 1))
})

/** At launch, takes up what a kill cut short. A restore goes first, since it can use what it had already written. */
export const resumeLongJobs = (): Thunk<Promise<void>> => async (dispatch, _, { reactions, storage, log }) => {
  try {
    const attempt = await storage.read(records.restoreAttempt)
    await dispatch(attempt ? runTransfer('restore', report => restoreCopy(report, attempt + 1)) : removeCopy())
    // Until the migration ended, feeds may have taken a namesake for a song with a reaction.
    if ((await reactions.resume()).hasRebuilt) await dispatch(restartFeeds())
  } catch (error) {
    log.error('resuming long jobs', error)
  }
}
