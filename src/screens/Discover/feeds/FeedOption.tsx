import { memo } from 'react'
import { type LayoutChangeEvent, type LayoutRectangle, StyleSheet } from 'react-native'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { useDispatch } from '@/components/useDispatch'
import { chooseFeed } from '@/core/deck/feeds'
import { t } from '@/lang'
import { useNewCount } from '@/store/feeds/hooks'
import { colors, radii, sizes, spacing } from '@/theme'

interface FeedOptionProps {
  id: string
  label: string
  isSelected: boolean
  isInSidebar: boolean
  onSelectedLayout: (place: LayoutRectangle) => void
}

/** A feed's chip, or its line in the sidebar, with how many new songs are waiting in it. */
export const FeedOption = memo(function FeedOption (props: FeedOptionProps) {
  const { id, label, isSelected, isInSidebar, onSelectedLayout } = props
  const dispatch = useDispatch()
  const newCount = useNewCount(id)
  const news = newCount > 0 ? t.discover.newCount(newCount) : undefined
  const badge = news && <Text testID='new-count' variant='label' weight='semibold' tone='cyan' isTight>{news}</Text>
  const control = {
    'aria-label': label,
    accessibilityHint: news,
    isSelected,
    onLayout: (event: LayoutChangeEvent) => isSelected && onSelectedLayout(event.nativeEvent.layout),
    onPress: () => dispatch(chooseFeed(id)),
  }

  if (!isInSidebar) return <Chip label={label} trailing={badge} {...control} />
  return (
    <Touchable style={[styles.line, isSelected && styles.selected]} {...control}>
      <Text
        weight={isSelected ? 'semibold' : 'regular'}
        tone={isSelected ? 'text' : 'secondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {badge}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.pinkFill },
  label: { flex: 1 },
})
