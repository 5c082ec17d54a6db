import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { useLayout } from '@/components/common/useLayout'
import { ROUTES, TABS } from '@/screens/routes'
import { colors, sizes, spacing } from '@/theme'
import type { TabName } from '@/types/navigation'

export function TabBar ({ selected, onPress }: { selected: TabName, onPress: (tab: TabName) => void }) {
  const { isShort } = useLayout()
  return (
    <SafeAreaView role='navigation' edges={['bottom', 'left', 'right']} style={styles.ground}>
      <View role='tablist' style={styles.bar}>
        {TABS.map(tab => {
          const { title, icon, selectedIcon } = ROUTES[tab]
          const isSelected = tab === selected
          const tone = isSelected ? 'cyan' : 'secondary'
          return (
            <Touchable
              key={tab}
              role='tab'
              aria-selected={isSelected}
              onPress={() => onPress(tab)}
              style={[styles.tab, isShort && styles.short]}
            >
              <Icon name={isSelected ? selectedIcon : icon} tone={tone} />
              <Text variant='label' weight='medium' tone={tone} numberOfLines={1}>{title}</Text>
            </Touchable>
          )
        })}
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.surface },
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  // A longer label takes a larger share, so that none is cut short on a small phone.
  tab: { flexGrow: 1, flexShrink: 1, height: sizes.touch + spacing.md, alignItems: 'center', justifyContent: 'center' },
  short: { height: sizes.touch, flexDirection: 'row', gap: spacing.sm },
})
