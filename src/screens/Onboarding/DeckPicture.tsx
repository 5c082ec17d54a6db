import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated'
import { useHost } from '@/components/AppProviders'
import { Icon } from '@/components/common/Icon'
import { PlaceholderArt } from '@/components/common/PlaceholderArt'
import { SkeletonBlock } from '@/components/common/Skeleton'
import { colors, diagonal, gradients, motion, shadows, sizes } from '@/theme'

const SIDES = {
  skip: { direction: -1, icon: 'close', style: { alignItems: 'flex-start', boxShadow: shadows.cyan } },
  like: { direction: 1, icon: 'heart', style: { alignItems: 'flex-end', boxShadow: shadows.pink } },
} as const

function SideCard ({ kind, width }: { kind: keyof typeof SIDES, width: number }) {
  const { Gradient } = useHost()
  const { direction, icon, style } = SIDES[kind]
  const spread = useSharedValue(0)
  useEffect(() => {
    spread.set(withDelay(motion.normal, withSpring(direction, motion.spring)))
  }, [spread, direction])
  const fan = useAnimatedStyle(() => ({
    transform: [{ translateX: spread.get() * width * 0.42 }, { rotate: `${spread.get() * 11}deg` }],
  }))
  const shape = { width: width * 0.84, height: width * 1.06, padding: width * 0.06, borderRadius: width * 0.12 }

  return (
    <Animated.View style={[styles.side, style, shape, fan]}>
      <Gradient colors={gradients[kind]} {...diagonal} style={StyleSheet.absoluteFill} />
      <Icon name={icon} size={Math.round(width * 0.22)} />
    </Animated.View>
  )
}

/** A card, with a skipped one fanning out to its left and a liked one to its right. */
export function DeckPicture ({ cardWidth }: { cardWidth: number }) {
  return (
    <View aria-hidden style={[styles.picture, { width: cardWidth * 2 }]}>
      <SideCard kind='skip' width={cardWidth} />
      <SideCard kind='like' width={cardWidth} />
      <View style={[styles.card, { borderRadius: cardWidth * 0.14 }]}>
        <View style={{ width: cardWidth, height: cardWidth }}>
          <PlaceholderArt seed='' size={cardWidth} />
        </View>
        <View style={{ gap: cardWidth * 0.04, padding: cardWidth * 0.09 }}>
          <SkeletonBlock width='70%' height={cardWidth * 0.06} />
          <SkeletonBlock width='42%' height={cardWidth * 0.04} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  side: { position: 'absolute', justifyContent: 'center', overflow: 'hidden' },
  card: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: shadows.lifted,
  },
})
