import { useEffect } from 'react'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { useDispatch } from '@/components/useDispatch'
import { loadOfflineLibrary } from '@/core/offline/load'
import { t } from '@/lang'
import { useOfflineStatus, useSortedTracks } from '@/store/offline/hooks'
import { Collection } from './Collection'
import { Empty } from './Empty'

export function Library () {
  const dispatch = useDispatch()
  const status = useOfflineStatus()
  const tracks = useSortedTracks()

  useEffect(() => { void dispatch(loadOfflineLibrary()) }, [dispatch])

  if (status === 'failed') {
    return <StateView isError icon='warning' {...t.offline.unreadable} action={{ label: t.common.retry, onPress: () => dispatch(loadOfflineLibrary()) }} />
  }
  if (tracks.length > 0) return <Collection tracks={tracks} />
  return status === 'loading' ? <SkeletonRows /> : <Empty />
}
