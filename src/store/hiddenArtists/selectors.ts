import { createSelector } from '@reduxjs/toolkit'
import { artistKey, creditsAnyOf } from '../../../common/matching/artists'
import type { RootState } from '../reducer'

export const selectHiddenArtists = (state: RootState) => state.hiddenArtists

export const selectHiddenKeys = createSelector([selectHiddenArtists], names => new Set(names.map(artistKey)))

/** Tells whether a song is by a hidden artist. */
export const selectIsHidden = createSelector([selectHiddenArtists], creditsAnyOf)
