import { useCallback, useEffect } from 'react'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import type { Thunk } from '@/core/context'
import { useIsShown } from '@/store/app/hooks'
import { useLibraryOwner } from '@/store/library/hooks'
import type { RemoteList } from '@/store/library/remoteList'

/** Reads a list when its screen comes into view or the subscription changes, and whenever it falls due there. Returns the action for Retry. */
export function useReading (list: RemoteList<unknown>, load: () => Thunk<Promise<void>>, { isInSheet = false } = {}): () => void {
  const dispatch = useDispatch()
  const owner = useLibraryOwner()
  const isInView = useIsShown(useScreen().name) || isInSheet
  const read = useCallback(() => { void dispatch(load()) }, [dispatch, load])

  useEffect(() => {
    if (isInView) read()
  }, [isInView, owner, read])

  useEffect(() => {
    if (isInView && list.status === 'due') read()
  }, [isInView, list, read])

  return read
}
