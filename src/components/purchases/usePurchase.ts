import { useHost } from '@/components/AppProviders'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useDispatch } from '@/components/useDispatch'
import { buy, productsQuery } from '@/core/purchases/buy'
import { t } from '@/lang'
import { usePurchaseState } from '@/store/purchases/hooks'
import type { ProductId } from '@/types/billing'

type Availability = 'forSale' | 'loading' | 'unreachable' | 'unavailable'

function useOffer (id: ProductId): { availability: Availability, price?: string, refetch: () => unknown } {
  const { hasBilling } = useHost()
  const { data, isError, refetch } = productsQuery.useQuery(undefined, { skip: !hasBilling })
  const price = data?.find(product => product.id === id)?.price
  if (price) return { availability: 'forSale', price, refetch }
  if (data || !hasBilling) return { availability: 'unavailable', refetch }
  return { availability: isError ? 'unreachable' : 'loading', refetch }
}

/** What to show for a product, wherever it is offered. */
export function usePurchase (id: ProductId) {
  const dispatch = useDispatch()
  const { availability, price, refetch } = useOffer(id)
  const status = usePurchaseState(id) ?? availability
  const notes: Partial<Record<typeof status, string>> = t.purchases.notes
  const note = notes[status]
  const isProblem = status === 'failed' || status === 'unreachable'
  useAnnouncement(isProblem || status === 'pending' ? note : undefined)

  // Buy stays while a purchase is pending, because a store says nothing when approval is refused.
  const action = {
    label: isProblem ? t.common.retry : t.purchases.buy(price),
    isBusy: status === 'loading' || status === 'buying',
    onPress () {
      if (status === 'unreachable') refetch()
      else void dispatch(buy(id))
    },
  }
  return { status, price, note, isProblem, action: status === 'owned' || status === 'unavailable' ? undefined : action }
}
