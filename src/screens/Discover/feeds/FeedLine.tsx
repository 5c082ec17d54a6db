import { StyleSheet } from 'react-native'
import { Text } from '@/components/common/Text'
import { Touchable, type TouchableProps } from '@/components/common/Touchable'
import { colors, radii, sizes, spacing } from '@/theme'

export function FeedLine ({ label, isSelected, ...rest }: TouchableProps & { label: string }) {
  return (
    <Touchable isSelected={isSelected} style={[styles.line, isSelected && styles.selected]} {...rest}>
      <Text weight={isSelected ? 'semibold' : 'regular'} tone={isSelected ? 'text' : 'secondary'} numberOfLines={1}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.button, justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radii.input },
  selected: { backgroundColor: colors.pinkFill },
})
