import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { Chip } from '@/components/common/Chip'
import { SectionTitle } from '@/components/common/SectionTitle'
import { StateView } from '@/components/common/StateView'
import { useLayout } from '@/components/common/useLayout'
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

/** Narrows a list to one of the options. */
function FilterChips ({ label, options, value, onChange }: FilterChipsProps) {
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

/** A list's search above its filter. In a short window they share a line, to leave room for rows. */
export function ListTools ({ filter, children }: PropsWithChildren<{ filter: FilterChipsProps }>) {
  const hasFilter = filter.options.length > 1
  const areSideBySide = useLayout().isShort && hasFilter
  return (
    <View style={areSideBySide && styles.line}>
      <View style={[styles.search, areSideBySide && styles.searchBeside]}>{children}</View>
      {hasFilter && <View style={areSideBySide && styles.filterBeside}><FilterChips {...filter} /></View>}
    </View>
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
  line: { flexDirection: 'row', alignItems: 'center' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  searchBeside: { flex: 4, marginRight: 0 },
  filterBeside: { flex: 3 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
