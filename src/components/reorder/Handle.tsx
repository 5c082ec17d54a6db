import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { IconButton } from '@/components/common/IconButton'
import type { RowDrag } from './useRowDrag'

/** Less than a list needs to start scrolling, so the handle wins. */
const SLOP = 4

interface HandleProps {
  drag: RowDrag
  index: number
  label: string
  onPress: () => void
}

/**
 * The list may give this view to another row in mid-drag. The gesture lives on, so it measures from the window and
 * not from the view.
 */
export function Handle ({ drag: { travel, pickUp, drop, cancel }, index, label, onPress }: HandleProps) {
  const downAt = useSharedValue(0)
  const isDragging = useSharedValue(false)

  const pan = useMemo(() => Gesture.Pan()
    .minDistance(SLOP)
    .maxPointers(1)
    .onBegin(({ absoluteY }) => downAt.set(absoluteY))
    .onStart(({ absoluteY }) => {
      isDragging.set(true)
      travel.set(absoluteY - downAt.get())
      scheduleOnRN(pickUp, index)
    })
    .onUpdate(({ absoluteY }) => travel.set(absoluteY - downAt.get()))
    .onEnd((_, isComplete) => {
      scheduleOnRN(isComplete ? drop : cancel)
      // A mouse also clicks as it lets go, and that is no press.
      requestAnimationFrame(() => isDragging.set(false))
    }),
  [index, downAt, isDragging, travel, pickUp, drop, cancel])

  const press = () => !isDragging.get() && onPress()

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton icon='reorder-three' tone='secondary' label={label} onPress={press} />
      </View>
    </GestureDetector>
  )
}
