import type { Song } from '@/types/song'

/** A change to the stored copies of some songs. */
export interface SongUpdate {
  ids: readonly string[]
  /** Returns the same object if there is nothing to change, so that nothing is saved or drawn again. */
  apply: (stored: Song) => Song
}

export function hasSameDetails (a: Song, b: Song): boolean {
  const fields = Object.keys({ ...a, ...b })
  return JSON.stringify(a, fields) === JSON.stringify(b, fields)
}

export function takeDetailsOf (songs: readonly Song[]): SongUpdate {
  const byId = new Map(songs.map(song => [song.id, song]))
  return {
    ids: [...byId.keys()],
    apply (stored) {
      const newer = byId.get(stored.id)
      // A rank tells only which chart the song was read from.
      return !newer || hasSameDetails(stored, { ...newer, chartRank: stored.chartRank }) ? stored : newer
    },
  }
}

export function markRemoved (ids: readonly string[]): SongUpdate {
  const removed = new Set(ids)
  return { ids, apply: stored => removed.has(stored.id) && !stored.isRemoved ? { ...stored, isRemoved: true } : stored }
}
