import type { ComponentProps } from 'react'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage, StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import type { RemoteList } from '@/store/library/remoteList'
import { useIsOffline } from '@/store/network/hooks'

const ROWS_IN_SHEET = 3

interface ListStateProps {
  list: RemoteList<unknown>
  subject: keyof typeof t.playlists.couldNotLoad
  empty?: ComponentProps<typeof StateView>
  isInSheet?: boolean
  onRetry: () => void
}

/** Stands in place of a list that has no rows to show, and says why. */
export function ListState ({ list: { status, error = 'failed', isWhole }, subject, empty, isInSheet, onRetry }: ListStateProps) {
  const isOffline = useIsOffline()
  const State = isInSheet ? StateMessage : StateView

  if (status !== 'failed') return isWhole ? empty && <State {...empty} /> : <SkeletonRows count={isInSheet ? ROWS_IN_SHEET : undefined} />
  // The offline banner holds the Retry.
  if (isOffline) return <State icon='cloud-offline' {...t.playlists.waiting} />
  return (
    <State
      isError
      icon='warning'
      title={t.playlists.couldNotLoad[subject]}
      message={t.playlists.readProblems[error]}
      action={{ label: t.common.retry, onPress: onRetry }}
    />
  )
}
