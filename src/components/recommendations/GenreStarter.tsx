import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { toggleStartingGenre } from '@/core/recommendations/deal'
import { t } from '@/lang'
import { useIsOffline } from '@/store/network/hooks'
import { useStartingGenres } from '@/store/recommendations/hooks'
import { spacing } from '@/theme'

/** Offers For You's first genres to a listener with no likes. It gives up its room to the offline banner. */
export function GenreStarter () {
  const dispatch = useDispatch()
  const genres = useStartingGenres()
  if (useIsOffline() || genres.length === 0) return null

  return (
    <ScrollView
      horizontal
      role='group'
      aria-label={t.recommendations.startingGenres}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Text variant='note' weight='semibold' tone='cyan' isTight>{t.recommendations.startWith}</Text>
      {genres.map(({ id, label, isChosen }) => (
        <Chip
          key={id}
          label={label}
          aria-label={t.recommendations.startWithGenre(label)}
          icon={isChosen ? 'checkmark' : 'add'}
          isSelected={isChosen}
          onPress={() => dispatch(toggleStartingGenre(id))}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xl, paddingRight: spacing.lg },
})
