import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { type Accent, colors, radii, sizes, spacing, type Tone } from '@/theme'
import type { IconName } from '@/types/icon'

export interface LineProps {
  icon: IconName
  accent?: Accent
  title: string
  note?: string
  noteTone?: Tone
  accessory?: ReactNode
  /** Shows a spinner in the accessory's place, and ignores presses. */
  isBusy?: boolean
  isDisabled?: boolean
  onPress?: () => void
}

/** A fact, or with `onPress` an action. Unlike a list's row, it wraps its text. */
export function Line (props: LineProps) {
  const { icon, accent = 'cyan', title, note, noteTone = 'secondary', accessory, isBusy, isDisabled, onPress } = props
  const content = (
    <>
      <View style={[styles.disc, styles[accent]]}><Icon name={icon} size='sm' tone={accent} /></View>
      <View style={styles.text}>
        <Text weight='medium'>{title}</Text>
        {note !== undefined && <Text variant='note' tone={noteTone}>{note}</Text>}
      </View>
      {isBusy ? <Spinner /> : accessory}
    </>
  )

  if (!onPress) return <View accessible style={styles.line}>{content}</View>
  return (
    <Touchable aria-busy={isBusy} isDisabled={isDisabled} onPress={isBusy ? undefined : onPress} style={styles.line}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disc: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  cyan: { backgroundColor: colors.cyanTint },
  pink: { backgroundColor: colors.pinkTint },
  text: { flex: 1 },
})
