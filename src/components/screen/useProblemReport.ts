import { useEffect, useRef } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'

/**
 * For work that may outlast its sheet or dialog: a problem is shown there while it is open, and in a toast after that.
 * A screen unmounts well after it starts to leave, so it calls `onLeave` to say when.
 */
export function useProblemReport () {
  const dispatch = useDispatch()
  const isOpen = useRef(false)

  useEffect(() => {
    isOpen.current = true
    return () => { isOpen.current = false }
  }, [])

  return {
    onLeave () { isOpen.current = false },
    report (problem: string, showInPlace: (problem: string) => void) {
      if (isOpen.current) showInPlace(problem)
      else dispatch(notify(problem))
    },
  }
}
