import { useEffect } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { t } from '@/lang'
import { useScreen } from './ScreenContext'

/** Has Android's Back leave a sheet or a dialog. With a draft it asks first, since people also press Back to put the keyboard away. */
export function useLeaveOnBack (leave: () => void, hasDraft = false): void {
  const navigator = useNavigator()
  const { setBackAction } = useScreen()

  useEffect(() => {
    setBackAction(hasDraft ? () => navigator.open('Confirm', { ...t.navigation.discard, onConfirm: leave }) : leave)
    return () => setBackAction(undefined)
  }, [navigator, setBackAction, leave, hasDraft])
}
