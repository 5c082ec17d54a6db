import { memo } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated'
import { useHost } from '@/components/AppProviders'
import { Icon } from '@/components/common/Icon'
import { colors, diagonal, gradients, radii, shadows, sizes } from '@/theme'
import type { ReactionKind } from '@/types/reaction'
import { SWIPE_SHARE } from './judgeSwipe'
import { type CardMotion, DIRECTIONS } from './useCardMotion'

/** The colour jumps from this to full at the threshold, which shows that letting go now counts. */
const BELOW_THRESHOLD = 0.7

interface VerdictProps {
  kind: ReactionKind
  motion: CardMotion
  iconSize: number
}

/** The pink heart or cyan X that washes over a card as it goes to one side. */
export const Verdict = memo(function Verdict ({ kind, motion: { x, exit }, iconSize }: VerdictProps) {
  const { Gradient } = useHost()
  const threshold = useWindowDimensions().width * SWIPE_SHARE
  const direction = DIRECTIONS[kind]
  const wash = useAnimatedStyle(() => {
    const pull = x.get() * direction / threshold
    return { opacity: pull > 1 || exit.get() === direction ? 1 : clamp(pull, 0, 1) * BELOW_THRESHOLD }
  })

  return (
    <Animated.View testID={`${kind}-overlay`} style={[StyleSheet.absoluteFill, styles.wash, styles[kind], wash]}>
      <Gradient colors={gradients[kind]} {...diagonal} style={StyleSheet.absoluteFill} />
      <Icon name={kind === 'like' ? 'heart' : 'close'} size={iconSize} />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  wash: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    pointerEvents: 'none',
  },
  like: { borderColor: colors.pink, boxShadow: shadows.pink },
  skip: { borderColor: colors.cyan, boxShadow: shadows.cyan },
})
