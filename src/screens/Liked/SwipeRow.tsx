import { useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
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

/** A song's row that a swipe to the left removes. Screen readers get the same as an action. */
export function SwipeRow ({ entryKey, removal, onRemove, onPress, onMore, ...row }: SwipeRowProps) {
  const swipeable = useRef<SwipeableMethods>(null)
  // A mouse stays over the row that it drags, so letting go would count as a press too.
  const isDragged = useRef(false)

  function settle () {
    swipeable.current?.reset()
    isDragged.current = false
  }
  useLayoutEffect(settle, [entryKey])

  // Not on the slide's end, which never comes if the row is reused first.
  async function remove () {
    await delay(motion.fast)
    await onRemove()
    settle()
  }

  const renderGround = () => (
    <View aria-hidden style={styles.ground}>
      <Text variant='note' weight='semibold' tone='onAccent' isTight>{removal.label}</Text>
      <Icon name={removal.icon} tone='onAccent' />
    </View>
  )

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={THRESHOLD}
      renderRightActions={renderGround}
      onSwipeableOpenStartDrag={() => { isDragged.current = true }}
      onSwipeableWillOpen={remove}
      onSwipeableClose={() => { isDragged.current = false }}
      childrenContainerStyle={styles.face}
    >
      <SongRow
        {...row}
        onPress={event => isDragged.current || onPress?.(event)}
        onMore={() => isDragged.current || onMore?.()}
        accessibilityActions={[{ name: 'remove', label: removal.label }]}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  face: { backgroundColor: colors.page },
  ground: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.xl, backgroundColor: colors.pink },
})
