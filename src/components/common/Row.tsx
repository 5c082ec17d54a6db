import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string
  titleTestID?: string
  subtitle?: string
  /** A third, smaller line. */
  detail?: string
  detailTone?: 'secondary' | 'pink'
  isHighlighted?: boolean
  leading?: ReactNode
  /** Marks that are part of the row, such as a chevron. */
  accessory?: ReactNode
  /** Controls of their own, after the pressable part. */
  trailing?: ReactNode
}

/** A pressable line of a list. */
export function Row ({
  title,
  titleTestID,
  subtitle,
  detail,
  detailTone = 'secondary',
  isHighlighted,
  leading,
  accessory,
  trailing,
  testID,
  style,
  ...rest
}: RowProps) {
  const titleTone = isHighlighted ? 'cyan' : 'text'
  return (
    <View testID={testID} style={[styles.row, style]}>
      <Touchable style={styles.main} {...rest}>
        {leading}
        <View style={styles.lines}>
          <Text testID={titleTestID} weight='medium' tone={titleTone} numberOfLines={1}>{title}</Text>
          {subtitle !== undefined && <Text variant='note' tone='secondary' numberOfLines={1}>{subtitle}</Text>}
          {detail !== undefined && (
            <Text variant='label' weight='regular' tone={detailTone} numberOfLines={1}>{detail}</Text>
          )}
        </View>
        {accessory}
      </Touchable>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
  },
  lines: { flex: 1 },
})
