import { type ReactElement, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { Icon } from '@/components/common/Icon'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { useIsSeen } from '@/components/common/useIsSeen'
import { Overview } from '@/components/song/Overview'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { removePlay } from '@/core/history'
import { t } from '@/lang'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { DateHeading, ListTools, NothingYet } from './parts'
import { SwipeRow } from './SwipeRow'
import type { Recent } from './useRecent'

const REMOVE = { icon: 'trash-outline', label: t.liked.remove } as const

const REACTION_FILTERS = [
  { id: 'like', label: t.liked.likes, icon: 'heart' },
  { id: 'skip', label: t.liked.skips, icon: 'close' },
] as const

const skippedRow = (song: Song): Partial<SongRowProps> => ({
  status: t.liked.skipped,
  leading: (
    <View>
      <Artwork song={song} size={sizes.rowArtwork} />
      <View style={styles.skipMark}><Icon name='close' size='xs' tone='onAccent' /></View>
    </View>
  ),
})

function Plays ({ recent, header }: { recent: Recent, header: ReactElement | null }) {
  const { list, plays, reactions, history } = recent
  const dispatch = useDispatch()
  // Playing a row adds one at the top, so the second tap of a double tap would land on the row that moved under it.
  const haveRowsJustMoved = !useIsSeen(plays)

  const removeAt = useCallback(async (index: number) => {
    if (plays[index]) await dispatch(removePlay(plays[index]))
  }, [dispatch, plays])

  const menuItems = useCallback(
    (_: Song, index: number) => [{ ...REMOVE, isDestructive: true, onPress: () => removeAt(index) }],
    [removeAt],
  )

  const renderRow = useCallback((row: SongRowProps, index: number) => (
    <>
      <DateHeading at={plays[index]?.at} above={plays[index - 1]?.at} />
      <SwipeRow
        {...row}
        {...reactions.get(row.song.id) === 'skip' && skippedRow(row.song)}
        {...haveRowsJustMoved && { onPress: undefined, style: styles.untouchable }}
        hasHeart
        entryKey={String(plays[index]?.order)}
        removal={REMOVE}
        onRemove={() => removeAt(index)}
      />
    </>
  ), [plays, reactions, haveRowsJustMoved, removeAt])

  const placeholder = t.liked.searchRecent(history?.length ?? 0)
  return (
    <SongList
      {...list}
      menuItems={menuItems}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          <ListTools filter={{ ...recent.reactionFilter, label: t.liked.reactionFilter, options: REACTION_FILTERS }}>
            <SearchField {...recent.search} placeholder={placeholder} style={styles.search} />
          </ListTools>
          {plays.length > 0 && header}
        </>
      }
      ListEmptyComponent={<StateMessage icon='search' {...t.liked.noMatches} />}
    />
  )
}

export function RecentList (props: { recent: Recent, header: ReactElement | null }) {
  const { history, retry } = props.recent
  if (retry) return <StateView icon='alert-circle-outline' isError {...t.liked.playsUnreadable} action={retry} />
  if (!history) return <SkeletonRows />
  return history.length > 0 ? <Plays {...props} /> : <NothingYet icon='time' {...t.liked.noPlays} />
}

export function RecentOverview ({ recent: { list, history, isFiltered } }: { recent: Recent }) {
  const count = isFiltered ? t.common.matchCount : t.liked.playCount
  return <Overview {...list} caption={history && count(list.songs.length)} />
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  skipMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border * 2,
    borderColor: colors.page,
    backgroundColor: colors.cyan,
  },
})
