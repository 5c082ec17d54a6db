import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { interpolate, useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated'
import type { Size } from '@/components/common/Room'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { motion, sizes } from '@/theme'
import type { CardMotion } from './useCardMotion'

const PEEK = sizes.card.peek
const SHRINK_PER_PLACE = 0.06
const SHADES = [0, 0.48, 0.7]
/** The tilt after a drag across the whole window. */
const TILT_DEGREES = 26
/** How many times wider a card is at full tilt, which it must clear to be out of sight. */
const TILTED_WIDTH = 1.5
/** Cards mean to go sideways, so they follow a finger up and down only a little. */
const VERTICAL_GIVE = 0.3

/** Turns a card's place in the stack and its motion into styles. */
export function useCardStyles ({ x, y, flight }: CardMotion, depth: number, { width, height }: Size) {
  const { width: windowWidth } = useWindowDimensions()
  const isStill = useReducedMotion()
  // A card that joins the back of the stack comes forward out of the dark.
  const place = useSharedValue(depth === 0 ? 0 : depth + 1)
  useEffect(() => {
    place.set(withSpring(depth, motion.spring))
  }, [place, depth])

  const position = useAnimatedStyle(() => {
    const across = x.get() + (isStill ? 0 : flight.get() * (windowWidth + width * TILTED_WIDTH) / 2)
    const shrink = place.get() * SHRINK_PER_PLACE
    return {
      opacity: Math.min(CARDS_ON_SCREEN - place.get(), isStill ? 1 - Math.abs(flight.get()) : 1),
      transform: [
        { translateX: across },
        { translateY: y.get() * VERTICAL_GIVE - place.get() * PEEK - shrink * height / 2 },
        { rotate: `${isStill ? 0 : across / windowWidth * TILT_DEGREES}deg` },
        { scale: 1 - shrink },
      ],
    }
  })
  const shade = useAnimatedStyle(() => ({ opacity: interpolate(place.get(), [0, 1, 2], SHADES, 'clamp') }))

  return { position, shade }
}
