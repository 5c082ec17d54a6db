import { useLayoutEffect } from 'react'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useDispatch } from '@/components/useDispatch'
import { buy } from '@/core/purchases/buy'
import { loadProducts } from '@/core/purchases/products'
import { t } from '@/lang'
import { usePrice, usePurchaseStatus } from '@/store/purchases/hooks'
import type { PurchaseStatus } from '@/store/purchases/selectors'
import type { ProductId } from '@/types/billing'

const NOTES: Partial<Record<PurchaseStatus, string>> = t.purchases.notes

/** What to show for a product, wherever it is offered. */
export function usePurchase (id: ProductId) {
  const dispatch = useDispatch()
  const status = usePurchaseStatus(id)
  const price = usePrice(id)
  const note = NOTES[status]
  const isProblem = status === 'failed' || status === 'unreachable'

  // Before the first paint, so that Buy never flashes where there is no store.
  useLayoutEffect(() => { void dispatch(loadProducts()) }, [dispatch])
  useAnnouncement(isProblem || status === 'pending' ? note : undefined)

  // Buy stays while a purchase is pending, because a store says nothing when approval is refused.
  const action = {
    label: isProblem ? t.common.retry : t.purchases.buy(price),
    isBusy: status === 'loading' || status === 'buying',
    onPress: () => { void dispatch(status === 'unreachable' ? loadProducts() : buy(id)) },
  }
  return { status, price, note, isProblem, action: status === 'owned' || status === 'unavailable' ? undefined : action }
}
