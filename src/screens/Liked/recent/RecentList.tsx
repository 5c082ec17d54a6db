import { type ReactElement, useCallback } from 'react'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { loadHistory, removePlay } from '@/core/history'
import { t } from '@/lang'
import type { Song } from '@/types/song'
import { NothingYet } from '../NothingYet'
import { SwipeRow } from '../SwipeRow'
import { useStoredList } from '../useStoredList'
import { RECENT, useRecent } from './useRecent'

const REMOVE = { icon: 'trash-outline', label: t.liked.remove } as const

export function RecentList ({ header }: { header: ReactElement | null }) {
  const dispatch = useDispatch()
  const { plays, songs } = useRecent()
  const retry = useStoredList(loadHistory, plays === undefined)

  const removeAt = useCallback(async (index: number) => {
    if (plays?.[index]) await dispatch(removePlay(plays[index]))
  }, [dispatch, plays])

  const menuItems = useCallback((_: Song, index: number) => [{ ...REMOVE, isDestructive: true, onPress: () => removeAt(index) }], [removeAt])
  const renderRow = useCallback((row: SongRowProps, index: number) => (
    <SwipeRow {...row} entryKey={String(plays?.[index]?.order)} removal={REMOVE} onRemove={() => removeAt(index)} />
  ), [plays, removeAt])

  if (retry) return <StateView icon='alert-circle-outline' isError {...t.liked.playsUnreadable} action={retry} />
  if (!plays) return <SkeletonRows />
  if (plays.length === 0) return <NothingYet icon='time' {...t.liked.noPlays} />
  return <SongList songs={songs} origin={RECENT} menuItems={menuItems} renderRow={renderRow} ListHeaderComponent={header} />
}
