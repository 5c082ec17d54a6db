import { useHost } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { restorePurchases } from '@/core/purchases/buy'
import { useIsRestoring } from '@/store/purchases/hooks'

/** The Restore button's state, or nothing where there is no store to ask. */
export function useRestore () {
  const dispatch = useDispatch()
  const isBusy = useIsRestoring()
  return useHost().hasBilling ? { isBusy, onPress: () => { void dispatch(restorePurchases()) } } : undefined
}
