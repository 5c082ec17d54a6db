import { useMemo, useState } from 'react'
import type { Song } from '@/types/song'

/** Several rows of a list, chosen so that one action applies to all of them. */
export interface Selection {
  isActive: boolean
  /** In the list's order. A selected song that a search has since hidden is left out. */
  songs: readonly Song[]
  hasAll: boolean
  has: (song: Song) => boolean
  start: (song?: Song) => void
  toggle: (song: Song) => void
  toggleAll: () => void
  end: () => void
}

function toggled (ids: ReadonlySet<string> | undefined, id: string): Set<string> {
  const next = new Set(ids)
  if (!next.delete(id)) next.add(id)
  return next
}

/** Hand the result to a `SongList` and to the `SelectionBar` below it. */
export function useSelection (shown: readonly Song[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>()

  return useMemo(() => {
    const songs = ids ? shown.filter(song => ids.has(song.id)) : []
    const hasAll = songs.length > 0 && songs.length === shown.length
    return {
      isActive: ids !== undefined,
      songs,
      hasAll,
      has: song => ids?.has(song.id) ?? false,
      start: song => setIds(new Set(song && [song.id])),
      toggle: song => setIds(before => toggled(before, song.id)),
      toggleAll: () => setIds(new Set(hasAll ? [] : shown.map(song => song.id))),
      end: () => setIds(undefined),
    }
  }, [shown, ids])
}
