import { shallowEqual } from 'react-redux'
import { records } from '@/config/records'
import { listChanged } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import { remoteLists } from '@/store/remoteLists'
import type { PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { idsRemoved, isAheadOf, queryOf, readPages, resultOf, type SongListing } from '../remoteLists'
import { put } from '../storage'
import { arrange } from './arrange'
import { originOf, refreshPlaylists, selectPlaylist, showPlaylist } from './list'

const idsOf = (songs: readonly Song[]): string[] => songs.map(song => song.id)

/** The order comes from storage each time, since restoring a backup can add one. */
const inPlayOrder = (id: string, tracks: readonly Song[]): Thunk<Promise<readonly Song[]>> =>
  async (_dispatch, _getState, { storage }) => {
    const record = records.playlistOrder.at(id)
    const order = await storage.read(record)
    if (!order) return tracks
    const arranged = arrange(tracks, order)
    // A service that is still syncing may list no tracks, which shouldn't cost the listener their order.
    if (tracks.length > 0 && !shallowEqual(idsOf(arranged), order)) storage.write([put(record, idsOf(arranged))])
    return arranged
  }

const fetchTracks = (id: string, signal: AbortSignal): Thunk<Promise<SongListing>> =>
  async (dispatch, getState, { music, storage }) => {
    // With an order of its own, the first row may be on the last page.
    const showsPages = await storage.read(records.playlistOrder.at(id)) === undefined
    const tracks = await readPages(offset => music.fetchPlaylistTracks(id, offset), signal, progress => {
      if (showsPages && isAheadOf(progress, selectTracks(getState(), id))) dispatch(showTracks(id, progress))
    })
    if (signal.aborted) return tracks

    const playlist = selectPlaylist(getState(), id)
    const removed = idsRemoved(selectTracks(getState(), id), tracks)
    if (playlist && removed.length > 0) dispatch(listChanged({ list: originOf(playlist), removed }))
    return { ...tracks, items: await dispatch(inPlayOrder(id, tracks.items)) }
  }

const api = remoteLists.injectEndpoints({
  endpoints: build => ({ tracks: build.query<SongListing, string>(queryOf(fetchTracks)) }),
})

/** A playlist's tracks in their play order. */
export const tracksQuery = api.endpoints.tracks

const selectTracks = (state: RootState, id: string): SongListing | undefined => tracksQuery.select(id)(state).data

/** A read that is under way goes on, and replaces these when it ends. */
const showTracks = (id: string, value: SongListing): Thunk => dispatch => {
  dispatch(api.util.upsertQueryEntries([{ endpointName: 'tracks', arg: id, value }], { keepRequestState: true }))
}

/** All of a playlist. The service is asked again only if it counts other tracks than are known here. */
export const readTracks = ({ id, trackCount }: PlaylistRef): Thunk<Promise<SongListing>> => (dispatch, getState) => {
  const forceRefetch = selectTracks(getState(), id)?.count !== trackCount
  return resultOf(dispatch(tracksQuery.initiate(id, { subscribe: false, forceRefetch })))
}

/** Appends what was written, so that the playlist needn't be read again. */
export const showAddedTracks = (playlist: PlaylistRef, before: SongListing, added: Song[]): Thunk => dispatch => {
  const value = { items: before.items.concat(added), count: before.count + added.length }
  const entry = { endpointName: 'tracks', arg: playlist.id, value } as const
  dispatch(api.util.upsertQueryEntries([entry], { ignoreEarlierFetches: true }))
  dispatch(showPlaylist({ ...playlist, trackCount: value.count }))
  dispatch(listChanged({ list: originOf(playlist), added }))
  // The service chooses the covers, and may have taken a song whose answer was lost.
  dispatch(refreshPlaylists())
}

/** The order is kept on the device, so this needs neither a connection nor library sync. */
export const moveTrack = (id: string, from: number, to: number): Thunk => (dispatch, getState, { storage }) => {
  const playlist = selectPlaylist(getState(), id)
  const tracks = selectTracks(getState(), id)
  // An order saved from part of a playlist would lose the places of the rest.
  if (!playlist?.createdByApp || !tracks || tracks.isPartial) return
  if (from === to || !tracks.items[from] || !tracks.items[to]) return

  const items = [...tracks.items]
  items.splice(to, 0, ...items.splice(from, 1))
  const order = idsOf(items)
  storage.write([put(records.playlistOrder.at(id), order)])
  dispatch(showTracks(id, { ...tracks, items }))
  dispatch(listChanged({ list: originOf(playlist), order }))
}
