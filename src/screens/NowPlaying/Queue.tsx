import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { List } from '@/components/common/List'
import { SectionTitle } from '@/components/common/SectionTitle'
import { useLayout } from '@/components/common/useLayout'
import { SongRow } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { jumpInQueue } from '@/core/playback/transport'
import { t } from '@/lang'
import { useQueueIndex, useQueueOrigin, useQueueSongs } from '@/store/queue/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'

/** The songs in play order, with the current one kept in view. */
export function Queue () {
  const dispatch = useDispatch()
  const songs = useQueueSongs()
  const current = useQueueIndex()
  const isList = useQueueOrigin() !== undefined
  const isLaidOut = useRef(false)
  const { fontScale } = useLayout()
  const list = useRef<FlashListRef<Song>>(null)
  const renderItem = useCallback<ListRenderItem<Song>>(
    ({ item, index }) => <SongRow song={item} onPress={() => dispatch(jumpInQueue(index))} style={styles.row} />,
    [dispatch],
  )

  useEffect(() => {
    const inView = isLaidOut.current && list.current?.computeVisibleIndices()
    if (inView && (current <= inView.startIndex || current >= inView.endIndex)) void list.current?.scrollToIndex({ index: current })
  }, [current])

  return (
    <View testID='queue' style={[styles.queue, { maxHeight: (songs.length * sizes.row + sizes.rowArtwork) * Math.max(1, fontScale) }]}>
      <SectionTitle>{isList ? t.player.queuePlace(current + 1, songs.length) : t.player.queue}</SectionTitle>
      <List
        ref={list}
        data={songs}
        renderItem={renderItem}
        initialScrollIndex={current}
        onLoad={() => { isLaidOut.current = true }}
        // This scroll view keeps its drags from the sheet, which would take them as a wish to close.
        renderScrollComponent={ScrollView}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  queue: { flex: 1, overflow: 'hidden', marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.md, paddingTop: spacing.sm, borderRadius: radii.card, backgroundColor: colors.scrim },
  row: { paddingRight: spacing.lg },
})
