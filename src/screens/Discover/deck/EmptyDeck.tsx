import { Button } from '@/components/common/Button'
import { StateView } from '@/components/common/StateView'
import { useDispatch } from '@/components/useDispatch'
import { retryFeed } from '@/core/deck/feeds'
import { t } from '@/lang'
import { useActiveFeed } from '@/store/feeds/hooks'
import type { DeckStatus } from '@/store/feeds/selectors'
import { useUndoableSwipe } from '@/store/reactions/hooks'
import type { FeedKind } from '@/types/feed'

const { discover, common } = t

// Offline, Retry is on the banner.
const STATES = {
  exhausted: { icon: 'checkmark-done', title: discover.exhausted, retryLabel: discover.checkAgain },
  offline: {
    icon: 'cloud-offline-outline',
    title: discover.offline,
    message: discover.offlineHint,
    retryLabel: undefined,
  },
  timeout: {
    icon: 'time-outline',
    title: discover.failed,
    message: discover.timeoutHint,
    isError: true,
    retryLabel: common.retry,
  },
  failed: {
    icon: 'alert',
    title: discover.failed,
    message: discover.failedHint,
    isError: true,
    retryLabel: common.retry,
  },
} as const

const noFeedsOf = (kind: FeedKind) =>
  ({ icon: 'albums-outline', ...discover.noFeeds[kind], retryLabel: discover.checkAgain }) as const

interface EmptyDeckProps {
  status: Exclude<DeckStatus, 'ready' | 'loading'>
  onUndo: () => void
}

/** Why there are no cards. The swipe that took the last one can still be undone from here. */
export function EmptyDeck ({ status, onUndo }: EmptyDeckProps) {
  const dispatch = useDispatch()
  const canUndo = useUndoableSwipe() !== undefined
  const { kind } = useActiveFeed()
  const { retryLabel, ...state } = status === 'noFeeds' ? noFeedsOf(kind) : STATES[status]
  const action = retryLabel === undefined ? undefined : { label: retryLabel, onPress: () => dispatch(retryFeed()) }
  return (
    <StateView {...state} action={action}>
      {canUndo && <Button variant='plain' icon='arrow-undo' label={common.undo} onPress={onUndo} />}
    </StateView>
  )
}
