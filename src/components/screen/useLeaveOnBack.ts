import { useCallback } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { t } from '@/lang'
import { useBackButton } from './useBackButton'

/**
 * Has Android's Back leave a sheet or a dialog.
 * With a draft it asks first, since people also press Back to put the keyboard away.
 */
export function useLeaveOnBack (leave: () => void, hasDraft = false): void {
  const navigator = useNavigator()
  const askFirst = useCallback(() => {
    navigator.open('Confirm', { ...t.navigation.discard, onConfirm: leave })
  }, [navigator, leave])

  useBackButton(hasDraft ? askFirst : leave)
}
