import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { useDispatch } from '@/components/useDispatch'
import { sortTracksBy } from '@/core/offline/tracks'
import { t } from '@/lang'
import { useTrackOrder } from '@/store/offline/hooks'

const CHOICES = [{ order: 'date', icon: 'calendar-outline' }, { order: 'name', icon: 'text-outline' }] as const

export function SortButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const current = useTrackOrder()

  const openMenu = () => navigator.open('Menu', {
    title: t.offline.sortBy.title,
    items: CHOICES.map(({ order, icon }) => ({ icon, label: t.offline.sortBy[order], isSelected: order === current, onPress: () => dispatch(sortTracksBy(order)) })),
  })
  return <IconButton isFilled icon='swap-vertical' size='sm' label={t.offline.sort} onPress={openMenu} />
}
