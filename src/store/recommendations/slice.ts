import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'
import { songsRemoved } from '../catalog/actions'
import { feedChosen, feedsReset } from '../feeds/slice'

/** What the catalog said about the artists of the song that More like this started from. */
interface Related {
  similarArtists: string[]
  /** By those artists, and by the similar ones. */
  songs: Song[]
}

interface RecommendationsState {
  /** As counted when For You last dealt. */
  likes?: number
  /** The genre feeds that a new listener chose for For You to start from. */
  chosenFeedIds: string[]
  related?: Related
  /** A deck has just opened, and its first cards may wait for its sources. */
  isPatient: boolean
}

const initialState: RecommendationsState = { chosenFeedIds: [], isPatient: false }

export const recommendationsSlice = createSlice({
  name: 'recommendations',
  initialState,
  reducers: {
    likesCounted (state, { payload }: PayloadAction<number>) {
      state.likes = payload
    },
    startingGenreToggled ({ chosenFeedIds }, { payload: feedId }: PayloadAction<string>) {
      const index = chosenFeedIds.indexOf(feedId)
      if (index === -1) chosenFeedIds.push(feedId)
      else chosenFeedIds.splice(index, 1)
    },
    patienceChanged (state, { payload }: PayloadAction<boolean>) {
      state.isPatient = payload
    },
    relatedReceived (state, { payload }: PayloadAction<Related>) {
      state.related = payload
    },
  },
  extraReducers: builder => builder
    .addCase(songsRemoved, ({ related }, { payload: ids }) => {
      if (related) related.songs = related.songs.filter(song => !ids.includes(song.id))
    })
    .addMatcher(isAnyOf(feedChosen, feedsReset), state => {
      state.related = undefined
      state.isPatient = false
    }),
})

export const { likesCounted, startingGenreToggled, patienceChanged, relatedReceived } = recommendationsSlice.actions
