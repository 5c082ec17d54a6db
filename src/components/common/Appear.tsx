import { useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { motion } from '@/theme'

/** A view that fades in when it mounts. */
export function Appear ({ style, ...rest }: ViewProps) {
  const shown = useSharedValue(0)
  useEffect(() => {
    shown.set(withTiming(1, { duration: motion.fast }))
  }, [shown])
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }))

  return <Animated.View style={[style, fade]} {...rest} />
}
