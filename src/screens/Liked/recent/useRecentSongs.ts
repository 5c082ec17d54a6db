import { useMemo } from 'react'
import { useHistory } from '@/store/history/hooks'

export const RECENT = { kind: 'recent' } as const

export function useRecentSongs () {
  const plays = useHistory()
  return useMemo(() => plays?.map(play => play.snapshot) ?? [], [plays])
}
