import type { ComponentProps, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { Button } from './Button'
import { Emblem } from './Emblem'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'
import { useLayout } from './useLayout'

interface StateViewProps {
  icon: IconName
  title: string
  message?: string
  isError?: boolean
  action?: ComponentProps<typeof Button>
  /** Further actions, below the main one. */
  children?: ReactNode
}

/** An empty or error state at its natural height, for a sheet or a list that already scrolls. */
export function StateMessage ({ icon, title, message, isError, action, children }: StateViewProps) {
  const { isShort } = useLayout()
  useAnnouncement(isError ? title : undefined)
  return (
    <View style={[styles.message, isShort && styles.short]}>
      {!isShort && <Emblem icon={icon} accent={isError ? 'pink' : 'cyan'} />}
      <View role={isError ? 'alert' : undefined} style={styles.text}>
        <Text variant='card' isCentered>{title}</Text>
        {message !== undefined && <Text tone='secondary' isCentered>{message}</Text>}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  )
}

/** An empty or error state in the middle of the room left. It scrolls where it doesn't fit. */
export function StateView (props: StateViewProps) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.page}>
      <StateMessage {...props} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  message: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  short: { maxWidth: sizes.column, gap: spacing.sm, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { paddingHorizontal: spacing.xxxl },
})
