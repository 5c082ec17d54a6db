import { type PropsWithChildren, useEffect } from 'react'
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { t } from '@/lang'
import { colors, motion, opacity, radii, sizes, spacing } from '@/theme'
import { range } from '@/utils/lists'

/** A pulsing group of `SkeletonBlock`s that stands for content on its way. */
export function Skeleton ({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const level = useSharedValue(1)
  useEffect(() => {
    level.set(withRepeat(withTiming(opacity.pressed, { duration: motion.slow * 2 }), -1, true))
  }, [level])
  const pulse = useAnimatedStyle(() => ({ opacity: level.get() }))

  return (
    <Animated.View accessible role='progressbar' aria-label={t.common.loading} style={[style, pulse]}>
      {children}
    </Animated.View>
  )
}

interface SkeletonBlockProps {
  width: DimensionValue
  height?: DimensionValue
  radius?: number
}

export function SkeletonBlock ({ width, height = spacing.md, radius = radii.pill }: SkeletonBlockProps) {
  return <View style={[styles.bone, { width, height, borderRadius: radius }]} />
}

export function SkeletonRows ({ count = 8 }: { count?: number }) {
  return (
    <Skeleton style={styles.rows}>
      {range(0, count).map(index => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.rowArtwork} height={sizes.rowArtwork} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '62%' : '48%'} />
            <SkeletonBlock width={index % 3 === 0 ? '30%' : '38%'} height={spacing.sm} />
          </View>
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  bone: { backgroundColor: colors.fill },
  rows: { flexShrink: 1, overflow: 'hidden' },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  lines: { flex: 1, gap: spacing.sm },
})
