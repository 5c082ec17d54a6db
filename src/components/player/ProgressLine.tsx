import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useHost } from '@/components/AppProviders'
import { useProgressListener } from '@/store/player/hooks'
import { across, colors, gradients } from '@/theme'

/** A longer step is a seek, which the line shows at once. */
const MAX_TICK_MS = 1500

/** Fills its track as far as the current song has played. It moves with no render, so it never competes with a drag. */
export function ProgressLine ({ isNeon }: { isNeon?: boolean }) {
  const { Gradient } = useHost()
  const played = useSharedValue(0)
  const lastPositionMs = useRef(Infinity)

  useProgressListener(({ positionMs, durationMs }) => {
    const share = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0
    const stepMs = positionMs - lastPositionMs.current
    lastPositionMs.current = positionMs
    const isTick = stepMs > 0 && stepMs < MAX_TICK_MS
    played.set(isTick ? withTiming(share, { duration: stepMs, easing: Easing.linear }) : share)
  })
  const reach = useAnimatedStyle(() => ({ transform: [{ scaleX: played.get() }] }))

  return (
    <Animated.View style={[styles.line, reach]}>
      {isNeon && <Gradient colors={gradients.neon} {...across} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1, backgroundColor: colors.cyan, transformOrigin: 'left' },
})
