import { useRef } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { chooseFeed } from '@/core/deck/feeds'
import { t } from '@/lang'
import { useActiveFeed, useFeeds } from '@/store/feeds/hooks'
import { type FeedKind, feedKindSchema } from '@/types/feed'

const KINDS = feedKindSchema.options.map(kind => ({ value: kind, label: t.feeds.kinds[kind] }))

/** The three kinds of feed, and the feeds of the current kind. Each kind reopens on the feed that it was left on. */
export function useFeedChoice () {
  const dispatch = useDispatch()
  const active = useActiveFeed()
  const feeds = useFeeds()
  const feedsOf = (kind: FeedKind) => feeds.filter(feed => feed.kind === kind)
  const leftOn = useRef<Partial<Record<FeedKind, string>>>({})

  function chooseKind (kind: FeedKind) {
    leftOn.current[active.kind] = active.id
    const feedId = leftOn.current[kind] ?? feedsOf(kind)[0]?.id
    if (feedId) dispatch(chooseFeed(feedId))
  }

  return {
    kinds: { options: KINDS, value: active.kind, onChange: chooseKind },
    feeds: feedsOf(active.kind).map(({ id, label }) => ({ id, label, isSelected: id === active.id, onPress: () => dispatch(chooseFeed(id)) })),
  }
}
