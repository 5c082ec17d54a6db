import { useLayoutEffect, useMemo, useRef } from 'react'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { motion } from '@/theme'
import { delay } from '@/utils/time'

/** Props for a Swipeable that removes its entry. They never change, since new ones would rebuild its gesture. */
export function useSwipeAway (entryKey: string, onRemove: () => Promise<void>) {
  const ref = useRef<SwipeableMethods>(null)
  const isDragged = useRef(false)
  const latestRemove = useRef(onRemove)

  const swipe = useMemo(() => {
    function settle () {
      ref.current?.reset()
      isDragged.current = false
    }

    const props = {
      ref,
      onSwipeableOpenStartDrag () { isDragged.current = true },
      onSwipeableClose () { isDragged.current = false },
      // The release decides, since the slide's end never comes if the row is reused first.
      async onSwipeableWillOpen () {
        await delay(motion.fast).then(latestRemove.current)
        settle()
      },
    }
    return { props, settle, isDragged: () => isDragged.current }
  }, [])

  useLayoutEffect(() => { latestRemove.current = onRemove })
  useLayoutEffect(() => swipe.settle(), [swipe, entryKey])

  return swipe
}
