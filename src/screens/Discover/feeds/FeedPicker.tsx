import { useRef } from 'react'
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Segments } from '@/components/common/Segments'
import { sizes, spacing } from '@/theme'
import { FeedLine } from './FeedLine'
import { useFeedChoice } from './useFeedChoice'

/** Segments for the kinds of feed, over a row of chips or, beside the deck, a list. */
export function FeedPicker ({ isSidebar }: { isSidebar: boolean }) {
  const { kinds, feeds } = useFeedChoice()
  const scroller = useRef<ScrollView>(null)
  const Option = isSidebar ? FeedLine : Chip

  /** A remembered feed may be far down the line. */
  function reveal ({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - sizes.touch * 3), y: Math.max(0, layout.y - sizes.touch), animated: false })
  }

  return (
    <View style={isSidebar && styles.sidebar}>
      <Segments {...kinds} style={styles.segments} />
      <ScrollView key={kinds.value} ref={scroller} horizontal={!isSidebar} showsHorizontalScrollIndicator={false} contentContainerStyle={isSidebar ? styles.lines : styles.chips}>
        {feeds.map(({ id, ...feed }) => <Option key={id} onLayout={event => feed.isSelected && reveal(event)} {...feed} />)}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar },
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  lines: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
