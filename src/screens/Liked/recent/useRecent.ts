import { useMemo } from 'react'
import { useHistory } from '@/store/history/hooks'

export const RECENT = { kind: 'recent' } as const

export function useRecent () {
  const plays = useHistory()
  const songs = useMemo(() => plays?.map(play => play.snapshot) ?? [], [plays])
  return { plays, songs }
}
