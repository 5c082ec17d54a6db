import { HISTORY_LENGTH } from '@/config/limits'
import { records } from '@/config/records'
import { t } from '@/lang'
import { historyChanged } from '@/store/history/slice'
import { listChanged, listCleared } from '@/store/queue/slice'
import type { HistoryEntry, PlayEvent, PlayMode } from '@/types/playback'
import type { Song } from '@/types/song'
import { isPresent, range } from '@/utils/lists'
import { type SongUpdate, takeDetailsOf } from '@/utils/songUpdates'
import { nowIso } from '@/utils/time'
import type { Thunk } from './context'
import { notify } from './notices'
import { damagedKey, drop, put } from './storage'
import { reportUnsaved } from './storage/reportUnsaved'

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
const editHistory = (edit: Edit, { canWait = false } = {}): Thunk<Promise<void>> =>
  (dispatch, _, { storage, inTurn }) => inTurn.history(async () => {
    const before = await dispatch(loadHistory())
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

/** Plays that were removed a moment ago join the new toast, so that its Undo puts back all of them. */
export const removePlay = (entry: HistoryEntry): Thunk<Promise<void>> => async (dispatch, getState) => {
  async function remove () {
    await dispatch(editHistory(entries => entries.filter(({ order }) => order !== entry.order)))
    const isListed = getState().history.entries?.some(({ songId }) => songId === entry.songId)
    if (!isListed) dispatch(listChanged({ list: { kind: 'recent' }, removed: [entry.songId] }))
    const plays = [...new Set([entry, ...getState().notices.current?.removed?.plays ?? []])]
    dispatch(notify(t.notices.removedFromHistory(plays.length), { plays }))
  }
  await dispatch(reportUnsaved('removing a play', remove()))
}

function withPlay (entries: HistoryEntry[], play: HistoryEntry): HistoryEntry[] {
  // If the newest row was removed, the next play took its number.
  const isTaken = entries.some(({ order }) => order === play.order)
  const moveUp = (other: HistoryEntry) => other.order >= play.order ? { ...other, order: other.order + 1 } : other
  return [play, ...isTaken ? entries.map(moveUp) : entries]
}

/** The play that was removed last comes first. */
export const putBackPlays = (plays: readonly HistoryEntry[]): Thunk<Promise<void>> => dispatch =>
  dispatch(reportUnsaved('putting plays back', dispatch(editHistory(entries => plays.reduce(withPlay, entries)))))

export function forgetPlaysOf (songIds: readonly string[]) {
  const gone = new Set(songIds)
  return editHistory(entries => entries.filter(entry => !gone.has(entry.songId)))
}

export const updatePlays = ({ apply }: SongUpdate) => editHistory(entries => entries.map(entry => {
  const snapshot = apply(entry.snapshot)
  return snapshot === entry.snapshot ? entry : { ...entry, snapshot }
}))

export const updatePlaysOf = (songs: readonly Song[]) => updatePlays(takeDetailsOf(songs))

/**
 * Takes every copy too: damaged rows, and a queue that was made from Recent, of which the current song plays on.
 * It rejects, and Recent stays, if that can't be stored.
 */
export const clearHistory = (): Thunk<Promise<void>> =>
  (dispatch, _, { storage, inTurn }) => inTurn.history(async () => {
    await storage.writeOrFail(allSlots().flatMap(slot => [drop(slot), drop({ key: damagedKey(slot.key) })]))
    dispatch(listCleared({ kind: 'recent' }))
    dispatch(historyChanged([]))
  })

/** Adds the latest plays that Recent lacks and has room for, by time, and resolves to how many. */
export const mergeHistory = (plays: readonly PlayEvent[]): Thunk<Promise<number>> => async dispatch => {
  const nameOf = ({ songId, at }: PlayEvent) => `${Date.parse(at)} ${songId}`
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
    return [...entries, ...arriving].sort(latestFirst).reverse().map((play, order) => ({ ...play, order }))
  }))
  return added
}
