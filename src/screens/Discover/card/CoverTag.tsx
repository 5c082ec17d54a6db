import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { colors, radii, sizes, spacing } from '@/theme'
import { type CardFit, clearHeightOf } from '../deck/fitDeck'
import type { CardNote } from './useCardNote'

/** A card's note, in the top corner of its cover, where there is room. */
export function CoverTag ({ note, fit }: { note: CardNote, fit: CardFit }) {
  if (clearHeightOf(fit) < sizes.touch) return null

  const { shape, artwork } = fit
  const isSmall = artwork < sizes.card.artwork.min
  const margin = isSmall ? spacing.sm : spacing.md
  const maxWidth = artwork - margin * 2 - (shape === 'sideways' ? 0 : sizes.card.dot + spacing.xs)
  return (
    <View style={[styles.tag, { top: margin, left: margin, maxWidth }]}>
      {!isSmall && <Icon name={note.icon} size='xs' tone='cyan' />}
      <Text testID={note.testID} variant='label' weight='medium' isTight numberOfLines={2} style={styles.text}>
        {note.text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    minHeight: sizes.card.dot,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: sizes.border,
    borderRadius: radii.input,
    backgroundColor: colors.overArt,
  },
  text: { flexShrink: 1 },
})
