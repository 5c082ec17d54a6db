import { useEffect } from 'react'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { useDispatch } from '@/components/useDispatch'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import { t } from '@/lang'
import { useLocalLibraryStatus, useSortedTracks } from '@/store/localLibrary/hooks'
import { Collection } from './Collection'
import { Empty } from './Empty'

export function Library () {
  const dispatch = useDispatch()
  const status = useLocalLibraryStatus()
  const tracks = useSortedTracks()

  useEffect(() => { void dispatch(loadLocalLibrary()) }, [dispatch])

  if (status === 'failed') {
    return <StateView isError icon='warning' {...t.localLibrary.unreadable} action={{ label: t.common.retry, onPress: () => dispatch(loadLocalLibrary()) }} />
  }
  if (tracks.length > 0) return <Collection tracks={tracks} />
  return status === 'loading' ? <SkeletonRows /> : <Empty />
}
