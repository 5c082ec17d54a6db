import type { ComponentProps } from 'react'
import { Callout } from '@/components/common/Callout'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { TextButton } from '@/components/common/TextButton'
import { t } from '@/lang'
import { useIsOffline } from '@/store/network/hooks'
import type { RemoteList } from './useRemoteList'

const ROWS_IN_SHEET = 3

interface ListStateProps {
  list: RemoteList<unknown>
  subject: keyof typeof t.playlists.couldNotLoad
  empty?: ComponentProps<typeof StateView>
  isInSheet?: boolean
}

/** Stands in place of a list that has no rows to show, and says why. */
export function ListState ({ list: { isLoading, failure, retry }, subject, empty, isInSheet }: ListStateProps) {
  const isOffline = useIsOffline()
  const State = isInSheet ? StateMessage : StateView

  if (isLoading) return <SkeletonRows count={isInSheet ? ROWS_IN_SHEET : undefined} />
  if (!failure) return empty && <State {...empty} />
  // The offline banner holds the Retry.
  if (isOffline) return <State icon='cloud-offline' {...t.playlists.waiting} />
  return (
    <State
      isError
      icon='warning'
      title={t.playlists.couldNotLoad[subject]}
      message={t.playlists.readProblems[failure]}
      action={{ label: t.common.retry, onPress: retry }}
    />
  )
}

/** Goes above rows that stay up although their last read failed. */
export function ReadProblem ({ list: { items, isWhole, failure, retry } }: { list: RemoteList<unknown> }) {
  if (useIsOffline() || !failure || items.length === 0) return null
  return (
    <Callout icon='warning-outline' message={isWhole ? t.playlists.couldNotRefresh : t.playlists.couldNotLoadRest}>
      <TextButton label={t.common.retry} onPress={retry} />
    </Callout>
  )
}
