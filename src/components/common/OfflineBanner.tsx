import { useTransition } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { retryConnection } from '@/core/network'
import { t } from '@/lang'
import { useIsOffline } from '@/store/network/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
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
    <View testID='offline-banner' aria-live='polite' style={styles.banner}>
      <Icon name='cloud-offline-outline' size='sm' tone='pink' />
      <Text variant='note' weight='medium' isTight style={styles.message}>{t.common.offline}</Text>
      <TextButton label={t.common.offlineLibrary} onPress={() => navigator.selectTab('Offline')} />
      <TextButton label={t.common.retry} isBusy={isRetrying} onPress={retry} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.pinkFill,
    backgroundColor: colors.pinkTint,
  },
  message: { flex: 1, marginLeft: spacing.sm },
})
