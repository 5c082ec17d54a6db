import type { Song } from '@/types/song'
import { type RemoteList, UNREAD } from '../library/remoteList'
import type { RootState } from '../reducer'

export const selectPlaylists = (state: RootState) => state.playlists.list
export const selectPlaylistTracks = (state: RootState, id: string): RemoteList<Song> => state.playlists.tracks[id] ?? UNREAD

/** An order saved from part of a playlist would lose the places of the rest. */
export function selectCanReorder (state: RootState, id: string): boolean {
  const { items, isWhole } = selectPlaylistTracks(state, id)
  return isWhole && items.length > 1 && selectPlaylists(state).items.some(playlist => playlist.id === id && playlist.createdByApp)
}
