import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/common/Icon'
import { List } from '@/components/common/List'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { useOpenGroup } from '@/components/localLibrary/useLocalLibrary'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useGroups, useLocalLibraryStatus } from '@/store/localLibrary/hooks'
import { spacing } from '@/theme'
import { createSearch } from '../../../common/matching/search'
import { GroupRow, GroupTile } from './GroupItems'
import { NewMixButton } from './MixButtons'

const MIN_TILE_WIDTH = 172
const MIN_COLUMNS = 2
const CHEVRON = <Icon name='chevron-forward' size='sm' tone='secondary' />

const groupSearch = createSearch<TrackGroup>(({ name, artist }) => [name, artist])

/** Albums are a grid wherever a cover fits in the height. Artists and mixes are one only on a tablet. */
function useGrid (kind: TrackGroup['kind']) {
  const { width, isWide, isShort } = useLayout()
  const { left, right } = useSafeAreaInsets()
  if (isShort || (kind !== 'localAlbum' && !isWide)) return { columns: 1 }

  const room = width - left - right - 2 * spacing.sm
  const columns = Math.max(MIN_COLUMNS, Math.floor(room / MIN_TILE_WIDTH))
  return { columns, tileWidth: Math.floor(room / columns) }
}

/** All the albums, artists or mixes that match a query. */
export function GroupList ({ kind, query }: { kind: TrackGroup['kind'], query: string }) {
  const words = t.localLibrary.groups[kind]
  const openGroup = useOpenGroup()
  const status = useLocalLibraryStatus()
  const { columns, tileWidth } = useGrid(kind)
  const all = useGroups(kind)
  const groups = useMemo(() => groupSearch.filter(all, query), [all, query])

  const list = useRef<FlashListRef<TrackGroup>>(null)
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query])

  const renderGroup = useCallback<ListRenderItem<TrackGroup>>(({ item }) => tileWidth
    ? <GroupTile group={item} width={tileWidth} />
    : <GroupRow group={item} accessory={CHEVRON} onPress={() => openGroup(item.kind, item.id)} />,
  [tileWidth, openGroup])

  if (status === 'loading') return <SkeletonRows />
  if (all.length === 0) return <StateView icon='albums' {...t.localLibrary.noAlbums} />

  const header = (
    <View style={[styles.header, columns === 1 && styles.gutter]}>
      <Text variant='note' tone='secondary'>{words.count(groups.length)}</Text>
      {kind === 'mix' && <NewMixButton />}
    </View>
  )
  return (
    <List
      key={columns}
      ref={list}
      data={groups}
      numColumns={columns}
      renderItem={renderGroup}
      ListHeaderComponent={header}
      ListEmptyComponent={<StateMessage icon='search' {...words.noMatches} />}
      contentContainerStyle={columns > 1 && styles.gutter}
      keyboardShouldPersistTaps='handled'
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  )
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: spacing.md,
    marginRight: spacing.sm,
    marginBottom: spacing.sm,
  },
})
