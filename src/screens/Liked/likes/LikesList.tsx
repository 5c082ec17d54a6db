import { type ReactElement, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { unlike } from '@/core/reactions/react'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { NothingYet } from '../NothingYet'
import { SwipeRow } from '../SwipeRow'
import { LIKED, type Likes } from './useLikes'

const UNLIKE = { icon: 'heart-dislike-outline', label: t.common.unlike } as const
const UNREADABLE = { icon: 'alert-circle-outline', isError: true, ...t.liked.likesUnreadable } as const

export function LikesList ({ likes, header }: { likes: Likes, header: ReactElement | null }) {
  const { songs, total, hasAny, isComplete, query, setQuery, play, retry } = likes
  const dispatch = useDispatch()

  const renderRow = useCallback((row: SongRowProps, index: number) => (
    <SwipeRow {...row} entryKey={row.song.id} removal={UNLIKE} onPress={() => play(index)} onRemove={() => dispatch(unlike(row.song))} />
  ), [dispatch, play])

  if (!hasAny) {
    if (retry) return <StateView {...UNREADABLE} action={retry} />
    return isComplete ? <NothingYet icon='heart' {...t.liked.noLikes} /> : <SkeletonRows />
  }

  return (
    <SongList
      songs={songs}
      origin={LIKED}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          <SearchField placeholder={t.liked.search(total)} value={query} onChangeText={setQuery} style={styles.search} />
          {songs.length > 0 && header}
          {retry && <StateMessage {...UNREADABLE} action={retry} />}
        </>
      }
      ListEmptyComponent={isComplete ? <StateMessage icon='search' {...t.liked.noMatches} /> : null}
      ListFooterComponent={isComplete || retry ? null : <SkeletonRows count={2} />}
    />
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
