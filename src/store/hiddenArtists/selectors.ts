import { createSelector } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'
import { artistKey, artistNames, songKeys } from '../../../common/matching/songKeys'
import type { RootState } from '../reducer'

export const selectHiddenArtists = (state: RootState) => state.hiddenArtists

/** Hiding "A" hides "A & B" too. Hiding "A & B", which may be one band, hides neither alone. */
export const selectIsHidden = createSelector([selectHiddenArtists], credits => {
  const groups = credits.map(credit => artistNames(credit).map(artistKey))
  return (song: Song) => groups.some(group => group.every(key => songKeys(song).artists.includes(key)))
})
