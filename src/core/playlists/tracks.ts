import { shallowEqual } from 'react-redux'
import { records } from '@/config/records'
import { selectCanReorder, selectPlaylistTracks } from '@/store/playlists/selectors'
import { tracksChanged } from '@/store/playlists/slice'
import type { Thunk } from '../context'
import { readList } from '../library/readList'
import { readPages } from '../library/readPages'
import { put } from '../storage'
import { arrange } from './order'

const saveOrder = (id: string, saved?: readonly string[]): Thunk => (_, getState, { storage }) => {
  const order = selectPlaylistTracks(getState(), id).items.map(song => song.id)
  // A service that is still syncing may list no tracks, which shouldn't cost the listener their order.
  if (order.length > 0 && !shallowEqual(order, saved)) storage.write([put(records.playlistOrder.at(id), order)])
}

/** Reads a playlist in its play order. That comes from storage each time, since restoring a backup can add one. */
export const loadTracks = (id: string): Thunk<Promise<void>> => async (dispatch, _, { music, storage }) => {
  let order: string[] | undefined
  const wasRead = await dispatch(readList({
    select: state => selectPlaylistTracks(state, id),
    changed: tracks => tracksChanged({ id, tracks }),
    async read (offer) {
      order = await storage.read(records.playlistOrder.at(id))
      // With an order of its own, the first row may be on the last page.
      const tracks = await readPages(offset => music.fetchPlaylistTracks(id, offset), songs => offer(order ? [] : songs))
      return order ? arrange(tracks, order) : tracks
    },
  }))
  if (wasRead && order) dispatch(saveOrder(id, order))
}

/** The order is kept on the device, so this needs neither a connection nor library sync. */
export const moveTrack = (id: string, from: number, to: number): Thunk => (dispatch, getState) => {
  const tracks = selectPlaylistTracks(getState(), id)
  if (!selectCanReorder(getState(), id) || from === to || !tracks.items[from] || !tracks.items[to]) return

  const items = [...tracks.items]
  items.splice(to, 0, ...items.splice(from, 1))
  // A read under way holds the old order, so it starts again.
  dispatch(tracksChanged({ id, tracks: { ...tracks, items, status: tracks.status === 'reading' ? 'due' : tracks.status } }))
  dispatch(saveOrder(id))
}
