import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import type { HeaderButton } from '@/screens/routes'
import { colors, sizes, spacing } from '@/theme'

interface HeaderProps {
  title: string
  buttons: HeaderButton[]
  onBack?: () => void
}

export function Header ({ title, buttons, onBack }: HeaderProps) {
  const navigator = useNavigator()
  const { isShort } = useLayout()
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
      <View style={[styles.header, isShort && styles.short]}>
        {onBack && (
          <IconButton
            icon='chevron-back'
            size='lg'
            tone='cyan'
            label={t.navigation.back}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text role='heading' variant='title' numberOfLines={1} style={styles.title}>{title}</Text>
        {buttons.map(({ opens, icon }) => (
          <IconButton
            key={opens}
            icon={icon}
            tone='cyan'
            label={t.navigation.titles[opens]}
            onPress={() => navigator.open(opens)}
          />
        ))}
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  ground: { zIndex: 1, backgroundColor: colors.page },
  header: {
    height: sizes.touch + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  short: { height: sizes.touch, paddingTop: 0 },
  back: { marginLeft: -spacing.lg },
  title: { flex: 1 },
})
