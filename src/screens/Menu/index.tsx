import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/common/ActionButton'
import { Icon } from '@/components/common/Icon'
import { Sheet } from '@/components/common/Sheet'
import { useDismissSheet } from '@/components/common/SheetBase'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { sizes, spacing } from '@/theme'
import type { MenuItem, RouteProps } from '@/types/navigation'

function Shortcut ({ icon, label, isSelected, onPress }: MenuItem) {
  const dismiss = useDismissSheet()
  const tone = isSelected ? 'pink' : 'text'
  return <ActionButton isFilled icon={icon} label={label} tone={tone} onPress={() => dismiss(onPress)} />
}

function MenuRow ({ icon, label, note, isSelected, isDestructive, onPress }: MenuItem) {
  const dismiss = useDismissSheet()
  const selectedAccent = isSelected ? 'cyan' : undefined
  const accent = isDestructive ? 'pink' : selectedAccent
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={note}
      isSelected={isSelected}
      onPress={() => dismiss(onPress)}
      style={styles.row}
    >
      <Icon name={icon} tone={accent ?? 'secondary'} />
      <Text weight='medium' tone={accent} numberOfLines={2} style={styles.label}>{label}</Text>
      {note !== undefined && <Text variant='note' tone='secondary' numberOfLines={1} style={styles.note}>{note}</Text>}
      {isSelected && <Icon name='checkmark' tone='cyan' />}
    </Touchable>
  )
}

export function MenuScreen ({ shortcuts, items, ...heading }: RouteProps['Menu']) {
  return (
    <Sheet {...heading}>
      {shortcuts && (
        <View style={styles.shortcuts}>
          {shortcuts.map(item => <Shortcut key={item.label} {...item} />)}
        </View>
      )}
      {items.map(item => <MenuRow key={item.label} {...item} />)}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  row: {
    minHeight: sizes.touch + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  label: { flex: 1 },
  note: { maxWidth: '55%' },
})
