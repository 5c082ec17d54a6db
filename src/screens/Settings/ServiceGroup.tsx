import countries from 'countries-list/minimal/countries.en.min.json'
import { StyleSheet } from 'react-native'
import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { Button } from '@/components/common/Button'
import { t } from '@/lang'
import { useAccess, useStorefront } from '@/store/auth/hooks'
import { spacing } from '@/theme'
import { Group } from './Group'
import { Line } from './Line'

// Hermes has no Intl.DisplayNames.
const REGION_NAMES: Record<string, string> = countries

const words = t.settings.service

export function ServiceGroup () {
  const access = useAccess()
  const storefront = useStorefront()
  const action = useAccessAdvice()?.action
  // Someone without a subscription is connected already.
  const label = access === 'noSubscription' ? t.playlists.checkSubscription : undefined
  return (
    <Group title={words.title}>
      <Line icon='link-outline' title={words.connection} note={words.connections[access]} />
      <Line icon='musical-notes-outline' title={words.subscription} note={words.subscriptions[access]} />
      <Line icon='globe-outline' title={words.region} note={REGION_NAMES[storefront] ?? storefront} />
      {action && <Button {...action} label={label ?? action.label} style={styles.action} />}
    </Group>
  )
}

const styles = StyleSheet.create({
  action: { marginVertical: spacing.sm },
})
