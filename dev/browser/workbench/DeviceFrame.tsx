import { type PropsWithChildren, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, shadows, spacing } from '@/theme'

export interface Size {
  width: number
  height: number
}

const BEZEL = spacing.sm
const MARGIN = spacing.lg

/** Holds its child at a device's exact size, and shrinks the picture where the room is smaller. */
export function DeviceFrame ({ size, children }: PropsWithChildren<{ size: Size }>) {
  const [room, setRoom] = useState(size)
  const fit = (side: keyof Size) => room[side] / (size[side] + 2 * (BEZEL + MARGIN))
  return (
    <View role='main' onLayout={event => setRoom(event.nativeEvent.layout)} style={styles.room}>
      <View style={[styles.bezel, { transform: [{ scale: Math.min(1, fit('width'), fit('height')) }] }]}>
        <View style={[styles.glass, size]}>{children}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bezel: { position: 'absolute', padding: BEZEL, borderRadius: radii.card + BEZEL, backgroundColor: colors.track, boxShadow: shadows.lifted },
  glass: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.page },
})
