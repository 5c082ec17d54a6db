import { StyleSheet, View } from 'react-native'
import { Emblem } from '@/components/common/Emblem'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { colors, radii, shadows, sizes, spacing } from '@/theme'
import { PurchaseActions } from './PurchaseActions'

/** Below this window height the emblem would push Buy out of sight. */
const ROOMY_HEIGHT = 720

export function PurchaseCard ({ isHighlighted }: { isHighlighted: boolean }) {
  const { height, isShort } = useLayout()
  const isRoomy = height >= ROOMY_HEIGHT
  const { title, terms, toImport, benefits } = t.localLibrary.locked
  const shape = isShort ? styles.sideways : isRoomy && styles.roomyCard

  return (
    <View testID='purchase-card' style={[styles.card, shape, isHighlighted && styles.highlighted]}>
      <View style={[styles.pitch, isRoomy && styles.roomyPitch, isShort && styles.half]}>
        {isRoomy && <View style={styles.emblem}><Emblem icon='download' /></View>}
        <View>
          <Text role='heading' variant={isRoomy ? 'title' : 'card'} isCentered>{title}</Text>
          <Text variant={isRoomy ? 'body' : 'note'} tone={isHighlighted ? 'cyan' : 'secondary'} isCentered>
            {isHighlighted ? toImport : terms}
          </Text>
        </View>
        <View style={[styles.benefits, isRoomy && styles.roomyBenefits]}>
          {benefits.map(benefit => (
            <View key={benefit} style={styles.benefit}>
              <Icon name='checkmark-circle' tone='pink' size={isRoomy ? 'md' : 'sm'} />
              <Text variant={isRoomy ? 'body' : 'note'} style={styles.half}>{benefit}</Text>
            </View>
          ))}
        </View>
      </View>
      <PurchaseActions style={isShort && styles.half} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  roomyCard: { gap: spacing.xxl, padding: spacing.xxl },
  sideways: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { borderColor: colors.cyan, boxShadow: shadows.cyan },
  half: { flex: 1 },
  pitch: { gap: spacing.md },
  roomyPitch: { gap: spacing.lg },
  emblem: { alignItems: 'center' },
  benefits: { gap: spacing.xs },
  roomyBenefits: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
