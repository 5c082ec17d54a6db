import { View } from 'react-native'
import type { GradientProps } from '@/types/host'

export function Gradient ({ colors, start = { x: 0.5, y: 0 }, end = { x: 0.5, y: 1 }, style }: GradientProps) {
  const across = end.x - start.x
  const down = end.y - start.y
  // CSS runs a gradient through the centre from corner to corner, so each colour is placed along that line.
  const length = Math.abs(across) + Math.abs(down)
  const first = 0.5 + ((start.x - 0.5) * across + (start.y - 0.5) * down) / length
  const step = (across ** 2 + down ** 2) / length / (colors.length - 1)
  const stops = colors.map((color, index) => `${color} ${(first + index * step) * 100}%`)
  const background = `linear-gradient(${Math.atan2(across, -down)}rad, ${stops.join()})`

  return (
    <View style={style}>
      <div style={{ flex: 1, borderRadius: 'inherit', background }} />
    </View>
  )
}
