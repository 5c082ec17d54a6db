import { useLayoutEffect, useMemo, useRef } from 'react'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { motion } from '@/theme'
import { delay } from '@/utils/time'

/** Props for a Swipeable that removes its entry. They never change, since new ones would rebuild its gesture. */
export function useSwipeAway (entryKey: string, onRemove: () => Promise<void>) {
  const ref = useRef<SwipeableMethods>(null)
  const latest = useRef({ entryKey, onRemove })
  const draggedKey = useRef<string>(undefined)

  useLayoutEffect(() => { latest.current = { entryKey, onRemove } })
  useLayoutEffect(() => ref.current?.reset(), [entryKey])

  return useMemo(() => ({
    isDragged: () => draggedKey.current !== undefined,
    props: {
      ref,
      onSwipeableOpenStartDrag () { draggedKey.current = latest.current.entryKey },
      // A drag to the right closes at once, ahead of its own click.
      onSwipeableClose () { setTimeout(() => { draggedKey.current = undefined }) },
      // The release decides, since the slide never ends if the row is reused. A row that changed under the finger stays.
      async onSwipeableWillOpen () {
        if (draggedKey.current === latest.current.entryKey) await delay(motion.fast).then(latest.current.onRemove)
        ref.current?.reset()
        // Only closing turns off the open row's tap gesture, which would swallow the next entry's presses.
        ref.current?.close()
      },
    },
  }), [])
}
