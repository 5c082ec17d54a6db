import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useScreen } from '@/components/screen/ScreenContext'
import { useIsShown } from '@/store/app/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface CalloutProps extends PropsWithChildren {
  icon: IconName
  message: string
  testID?: string
}

/** A strip above a screen's content that says what is wrong. Its children are `TextButton`s. */
export function Callout ({ icon, message, testID, children }: CalloutProps) {
  const isShown = useIsShown(useScreen().name)
  // Tabs out of sight hold the offline banner too, and it should be heard once.
  useAnnouncement(isShown ? message : undefined)
  return (
    <View testID={testID} aria-live='polite' style={styles.strip}>
      <Icon name={icon} size='sm' tone='pink' />
      <Text variant='note' weight='medium' isTight style={styles.message}>{message}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.pinkFill,
    backgroundColor: colors.pinkTint,
  },
  message: { flex: 1, marginLeft: spacing.sm, paddingVertical: spacing.sm },
})
