import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'
import { outdate, type Outdated, type RemoteList, UNREAD } from './remoteList'

const initialState: RemoteList<Song> = UNREAD

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    // Frozen, so that Immer doesn't walk every song as each page arrives.
    librarySongsChanged: (_, { payload }: PayloadAction<RemoteList<Song>>) => freeze(payload),
    // The playlists follow these two as well.
    libraryOutdated: (state, { payload }: PayloadAction<Outdated>) => outdate(state, payload),
    libraryForgotten: () => initialState,
  },
})

export const { librarySongsChanged, libraryOutdated, libraryForgotten } = librarySlice.actions
