import { useState, useTransition } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { connect, openSystemSettings } from '@/core/auth'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import type { IconName } from '@/types/icon'

interface AccessAdvice {
  icon: IconName
  title: string
  message: string
  action?: { label: string, isBusy?: boolean, onPress: () => void }
}

/**
 * What keeps this listener from full songs and playlists, and what they can do about it, as the props of a
 * `StateView`. A subscriber needs none.
 */
export function useAccessAdvice (): AccessAdvice | undefined {
  const dispatch = useDispatch()
  const access = useAccess()
  const [isBusy, startConnecting] = useTransition()
  const [hasTried, setHasTried] = useState(false)
  if (access === 'subscriber') return undefined

  const onPress = () => startConnecting(async () => {
    await dispatch(connect())
    setHasTried(true)
  })
  const action = { label: t.playlists.connect, isBusy, onPress }
  const settings = { label: t.playlists.openSystemSettings, onPress: () => dispatch(openSystemSettings()) }
  const words = t.playlists.access[access]
  const result = hasTried && { message: t.playlists.noSubscriptionFound }

  switch (access) {
    case 'notDetermined': return { ...words, icon: 'musical-notes', action }
    case 'noSubscription': return { ...words, ...result, icon: 'sparkles', action }
    case 'denied': return { ...words, icon: 'lock-closed', action: settings }
    case 'restricted': return { ...words, icon: 'headset' }
  }
}
