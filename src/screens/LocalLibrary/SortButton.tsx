import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { useDispatch } from '@/components/useDispatch'
import { sortTracksBy } from '@/core/localLibrary/tracks'
import { t } from '@/lang'
import { useTrackOrder } from '@/store/localLibrary/hooks'

const CHOICES = [{ order: 'date', icon: 'calendar-outline' }, { order: 'name', icon: 'text-outline' }] as const

export function SortButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const current = useTrackOrder()

  const openMenu = () => navigator.open('Menu', {
    title: t.localLibrary.sortBy.title,
    items: CHOICES.map(({ order, icon }) => ({ icon, label: t.localLibrary.sortBy[order], isSelected: order === current, onPress: () => dispatch(sortTracksBy(order)) })),
  })
  return <IconButton isFilled icon='swap-vertical' size='sm' label={t.localLibrary.sort} onPress={openMenu} />
}
