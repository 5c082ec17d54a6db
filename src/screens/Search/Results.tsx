import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import type { RemoteList } from '@/components/library/useRemoteList'
import { SongList } from '@/components/song/SongList'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import type { Song } from '@/types/song'

const SEARCH = { kind: 'search' } as const

const renderRow = (row: SongRowProps) => <SongRow {...row} hasHeart />

export function Results ({ list, isSearching }: { list: RemoteList<Song>, isSearching: boolean }) {
  const { items, failure, retry } = list
  useAnnouncement(isSearching || failure ? undefined : t.search.resultCount(items.length))

  if (items.length > 0 && !failure) return <SongList songs={items} origin={SEARCH} renderRow={renderRow} />
  if (isSearching) return <SkeletonRows />
  if (!failure) return <StateView icon='search' {...t.search.noResults} />

  const error = { isError: true, action: { label: t.common.retry, onPress: retry } }
  if (failure === 'unreachable') return <StateView icon='cloud-offline-outline' {...t.search.offline} {...error} />
  const words = failure === 'timeout' ? t.search.timedOut : t.search.failed
  return <StateView icon='alert-circle-outline' {...words} {...error} />
}
