import { weakMapMemoize } from '@reduxjs/toolkit'
import type { LikedPages, Reaction } from '@/types/reaction'
import type { Song } from '@/types/song'
import type { RootState } from '../reducer'

export const selectLikedPages = (state: RootState) => state.reactions.likedPages
export const selectLastSwipe = (state: RootState) => state.reactions.lastSwipe

/** An object lists its whole-number keys in rising order. */
const newestPagesFirst = (pages: LikedPages) => Object.values(pages).reverse()

export function newestLikes (pages: LikedPages, count: number): readonly Song[] {
  const songs: Song[] = []
  for (const page of newestPagesFirst(pages)) {
    for (const { snapshot } of page) {
      if (songs.push(snapshot) === count) return songs
    }
  }
  return songs
}

export const likedReactions = weakMapMemoize((pages: LikedPages): readonly Reaction[] => newestPagesFirst(pages).flat())

export const allLikes = weakMapMemoize((pages: LikedPages) => newestLikes(pages, Infinity))
