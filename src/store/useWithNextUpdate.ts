import { useCallback } from 'react'
import { useStore } from 'react-redux'

/** Has a change of a component's own state wait for the store's next update, so that one render draws both. */
export function useWithNextUpdate () {
  const store = useStore()
  return useCallback((change: () => void) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe()
      change()
    })
  }, [store])
}
