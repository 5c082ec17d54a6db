import type { ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { IconButton } from '@/components/common/IconButton'
import { List } from '@/components/common/List'
import { SectionTitle } from '@/components/common/SectionTitle'
import { useIsSeen } from '@/components/common/useIsSeen'
import { useLayout } from '@/components/common/useLayout'
import { useReorder } from '@/components/reorder/useReorder'
import { SongRow } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { playCard } from '@/core/deck/play'
import { playEntry } from '@/core/playback/list'
import { moveInQueue, removeFromQueue } from '@/core/playback/queue'
import { t } from '@/lang'
import { useCards } from '@/store/feeds/hooks'
import { useQueue } from '@/store/queue/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Card } from '@/types/feed'
import type { Song } from '@/types/song'

/** The deck decides the order of its cards, so these rows can't be moved. */
function CardRows ({ cards, areUpcoming = false }: { cards: readonly Card[], areUpcoming?: boolean }) {
  const dispatch = useDispatch()
  return cards.map(({ song }) => (
    <SongRow
      key={song.id}
      song={song}
      isDuplicate={() => areUpcoming}
      onPress={() => dispatch(playCard(song.id))}
      style={styles.cardRow}
    />
  ))
}

function RemoveButton ({ song, onPress }: { song: Song, onPress: () => void }) {
  const label = t.player.removeFromQueue(song.title)
  return <IconButton icon='remove-circle-outline' size='sm' tone='secondary' label={label} onPress={onPress} />
}

/** The songs in play order, with the current one kept in view. Without a list, the deck's cards lie around them. */
export function Queue () {
  const dispatch = useDispatch()
  const { fontScale } = useLayout()
  const { origin, entries, index: current } = useQueue()
  const deck = useCards()
  const cards = origin ? [] : deck
  const cardsBefore = current < 0 ? 1 : 0

  const songs = useMemo(() => entries.map(entry => entry.song), [entries])
  const move = useCallback((from: number, to: number) => {
    if (entries[from]) dispatch(moveInQueue(entries[from].key, to))
  }, [dispatch, entries])
  const { listProps, renderRow, liftedRow } = useReorder(songs, move)

  // The second tap of a double tap would land on the row that has moved up.
  const isSeen = useIsSeen(entries.length)
  const remove = useCallback((index: number) => {
    if (isSeen && entries[index]) dispatch(removeFromQueue(entries[index].key))
  }, [dispatch, entries, isSeen])

  const renderItem = useCallback<ListRenderItem<Song>>(({ item: song, index }) => renderRow({
    song,
    isDuplicate: () => index !== current,
    onPress: () => dispatch(playEntry(index)),
    trailing: index !== current && <RemoveButton song={song} onPress={() => remove(index)} />,
  }, index), [dispatch, renderRow, remove, current])

  const isLaidOut = useRef(false)
  const showCurrent = useEffectEvent(() => {
    const list = listProps.ref.current
    const inView = isLaidOut.current && current >= 0 && list?.computeVisibleIndices()
    if (!inView || (current > inView.startIndex && current < inView.endIndex)) return
    void list?.scrollToIndex({ index: current })
  })
  const currentKey = entries[current]?.key
  useEffect(() => showCurrent(), [currentKey])

  const maxHeight = ((songs.length + cards.length) * sizes.row + sizes.rowArtwork) * Math.max(1, fontScale)
  return (
    <View testID='queue' style={[styles.queue, { maxHeight }]}>
      <SectionTitle>{origin ? t.player.queuePlace(current + 1, songs.length) : t.player.queue}</SectionTitle>
      <View style={styles.rows}>
        <List
          {...listProps}
          data={songs}
          renderItem={renderItem}
          initialScrollIndex={current > 0 ? current : undefined}
          onLoad={() => { isLaidOut.current = true }}
          ListHeaderComponent={<CardRows cards={cards.slice(0, cardsBefore)} />}
          ListFooterComponent={<CardRows cards={cards.slice(cardsBefore)} areUpcoming />}
          // This scroll view keeps its drags from the sheet, which would take them as a wish to close.
          renderScrollComponent={ScrollView}
        />
        {liftedRow}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  queue: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  rows: { flex: 1 },
  cardRow: { paddingRight: spacing.lg },
})
