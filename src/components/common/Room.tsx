import { type ReactNode, useState } from 'react'
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

export interface Size {
  width: number
  height: number
}

interface RoomProps {
  style?: StyleProp<ViewStyle>
  children: (room: Size) => ReactNode
}

/** Takes the room that is left, and centres in it content that sizes itself to fit. */
export function Room ({ style, children }: RoomProps) {
  const [room, setRoom] = useState<Size>()

  function measure ({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures as nothing, and keeps the size that it had.
    if (layout.width > 0) setRoom(layout)
  }

  return (
    <View onLayout={measure} style={[styles.room, style]}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{room && children(room)}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch' },
  content: { alignItems: 'center', justifyContent: 'center' },
})
