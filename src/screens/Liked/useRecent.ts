import { useMemo, useState } from 'react'
import { useReactionKinds } from '@/components/song/useReactionKinds'
import { searchEntries } from '@/core/arrangeSongs'
import { loadHistory } from '@/core/history'
import { useHistory } from '@/store/history/hooks'
import type { HistoryEntry } from '@/types/playback'
import { useStoredList } from './useStoredList'

const ORIGIN = { kind: 'recent' } as const
const NO_PLAYS: readonly HistoryEntry[] = []

const songsOf = (plays: readonly HistoryEntry[]) => plays.map(play => play.snapshot)

/** Recent as it is on show. It reads nothing until its segment `isOpen`. */
export function useRecent (isOpen: boolean) {
  const history = useHistory()
  const retry = useStoredList(loadHistory, isOpen && history === undefined)
  const all = isOpen && history ? history : NO_PLAYS
  const reactions = useReactionKinds(useMemo(() => songsOf(all), [all]))

  const [query, setQuery] = useState('')
  const [reactionKind, setReactionKind] = useState<string>()

  const plays = useMemo(() => {
    const found = searchEntries(all, query)
    return reactionKind ? found.filter(play => reactions.get(play.songId) === reactionKind) : found
  }, [all, query, reactionKind, reactions])
  const songs = useMemo(() => songsOf(plays), [plays])

  return {
    list: { songs, origin: ORIGIN },
    plays,
    reactions,
    /** Every play, or `undefined` until they have been read. */
    history,
    isFiltered: query.trim() !== '' || reactionKind !== undefined,
    retry,
    search: { value: query, onChangeText: setQuery },
    reactionFilter: { value: reactionKind, onChange: setReactionKind },
  }
}

export type Recent = ReturnType<typeof useRecent>
