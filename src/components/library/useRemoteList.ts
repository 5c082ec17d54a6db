import { useEffect, useEffectEvent } from 'react'
import { useScreen } from '@/components/screen/ScreenContext'
import { kindOfFailure, type Listing, type QueryError } from '@/core/remoteLists'
import { useIsShown } from '@/store/app/hooks'
import { selectIsForeground } from '@/store/app/selectors'
import { useIsOffline } from '@/store/network/hooks'
import { useSelector } from '@/store/useSelector'
import type { MusicErrorKind } from '@/types/music'
import { msSince } from '@/utils/time'

/** A longer list takes more requests, so it is read again less often: 20,000 songs stay fresh for ten minutes. */
const FRESH_MS_PER_ITEM = 30

const NO_ITEMS: readonly never[] = []

/** What a query's hook returns. */
interface Query<Item> {
  data?: Listing<Item>
  error?: QueryError
  isError: boolean
  isFetching: boolean
  isUninitialized: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
}

export interface RemoteList<Item> {
  items: readonly Item[]
  /** It has been read to its end at least once. */
  isWhole: boolean
  /** More of it is on the way. */
  isLoading: boolean
  /** Why the last read failed. */
  failure?: MusicErrorKind
  retry: () => void
}

/**
 * A query's list as screens show it. One that is old or has failed is read again when it comes into view, and when the
 * app or the connection returns.
 */
export function useRemoteList<Item> (
  query: Query<Item>,
  { isInSheet = false, isOutdated = false } = {},
): RemoteList<Item> {
  const { data, error, isError, isFetching, isUninitialized, fulfilledTimeStamp = 0, refetch } = query
  const items = data?.items ?? NO_ITEMS
  const isWhole = data !== undefined && !data.isPartial
  const isInView = useIsShown(useScreen().name) || isInSheet
  const isForeground = useSelector(selectIsForeground)
  const isActive = !useIsOffline() && isInView && isForeground

  function retry () {
    if (!isFetching && !isUninitialized) refetch()
  }

  const refresh = useEffectEvent(() => {
    if (isError || isOutdated || msSince(fulfilledTimeStamp) >= items.length * FRESH_MS_PER_ITEM) retry()
  })
  useEffect(() => {
    if (isActive) refresh()
  }, [isActive, isOutdated])

  const failure = isError ? kindOfFailure(error) : undefined
  return { items, isWhole, isLoading: !isWhole && !isError, failure, retry }
}
