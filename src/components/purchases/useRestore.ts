import { useDispatch } from '@/components/useDispatch'
import { restorePurchases } from '@/core/purchases/restore'
import { useHasStore, useIsRestoring } from '@/store/purchases/hooks'

/** The Restore button's state, or nothing where there is no store to ask. */
export function useRestore () {
  const dispatch = useDispatch()
  const isBusy = useIsRestoring()
  return useHasStore() ? { isBusy, onPress: () => { void dispatch(restorePurchases()) } } : undefined
}
