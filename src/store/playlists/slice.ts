import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'
import type { PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'
import { outdate, type RemoteList, UNREAD } from '../library/remoteList'
import { libraryForgotten, libraryOutdated } from '../library/slice'

interface PlaylistsState {
  list: RemoteList<PlaylistRef>
  /** The playlists opened since launch, by id, each in its play order. */
  tracks: Record<string, RemoteList<Song>>
}

const initialState: PlaylistsState = { list: UNREAD, tracks: {} }

export const playlistsSlice = createSlice({
  name: 'playlists',
  initialState,
  reducers: {
    playlistsChanged: (state, { payload }: PayloadAction<RemoteList<PlaylistRef>>) => ({ ...state, list: payload }),
    tracksChanged: (state, { payload }: PayloadAction<{ id: string, tracks: RemoteList<Song> }>) =>
      ({ ...state, tracks: { ...state.tracks, [payload.id]: freeze(payload.tracks) } }),

    // A write shows at once. It also outdates its lists, so that a read begun before it can't undo it.
    playlistCreated ({ list }, { payload }: PayloadAction<PlaylistRef>) {
      if (!list.items.some(({ id }) => id === payload.id)) list.items.push(payload)
      outdate(list, 'all')
    },
    playlistEdited ({ list, tracks }, { payload }: PayloadAction<Pick<PlaylistRef, 'id'> & Partial<PlaylistRef>>) {
      list.items = list.items.map(playlist => playlist.id === payload.id ? { ...playlist, ...payload } : playlist)
      outdate(list, 'all')
      const opened = tracks[payload.id]
      if (opened && payload.trackCount !== undefined) outdate(opened, 'all')
    },
  },
  extraReducers: builder => builder
    .addCase(libraryOutdated, ({ list, tracks }, { payload }) => [list, ...Object.values(tracks)].forEach(each => outdate(each, payload)))
    .addCase(libraryForgotten, () => initialState),
})

export const { playlistsChanged, tracksChanged, playlistCreated, playlistEdited } = playlistsSlice.actions
