import { useCallback, useRef } from 'react'
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native'
import { Segments } from '@/components/common/Segments'
import { useLayout } from '@/components/common/useLayout'
import { useDispatch } from '@/components/useDispatch'
import { chooseFeed } from '@/core/deck/feeds'
import { t } from '@/lang'
import { useActiveFeed, useFeeds } from '@/store/feeds/hooks'
import { sizes, spacing } from '@/theme'
import { type FeedKind, feedKindSchema } from '@/types/feed'
import { FeedOption } from './FeedOption'

const KINDS = feedKindSchema.options.map(kind => ({ value: kind, label: t.feeds.kinds[kind] }))

/** Segments for the kinds of feed, over a row of chips or, beside the deck, a list. */
export function FeedPicker ({ isSidebar }: { isSidebar: boolean }) {
  const dispatch = useDispatch()
  const { isShort } = useLayout()
  const active = useActiveFeed()
  const feeds = useFeeds().filter(feed => feed.kind === active.kind)
  const scroller = useRef<ScrollView>(null)
  const lastFeedIds = useRef<Partial<Record<FeedKind, string>>>({})

  /** Each kind reopens on the feed that it was left on. */
  function chooseKind (kind: FeedKind) {
    lastFeedIds.current[active.kind] = active.id
    dispatch(chooseFeed(lastFeedIds.current[kind] ?? kind))
  }

  /** A remembered feed may be far down the line. */
  const reveal = useCallback(({ x, y }: LayoutRectangle) => {
    const margin = isShort ? 0 : sizes.touch
    scroller.current?.scrollTo({ x: Math.max(0, x - margin * 3), y: Math.max(0, y - margin), animated: false })
  }, [isShort])

  return (
    <>
      <Segments options={KINDS} value={active.kind} onChange={chooseKind} style={styles.segments} />
      <ScrollView
        key={active.kind}
        ref={scroller}
        horizontal={!isSidebar}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isSidebar ? styles.lines : styles.chips}
      >
        {feeds.map(({ id, label }) => (
          <FeedOption
            key={id}
            id={id}
            label={label}
            isSelected={id === active.id}
            isInSidebar={isSidebar}
            onSelectedLayout={reveal}
          />
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  lines: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
