import { StyleSheet } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { useDismissSheet } from '@/components/common/SheetBase'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { sizes, spacing } from '@/theme'
import type { MenuItem } from '@/types/navigation'

export function MenuRow ({ icon, label, isSelected, isDestructive, onPress }: MenuItem) {
  const dismiss = useDismissSheet()
  const accent = isDestructive ? 'pink' : isSelected ? 'cyan' : undefined
  return (
    <Touchable isSelected={isSelected} onPress={() => dismiss(onPress)} style={styles.row}>
      <Icon name={icon} tone={accent ?? 'secondary'} />
      <Text weight='medium' tone={accent} numberOfLines={2} style={styles.label}>{label}</Text>
      {isSelected && <Icon name='checkmark' tone='cyan' />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch + spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xl },
  label: { flex: 1 },
})
