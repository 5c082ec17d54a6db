import type { ComponentProps, PropsWithChildren } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLeaveOnBack } from '@/components/screen/useLeaveOnBack'
import { t } from '@/lang'
import { colors, radii, shadows, sizes, spacing } from '@/theme'
import { Appear } from './Appear'
import { Button } from './Button'
import { Scrim } from './Scrim'
import { Text } from './Text'

interface DialogProps extends PropsWithChildren {
  title: string
  /** The button beside Cancel. */
  action: ComponentProps<typeof Button>
  /** Something typed would be lost, so taps outside are ignored and Back asks first. */
  hasDraft?: boolean
  onCancel: () => void
}

/** The whole body of a dialog screen. */
export function Dialog ({ title, action, hasDraft, onCancel, children }: DialogProps) {
  const insets = useSafeAreaInsets()
  useLeaveOnBack(onCancel, hasDraft && !action.isBusy)

  // VoiceOver's escape gesture looks among a control's native ancestors, which a collapsable view isn't.
  return (
    <Appear style={styles.fill}>
      <Scrim onPress={hasDraft ? undefined : onCancel} />
      <KeyboardAvoidingView behavior='padding' style={styles.container}>
        <View
          role='dialog'
          aria-modal
          aria-label={title}
          collapsable={false}
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { marginTop: insets.top + spacing.sm }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            <Text role='heading' variant='card'>{title}</Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button variant='secondary' label={t.common.cancel} onPress={onCancel} style={styles.button} />
            <Button {...action} style={styles.button} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Appear>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: shadows.lifted,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    margin: spacing.xl,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
})
