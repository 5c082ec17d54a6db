import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

const initialState: string[] = []

export const hiddenArtistsSlice = createSlice({
  name: 'hiddenArtists',
  initialState,
  reducers: {
    hiddenArtistsChanged: (_, { payload }: PayloadAction<string[]>) => payload,
  },
})

export const { hiddenArtistsChanged } = hiddenArtistsSlice.actions
