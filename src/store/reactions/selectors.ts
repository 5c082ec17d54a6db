import { weakMapMemoize } from '@reduxjs/toolkit'
import type { LikedPages } from '@/types/reaction'
import type { Song } from '@/types/song'
import type { RootState } from '../reducer'

export const selectLikedPages = (state: RootState) => state.reactions.likedPages
export const selectLastSwipe = (state: RootState) => state.reactions.lastSwipe

export function newestLikes (pages: LikedPages, count: number): readonly Song[] {
  const songs: Song[] = []
  // An object lists its whole-number keys in rising order.
  for (const page of Object.values(pages).reverse()) {
    for (const { song } of page) {
      if (songs.push(song) === count) return songs
    }
  }
  return songs
}

export const allLikes = weakMapMemoize((pages: LikedPages) => newestLikes(pages, Infinity))
