import { type PropsWithChildren, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Size } from '@/components/common/Room'
import { colors, radii, shadows, spacing } from '@/theme'

const BEZEL = spacing.sm
const MARGIN = spacing.lg

/** Holds its child at a device's exact size, and shrinks the picture where the room is smaller. */
export function DeviceFrame ({ size, children }: PropsWithChildren<{ size: Size }>) {
  const [room, setRoom] = useState(size)
  const fit = (side: keyof Size) => room[side] / (size[side] + 2 * (BEZEL + MARGIN))
  const scale = Math.min(1, fit('width'), fit('height'))
  return (
    <View role='main' onLayout={event => setRoom(event.nativeEvent.layout)} style={styles.room}>
      <View style={[styles.bezel, { transform: [{ scale }] }]}>
        <View style={[styles.screen, size]}>{children}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bezel: {
    position: 'absolute',
    borderRadius: radii.card + BEZEL,
    borderWidth: BEZEL,
    borderColor: colors.track,
    backgroundColor: colors.page,
    boxShadow: shadows.lifted,
  },
  // Less than full opacity has the picture drawn whole before it is scaled, with no seams between its layers.
  screen: { overflow: 'hidden', borderRadius: radii.card, opacity: 0.999 },
})
