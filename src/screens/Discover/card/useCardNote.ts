import { t } from '@/lang'
import { useActiveFeed, useIsNew } from '@/store/feeds/hooks'
import type { Card, FeedKind } from '@/types/feed'
import type { IconName } from '@/types/icon'

export interface CardNote {
  icon: IconName
  text: string
  testID: string
}

function noteFor ({ song: { chartRank, releaseDate }, reason }: Card, kind: FeedKind): CardNote | undefined {
  if (reason) return { icon: 'sparkles', text: t.recommendations.reason(reason), testID: 'card-reason' }
  if (kind === 'chart' && chartRank) {
    return { icon: 'stats-chart', text: t.discover.rank(chartRank), testID: 'card-rank' }
  }
  if (kind === 'fresh' && releaseDate) {
    return { icon: 'calendar-clear-outline', text: t.discover.released(releaseDate), testID: 'card-released' }
  }
  return undefined
}

/** Why a card is in this deck (a mix's reason, a chart's rank, or how recent it is), and whether it has just come. */
export function useCardNote (card: Card): CardNote | undefined {
  const note = noteFor(card, useActiveFeed().kind)
  if (!useIsNew(card.song.id)) return note
  return { testID: 'card-new', ...note, icon: 'flash', text: t.discover.justArrived(note?.text) }
}
