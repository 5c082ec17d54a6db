import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { Heart } from '@/components/song/Heart'
import { SongList } from '@/components/song/SongList'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import type { Answer } from './useSearch'

const SEARCH = { kind: 'search' } as const

const renderRow = (row: SongRowProps) => <SongRow {...row} trailing={<Heart song={row.song} size='md' />} />

interface ResultsProps {
  answer: Answer | undefined
  isSearching: boolean
  onRetry: () => void
}

export function Results ({ answer, isSearching, onRetry }: ResultsProps) {
  const songs = answer && 'songs' in answer ? answer.songs : undefined
  useAnnouncement(songs && !isSearching ? t.search.resultCount(songs.length) : undefined)

  // The key starts each answer at its top.
  if (songs?.length) return <SongList key={answer?.question.term} songs={songs} origin={SEARCH} renderRow={renderRow} />
  if (isSearching) return <SkeletonRows />
  if (!answer) return <StateView icon='search' {...t.search.blank} />
  if ('songs' in answer) return <StateView icon='search' {...t.search.noResults} />

  const retry = { label: t.common.retry, onPress: onRetry }
  if (answer.failure === 'unreachable') return <StateView icon='cloud-offline-outline' isError {...t.search.offline} action={retry} />
  return <StateView icon='alert-circle-outline' isError {...answer.failure === 'timeout' ? t.search.timedOut : t.search.failed} action={retry} />
}
