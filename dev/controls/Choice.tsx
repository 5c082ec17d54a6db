import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { spacing } from '@/theme'

export function Group ({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role='group' aria-label={label}>
      <Text variant='label' tone='secondary'>{label}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  )
}

interface ChoiceProps<Value> {
  label: string
  /** Values by their labels. */
  options: Record<string, Value>
  value: Value
  onChange: (value: Value) => void
}

export function Choice<const Value> ({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Group label={label}>
      {Object.entries(options).map(([name, option]) => (
        <Chip key={name} label={name} isSelected={option === value} onPress={() => onChange(option)} />
      ))}
    </Group>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
