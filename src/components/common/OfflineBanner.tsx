import { useTransition } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { retryConnection } from '@/core/network'
import { t } from '@/lang'
import { useIsOffline } from '@/store/network/hooks'
import { Callout } from './Callout'
import { TextButton } from './TextButton'

/** Draws nothing while the app is online. `onRetry` repeats the screen's own request. */
export function OfflineBanner ({ onRetry }: { onRetry?: () => void }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isOffline = useIsOffline()
  const [isRetrying, startRetry] = useTransition()
  if (!isOffline) return null

  function retry () {
    onRetry?.()
    startRetry(() => dispatch(retryConnection()))
  }

  return (
    <Callout testID='offline-banner' icon='cloud-offline-outline' message={t.common.offline}>
      <TextButton label={t.common.offlineLibrary} onPress={() => navigator.selectTab('LocalLibrary')} />
      <TextButton label={t.common.retry} isBusy={isRetrying} onPress={retry} />
    </Callout>
  )
}
