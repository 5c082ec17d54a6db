import { useCallback, useEffect } from 'react'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import type { Thunk } from '@/core/context'
import { useIsShown } from '@/store/app/hooks'
import type { RemoteList } from '@/store/library/remoteList'

/** Reads a list when its screen comes into view, and whenever it falls due there. Returns the action for Retry. */
export function useReading (list: RemoteList<unknown>, load: () => Thunk<Promise<void>>, { isInSheet = false } = {}): () => void {
  const dispatch = useDispatch()
  const isInView = useIsShown(useScreen().name) || isInSheet
  const read = useCallback(() => { void dispatch(load()) }, [dispatch, load])

  useEffect(() => {
    if (isInView) read()
  }, [isInView, read])

  useEffect(() => {
    if (isInView && list.status === 'due') read()
  }, [isInView, list, read])

  return read
}
