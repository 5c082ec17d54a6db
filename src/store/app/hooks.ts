import type { ScreenName } from '@/types/navigation'
import { useSelector } from '../useSelector'
import { selectScreen } from './selectors'

export const useBootFailure = () => useSelector(state => state.app.failure ?? 'unreadable')

/** Whether this screen fills the window. A tab that was left stays mounted. */
export const useIsShown = (screen: ScreenName) => useSelector(state => selectScreen(state) === screen)
