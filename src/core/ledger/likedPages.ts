import { records } from '@/config/records'
import type { LikedPages, Reaction } from '@/types/reaction'
import { type Change, drop, put, type Storage } from '../storage'
import { readIntact } from './damage'

/** A like rewrites its page, so pages are small. */
const LIKES_PER_PAGE = 32

export const pageOf = (order: number): number => Math.floor(order / LIKES_PER_PAGE)

export async function readPages (storage: Storage, numbers: number[]): Promise<LikedPages> {
  const stored = await readIntact(storage, numbers.map(records.likedPage.at))
  return Object.fromEntries(numbers.map((number, index) => [number, stored[index] ?? []]))
}

export function addToPages (pages: LikedPages, { order, snapshot }: Reaction): void {
  if (order === undefined) return
  pages[pageOf(order)] = [...pages[pageOf(order)] ?? [], { order, song: snapshot }].sort((a, b) => b.order - a.order)
}

export function removeFromPages (pages: LikedPages, { order, songId }: Reaction): void {
  if (order === undefined) return
  pages[pageOf(order)] = pages[pageOf(order)]?.filter(({ song }) => song.id !== songId) ?? []
}

export const pageNumbers = (pages: LikedPages): number[] => Object.keys(pages).map(Number)

export function pageChange (pages: LikedPages, number: number): Change {
  const page = pages[number]
  return page?.length ? put(records.likedPage.at(number), page) : drop(records.likedPage.at(number))
}
