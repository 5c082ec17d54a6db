import { useLayoutEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { SongColumns } from '@/components/song/SongColumns'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { colors, motion, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { delay } from '@/utils/time'

/** How far the row must travel for a release to remove it. */
const THRESHOLD = sizes.touch * 2

interface SwipeRowProps extends SongRowProps {
  /** Names the entry, since the list reuses a row for others. */
  entryKey: string
  removal: { icon: IconName, label: string }
  onRemove: () => Promise<void>
}

/** Props for a Swipeable that removes its entry. They never change, since new ones would rebuild its gesture. */
function useSwipeAway (entryKey: string, onRemove: () => Promise<void>) {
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
      // The release decides, since the slide never ends if the row is reused.
      async onSwipeableWillOpen () {
        const hasChangedUnderFinger = draggedKey.current !== latest.current.entryKey
        if (!hasChangedUnderFinger) await delay(motion.fast).then(latest.current.onRemove)
        ref.current?.reset()
        // Only closing turns off the open row's tap gesture, which would swallow the next entry's presses.
        ref.current?.close()
      },
    },
  }), [])
}

/** A song's row that a swipe to the left removes. Screen readers get the same as an action. */
export function SwipeRow ({ entryKey, removal, onRemove, onPress, onMore, ...row }: SwipeRowProps) {
  const swipe = useSwipeAway(entryKey, onRemove)
  const onLongPress = row.onLongPress ?? onMore

  const renderGround = () => (
    <View aria-hidden style={styles.ground}>
      <Text variant='note' weight='semibold' tone='onAccent' isTight>{removal.label}</Text>
      <Icon name={removal.icon} tone='onAccent' />
    </View>
  )

  return (
    <Swipeable
      {...swipe.props}
      enabled={row.checkbox === undefined}
      rightThreshold={THRESHOLD}
      renderRightActions={renderGround}
      childrenContainerStyle={styles.face}
    >
      <SongRow
        {...row}
        accessory={<SongColumns song={row.song} />}
        // A mouse stays over the row that it drags, so the drag would count as a press too.
        onPress={event => swipe.isDragged() || onPress?.(event)}
        onLongPress={event => swipe.isDragged() || onLongPress?.(event)}
        onMore={() => swipe.isDragged() || onMore?.()}
        accessibilityActions={[{ name: 'remove', label: removal.label }]}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  face: { backgroundColor: colors.page },
  ground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.pink,
  },
})
