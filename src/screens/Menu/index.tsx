import { Sheet } from '@/components/common/Sheet'
import type { RouteProps } from '@/types/navigation'
import { MenuRow } from './MenuRow'

export function MenuScreen ({ title, subtitle, song, items }: RouteProps['Menu']) {
  return (
    <Sheet title={title} subtitle={subtitle} song={song}>
      {items.map(item => <MenuRow key={item.label} {...item} />)}
    </Sheet>
  )
}
