import { HISTORY_LENGTH } from '@/config/limits'
import { records } from '@/config/records'
import { t } from '@/lang'
import { historyChanged } from '@/store/history/slice'
import { listQueued } from '@/store/queue/slice'
import type { HistoryEntry, PlayEvent, PlayMode } from '@/types/playback'
import type { Song } from '@/types/song'
import { isPresent, range } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import type { Thunk } from './context'
import { notify } from './notices'
import { damagedKey, drop, put } from './storage'

type Edit = (entries: HistoryEntry[]) => HistoryEntry[]

const allSlots = () => range(0, HISTORY_LENGTH).map(records.play.at)
const slotOf = ({ order }: HistoryEntry) => records.play.at(order % HISTORY_LENGTH)
const newestFirst = (a: HistoryEntry, b: HistoryEntry) => b.order - a.order

/** Resolves to Recent, newest first. It is read once, when first needed. */
export const loadHistory = (): Thunk<Promise<HistoryEntry[]>> => async (dispatch, getState, { storage }) => {
  if (!getState().history.entries) {
    const stored = await storage.readMany(allSlots())
    if (!getState().history.entries) dispatch(historyChanged(stored.filter(isPresent).sort(newestFirst)))
  }
  return getState().history.entries ?? []
}

/** Applies an edit, keeps the latest plays, and writes only the rows that changed. */
const editHistory = (edit: Edit, { canWait = false } = {}): Thunk<Promise<void>> => (dispatch, getState, { storage, inTurn }) => inTurn.history(async () => {
  await dispatch(loadHistory())
  const before = getState().history.entries ?? []
  const edited = [...edit(before)].sort(newestFirst)
  const after = edited.filter(({ order }) => order > (edited[0]?.order ?? 0) - HISTORY_LENGTH)

  const [had, has] = [new Set(before), new Set(after)]
  const changes = [
    ...before.filter(entry => !has.has(entry)).map(entry => drop(slotOf(entry))),
    ...after.filter(entry => !had.has(entry)).map(entry => put(slotOf(entry), entry)),
  ]
  if (changes.length === 0) return
  if (canWait) storage.withNextWrite(() => storage.write(changes))
  else storage.write(changes)
  dispatch(historyChanged(after))
})

/** Its row rides with the next swipe, so that swiping costs one write a card. */
export const recordPlay = (song: Song, mode: PlayMode) => editHistory(entries => {
  const [newest] = entries
  if (newest?.songId === song.id) return entries
  return [{ songId: song.id, at: nowIso(), mode, snapshot: song, order: newest ? newest.order + 1 : 0 }, ...entries]
}, { canWait: true })

export const removePlay = (entry: HistoryEntry): Thunk<Promise<void>> => async dispatch => {
  await dispatch(editHistory(entries => entries.filter(({ order }) => order !== entry.order)))
  dispatch(notify(t.notices.removedFromHistory, { play: entry }))
}

export const restorePlay = (entry: HistoryEntry) => editHistory(entries => {
  // If the newest row was removed, the next play took its number.
  const isTaken = entries.some(({ order }) => order === entry.order)
  return [entry, ...entries.map(other => isTaken && other.order >= entry.order ? { ...other, order: other.order + 1 } : other)]
})

export const forgetPlaysOf = (songId: string) => editHistory(entries => entries.filter(entry => entry.songId !== songId))

export const renamePlaysOf = (song: Song) => editHistory(entries => entries.map(entry => entry.songId === song.id ? { ...entry, snapshot: song } : entry))

/** Takes every copy too: damaged rows, and a queue that was made from Recent, of which the current song plays on. */
export const clearHistory = (): Thunk<Promise<void>> => (dispatch, getState, { storage, inTurn }) => inTurn.history(async () => {
  const { list, index } = getState().queue
  if (list?.origin.kind === 'recent') dispatch(listQueued({ origin: list.origin, songs: list.songs.slice(index, index + 1), index: 0 }))
  storage.write(allSlots().flatMap(slot => [drop(slot), drop({ key: damagedKey(slot.key) })]))
  dispatch(historyChanged([]))
})

/** Adds the latest plays that Recent lacks and has room for, by time, and resolves to how many. */
export const mergeHistory = (plays: readonly PlayEvent[]): Thunk<Promise<number>> => async dispatch => {
  const nameOf = ({ songId, at }: PlayEvent) => `${at} ${songId}`
  const latestFirst = (a: PlayEvent, b: PlayEvent) => Date.parse(b.at) - Date.parse(a.at)
  let added = 0
  await dispatch(editHistory(entries => {
    const known = new Set(entries.map(nameOf))
    const arriving = [...new Map(plays.map(play => [nameOf(play), play])).values()]
      .filter(play => !known.has(nameOf(play)))
      .sort(latestFirst)
      .slice(0, HISTORY_LENGTH - entries.length)
    added = arriving.length
    if (added === 0) return entries
    return [...entries, ...arriving].sort(latestFirst).map((play, index, { length }) => ({ ...play, order: length - 1 - index }))
  }))
  return added
}
