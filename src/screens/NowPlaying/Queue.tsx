import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { SectionTitle } from '@/components/common/SectionTitle'
import { useLayout } from '@/components/common/useLayout'
import { SongRow } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { jumpInQueue } from '@/core/playback/transport'
import { t } from '@/lang'
import { useIsShuffled, useQueueIndex, useQueueOrigin, useQueueSongs } from '@/store/queue/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'

const NO_ANCHOR = { disabled: true }

/** The songs in play order, opened at the current one. */
export function Queue () {
  const dispatch = useDispatch()
  const songs = useQueueSongs()
  const current = useQueueIndex()
  const isList = useQueueOrigin() !== undefined
  const { fontScale } = useLayout()
  const isShuffled = useIsShuffled()
  const renderItem = useCallback<ListRenderItem<Song>>(({ item, index }) => <SongRow song={item} onPress={() => dispatch(jumpInQueue(index))} />, [dispatch])

  return (
    <View testID='queue' style={[styles.queue, { maxHeight: (songs.length * sizes.row + sizes.rowArtwork) * Math.max(1, fontScale) }]}>
      <SectionTitle>{isList ? t.player.queuePlace(current + 1, songs.length) : t.player.queue}</SectionTitle>
      <FlashList
        key={String(isShuffled)}
        data={songs}
        renderItem={renderItem}
        initialScrollIndex={current}
        maintainVisibleContentPosition={NO_ANCHOR}
        // This scroll view keeps its drags from the sheet, which would take them as a wish to close.
        renderScrollComponent={ScrollView}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  queue: { flex: 1, overflow: 'hidden', marginHorizontal: spacing.lg, marginVertical: spacing.sm, paddingTop: spacing.sm, borderRadius: radii.card, backgroundColor: colors.scrim },
})
