import { StyleSheet, View } from 'react-native'
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton'
import { colors, radii, sizes, spacing } from '@/theme'
import type { CardFit } from './fitDeck'

const atDepth = (depth: number) =>
  ({ top: -depth * sizes.card.peek, marginHorizontal: depth * spacing.md, opacity: 1 / depth })

export function SkeletonCards ({ fit: { shape, artwork } }: { fit: CardFit }) {
  return (
    <Skeleton style={styles.fill}>
      {[2, 1].map(depth => <View key={depth} style={[styles.edge, atDepth(depth)]} />)}
      <View style={[styles.card, shape === 'sideways' && styles.sideways]}>
        {shape !== 'poster' && <SkeletonBlock width={artwork} height={artwork} radius={0} />}
        <View style={[styles.words, shape === 'poster' && styles.atFoot]}>
          <SkeletonBlock width='64%' height={spacing.lg} />
          <SkeletonBlock width='42%' />
          <SkeletonBlock width='24%' />
        </View>
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edge: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: radii.card * 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.raised },
  sideways: { flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  atFoot: { justifyContent: 'flex-end' },
})
