import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { SongColumns } from '@/components/song/SongColumns'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { colors, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { useSwipeAway } from './useSwipeAway'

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
  const swipe = useSwipeAway(entryKey, onRemove)

  const renderGround = () => (
    <View aria-hidden style={styles.ground}>
      <Text variant='note' weight='semibold' tone='onAccent' isTight>{removal.label}</Text>
      <Icon name={removal.icon} tone='onAccent' />
    </View>
  )

  return (
    <Swipeable {...swipe.props} rightThreshold={THRESHOLD} renderRightActions={renderGround} childrenContainerStyle={styles.face}>
      <SongRow
        {...row}
        accessory={<SongColumns song={row.song} />}
        // A mouse stays over the row that it drags, so letting go would count as a press too.
        onPress={event => swipe.isDragged() || onPress?.(event)}
        onMore={() => swipe.isDragged() || onMore?.()}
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
