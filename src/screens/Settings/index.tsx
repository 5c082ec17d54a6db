import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { BackupGroup } from './BackupGroup'
import { CacheGroup } from './CacheGroup'
import { ListeningGroup } from './ListeningGroup'
import { PrivacyGroup } from './PrivacyGroup'
import { PurchasesGroup } from './PurchasesGroup'
import { ServiceGroup } from './ServiceGroup'

/** metro.config.js sets it from package.json. */
const APP_VERSION = process.env.EXPO_PUBLIC_VERSION

export function SettingsScreen () {
  const { isWide } = useLayout()
  const column = [styles.groups, isWide && styles.half]
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={[styles.groups, isWide && styles.columns]}>
        <View style={column}>
          <ServiceGroup />
          <PurchasesGroup />
          <ListeningGroup />
        </View>
        <View style={column}>
          <CacheGroup />
          <BackupGroup />
          <PrivacyGroup appVersion={APP_VERSION} />
        </View>
      </View>
      <Text variant='note' tone='secondary' isCentered>{t.settings.version(APP_VERSION)}</Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: sizes.column * 2,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  groups: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  half: { flex: 1 },
})
