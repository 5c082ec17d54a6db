import type { ScreenName } from '@/types/navigation'
import type { RootState } from '../reducer'
import { useSelector } from '../useSelector'
import { selectScreen } from './selectors'

export const useBootFailure = () => useSelector(state => state.app.failure ?? 'unreadable')

/** Whether this screen fills the window. A tab that was left stays mounted. */
export const useIsShown = (screen: ScreenName) => useSelector(state => selectScreen(state) === screen)

/** Once it has a value, it stands still while the screen is out of sight, so a swipe costs that screen nothing. */
export function useWhileShown<Value> (screen: ScreenName, select: (state: RootState) => Value | undefined) {
  const isShown = useIsShown(screen)
  return useSelector(select, (before, after) => before === after || (!isShown && before !== undefined))
}
