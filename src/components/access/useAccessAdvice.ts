import { useTransition } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { connect, openSystemSettings } from '@/core/auth'
import { checkSubscription } from '@/core/library/checkSubscription'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import type { IconName } from '@/types/icon'

interface AccessAdvice {
  icon: IconName
  title: string
  message: string
  action?: { label: string, isBusy?: boolean, onPress: () => void }
}

/** What keeps this listener from full songs and playlists, and what they can do about it, as the props of a `StateView`. A subscriber needs none. */
export function useAccessAdvice (): AccessAdvice | undefined {
  const dispatch = useDispatch()
  const access = useAccess()
  const [isBusy, startConnecting] = useTransition()
  if (access === 'subscriber') return undefined

  const words = t.playlists.access[access]
  const connectBy = (thunk: typeof connect) => ({ label: t.playlists.connect, isBusy, onPress: () => startConnecting(() => dispatch(thunk())) })
  switch (access) {
    case 'notDetermined': return { ...words, icon: 'musical-notes', action: connectBy(connect) }
    case 'noSubscription': return { ...words, icon: 'sparkles', action: connectBy(checkSubscription) }
    case 'denied': return { ...words, icon: 'lock-closed', action: { label: t.playlists.openSystemSettings, onPress: () => dispatch(openSystemSettings()) } }
    case 'restricted': return { ...words, icon: 'headset' }
  }
}
