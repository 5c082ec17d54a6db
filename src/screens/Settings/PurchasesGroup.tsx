import { Badge } from '@/components/common/Badge'
import { usePurchase } from '@/components/purchases/usePurchase'
import { useRestore } from '@/components/purchases/useRestore'
import { t } from '@/lang'
import { Group } from './Group'
import { Line } from './Line'

const words = t.settings.purchases

export function PurchasesGroup () {
  const { note = words.removeAdsHint, isProblem, action } = usePurchase('remove_ads')
  const restore = useRestore()
  return (
    <Group title={words.title}>
      <Line
        icon='sparkles-outline'
        title={t.purchases.products.remove_ads}
        note={note}
        noteTone={isProblem ? 'pink' : undefined}
        accessory={action && <Badge label={action.label} />}
        isBusy={action?.isBusy}
        onPress={action?.onPress}
      />
      {restore && <Line icon='refresh-outline' title={t.purchases.restorePurchases} {...restore} />}
    </Group>
  )
}
