import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { Icon } from '@/components/common/Icon'
import { SongRow } from '@/components/song/SongRow'
import { colors, radii, shadows, sizes } from '@/theme'
import { liftedTop } from './dragPath'
import type { Lift, RowDrag } from './useRowDrag'

function Floating ({ song, pickup, travel }: Lift & { travel: SharedValue<number> }) {
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: liftedTop(pickup, travel.get()) }] }))
  const handle = <View style={styles.handle}><Icon name='reorder-three' tone='cyan' /></View>
  return (
    <Animated.View aria-hidden style={[styles.row, position]}>
      <SongRow testID='lifted-row' song={song} trailing={handle} />
    </Animated.View>
  )
}

/** The row under the finger. It is a copy over the list, which recycles the real one once that scrolls away. */
export function LiftedRow ({ drag }: { drag: RowDrag }) {
  const lift = useSyncExternalStore(drag.lift.subscribe, drag.lift.get)
  return lift && <Floating {...lift} travel={drag.travel} />
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
    boxShadow: shadows.cyan,
    pointerEvents: 'none',
  },
  handle: { width: sizes.touch, alignItems: 'center' },
})
