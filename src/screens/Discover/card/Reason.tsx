import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { colors, radii, spacing } from '@/theme'
import type { PickReason } from '@/types/feed'

/** Why For You chose the card, in the top corner of its cover. */
export function Reason ({ reason, maxWidth }: { reason: PickReason, maxWidth: number }) {
  return (
    <View style={[styles.tag, { maxWidth: maxWidth - spacing.xl }]}>
      <Icon name='sparkles' size='xs' tone='cyan' />
      <Text testID='card-reason' variant='label' weight='medium' isTight numberOfLines={2} style={styles.text}>{t.discover.reason(reason)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    minHeight: spacing.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.overArt,
  },
  text: { flexShrink: 1 },
})
