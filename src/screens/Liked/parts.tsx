import { ScrollView, StyleSheet } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { Chip } from '@/components/common/Chip'
import { SectionTitle } from '@/components/common/SectionTitle'
import { StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import { spacing } from '@/theme'
import type { IconName } from '@/types/icon'

// The small parts that Liked and Recent share.

/** Rarer genres can still be searched for. */
const MAX_CHIPS = 40

interface FilterChipsProps {
  /** What a screen reader calls the row. */
  label: string
  options: ReadonlyArray<{ id: string, label: string, icon?: IconName }>
  value: string | undefined
  onChange: (id: string | undefined) => void
}

/** Narrows a list to one of the options. With nothing to choose between, it draws nothing. */
export function FilterChips ({ label, options, value, onChange }: FilterChipsProps) {
  if (options.length < 2) return null
  return (
    <ScrollView
      horizontal
      role='group'
      aria-label={label}
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t.liked.all} isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {options.slice(0, MAX_CHIPS).map(option => (
        <Chip
          key={option.id}
          label={option.label}
          icon={option.icon}
          isSelected={option.id === value}
          onPress={() => onChange(option.id === value ? undefined : option.id)}
        />
      ))}
    </ScrollView>
  )
}

/** Heads a row with its day or month, unless the row above it has the same. */
export function DateHeading ({ at, above }: { at: string | undefined, above: string | undefined }) {
  const period = at && t.liked.period(at)
  if (!period || (above && t.liked.period(above) === period)) return null
  return <SectionTitle>{period}</SectionTitle>
}

export function NothingYet (props: { icon: IconName, title: string, message: string }) {
  const navigator = useNavigator()
  return <StateView action={{ label: t.liked.findMusic, onPress: () => navigator.selectTab('Discover') }} {...props} />
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
