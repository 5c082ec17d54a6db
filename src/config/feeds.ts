import { feeds as labels } from '@/lang/en/feeds'
import type { FeedDefinition, FeedKind } from '@/types/feed'
import { ALL_NEW } from '../../common/feeds/definitions'

// The catalog lists its own feeds. These are the decks that the app adds.

export const FIRST_FEED = ALL_NEW

/** The id under which fetching the list of feeds is tracked. */
export const FEED_LIST = 'feed-list'

const withoutQuery = (id: string, kind: FeedKind, label: string): FeedDefinition =>
  ({ ...FIRST_FEED, id, kind, label, query: '' })

export const FOR_YOU = withoutQuery('fresh-for-you', 'fresh', labels.forYou)
export const MORE_LIKE_THIS = withoutQuery('more-like-this', 'fresh', labels.moreLikeThis)

/** A mix's cards are picked on the device, from the songs of the catalog's feeds. */
export const isMix = (feed: FeedDefinition): boolean => feed === FOR_YOU || feed === MORE_LIKE_THIS

/** What is open while the listener looks at a kind of feed that the catalog has none of. */
export const emptyKind = (kind: FeedKind): FeedDefinition => withoutQuery(kind, kind, labels.kinds[kind])
