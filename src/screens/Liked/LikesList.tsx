import { type ReactElement, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { SONG_ORDERS, type SongOrder } from '@/core/arrangeSongs'
import { unlike } from '@/core/reactions/react'
import { t } from '@/lang'
import type { IconName } from '@/types/icon'
import { DateHeading, ListTools, NothingYet } from './parts'
import { SwipeRow } from './SwipeRow'
import type { Likes } from './useLikes'

const UNLIKE = { icon: 'heart-dislike-outline', label: t.common.unlike } as const
const UNREADABLE = { icon: 'alert-circle-outline', isError: true, ...t.liked.likesUnreadable } as const

const ORDER_ICONS: Record<SongOrder, IconName> = {
  newest: 'calendar-outline',
  oldest: 'hourglass-outline',
  title: 'text-outline',
  artist: 'person-outline',
  album: 'disc-outline',
}

function SortButton ({ order: current, onChange }: Likes['sort']) {
  const navigator = useNavigator()
  const openMenu = () => navigator.open('Menu', {
    title: t.liked.sortBy,
    items: SONG_ORDERS.map(order => ({
      icon: ORDER_ICONS[order],
      label: t.liked.orders[order],
      isSelected: order === current,
      onPress: () => onChange(order),
    })),
  })
  const tone = current === 'newest' ? 'text' : 'cyan'
  return <IconButton isFilled icon='swap-vertical' size='sm' tone={tone} label={t.liked.sort} onPress={openMenu} />
}

export function LikesList ({ likes, header }: { likes: Likes, header: ReactElement | null }) {
  const { list, entries, selection, isComplete, retry, sort } = likes
  const dispatch = useDispatch()
  const isByDate = sort.order === 'newest' || sort.order === 'oldest'

  const renderRow = useCallback((row: SongRowProps, index: number) => (
    <>
      {isByDate && <DateHeading at={entries[index]?.at} above={entries[index - 1]?.at} />}
      <SwipeRow {...row} entryKey={row.song.id} removal={UNLIKE} onRemove={() => dispatch(unlike(row.song))} />
    </>
  ), [dispatch, entries, isByDate])

  if (!likes.hasAny) {
    if (retry) return <StateView {...UNREADABLE} action={retry} />
    return isComplete ? <NothingYet icon='heart' {...t.liked.noLikes} /> : <SkeletonRows />
  }

  return (
    <SongList
      {...list}
      selection={selection}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          <ListTools filter={{ ...likes.genreFilter, label: t.liked.genreFilter }}>
            <SearchField {...likes.search} placeholder={t.liked.search(likes.total)} style={styles.search} />
            <SortButton {...sort} />
          </ListTools>
          {entries.length > 0 && header}
          {retry && <StateMessage {...UNREADABLE} action={retry} />}
        </>
      }
      ListEmptyComponent={isComplete ? <StateMessage icon='search' {...t.liked.noMatches} /> : null}
      ListFooterComponent={isComplete || retry ? null : <SkeletonRows count={2} />}
    />
  )
}

const styles = StyleSheet.create({
  search: { flex: 1 },
})
