import { useEffect, useState } from 'react'
import { useDispatch } from '@/components/useDispatch'
import type { Thunk } from '@/core/context'
import { logError } from '@/core/log'
import { t } from '@/lang'

/** Reads from storage whenever that is needed. After a failure it returns the Retry button's props. */
export function useStoredList (read: () => Thunk<Promise<unknown>>, isNeeded: boolean) {
  const dispatch = useDispatch()
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (!isNeeded || hasFailed) return
    dispatch(read()).catch((error: unknown) => {
      dispatch(logError('reading Liked or Recent', error))
      setHasFailed(true)
    })
  }, [dispatch, read, isNeeded, hasFailed])

  return isNeeded && hasFailed ? { label: t.common.retry, onPress: () => setHasFailed(false) } : undefined
}
