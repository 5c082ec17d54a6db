import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radii, sizes, spacing } from '@/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentsProps<Value> {
  options: ReadonlyArray<{ value: Value, label: string }>
  value: Value
  onChange: (value: Value) => void
  style?: StyleProp<ViewStyle>
}

function Segment ({ label, isSelected, onPress }: { label: string, isSelected: boolean, onPress: () => void }) {
  const tone = isSelected ? 'cyan' : 'secondary'
  return (
    <Touchable isSelected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant='note' weight='semibold' tone={tone} isTight numberOfLines={1}>{label}</Text>
      </View>
    </Touchable>
  )
}

export function Segments<Value extends string> ({ options, value: selected, onChange, style }: SegmentsProps<Value>) {
  return (
    <View style={[styles.track, style]}>
      {options.map(({ value, label }) => (
        <Segment key={value} label={label} isSelected={value === selected} onPress={() => onChange(value)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surface },
  // A longer label takes a larger share, so that none is cut short.
  target: { flexGrow: 1, flexShrink: 1, height: sizes.touch, padding: spacing.xs },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.cyanFill },
})
