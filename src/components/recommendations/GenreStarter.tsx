import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { toggleStartingGenre } from '@/core/recommendations/deal'
import { t } from '@/lang'
import { useIsOffline } from '@/store/network/hooks'
import { useStartingGenres } from '@/store/recommendations/hooks'
import { colors, radii, spacing } from '@/theme'

/** Offers For You's first genres to a listener with no likes. It gives up its room to the offline banner. */
export function GenreStarter () {
  const dispatch = useDispatch()
  const genres = useStartingGenres()
  if (useIsOffline() || genres.length === 0) return null

  return (
    <View role='group' aria-label={t.recommendations.startingGenres} style={styles.bar}>
      <Text variant='note' weight='semibold' tone='cyan' isTight style={styles.label}>
        {t.recommendations.startWith}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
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
    </View>
  )
}

const styles = StyleSheet.create({
  // Its own ground sets it apart from the feeds' chips above it.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    paddingLeft: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.cyanTint,
  },
  label: { flexShrink: 0 },
  chips: { gap: spacing.xs, paddingRight: spacing.xs },
})
