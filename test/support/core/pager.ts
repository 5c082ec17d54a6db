import type { Song } from '@/types/song'
import { FEED_LIMITS } from '../../../common/feeds/page'

/** Stands for the usual page size, to keep tests short. Other sizes are as asked. */
export const PAGE_SIZE = 10

/**
 * Answers `fetchFeed` from arrays that a test may change at will, by remembering each one as it was read.
 * An offset is the number of songs read, then `@` and which of those copies they were read from.
 */
export function createPager () {
  const copies: Song[][] = []

  function versionOf (songs: Song[]) {
    const isSame = (copy: Song[]) => copy.length === songs.length && copy.every((song, index) => song === songs[index])
    const version = copies.findIndex(isSame)
    return version >= 0 ? version : copies.push([...songs]) - 1
  }

  return function readPage (songs: Song[], offset: string, size: number = FEED_LIMITS.pageSize) {
    const version = versionOf(songs)
    const [count = 0, versionRead = version] = offset ? offset.split('@').map(Number) : []
    const { start, ...changes } = versionRead === version
      ? { start: count, changed: [], leftIds: [] }
      : compare((copies[versionRead] ?? songs).slice(0, count), songs)

    const end = Math.min(songs.length, start + (size === FEED_LIMITS.pageSize ? PAGE_SIZE : size))
    return {
      ...changes,
      songs: songs.slice(start, end),
      isRestart: false,
      hasMore: end < songs.length,
      nextOffset: `${end}@${version}`,
    }
  }
}

function compare (read: Song[], songs: Song[]) {
  const readIds = read.map(song => song.id)
  const lastRead = songs.map(song => readIds.includes(song.id)).lastIndexOf(true)
  const above = songs.slice(0, lastRead + 1)
  return {
    start: above.length,
    changed: above.filter(song => !read.includes(song)),
    leftIds: readIds.filter(id => !above.some(song => song.id === id)),
  }
}
