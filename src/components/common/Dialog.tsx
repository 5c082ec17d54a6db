import type { ComponentProps, PropsWithChildren } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useScreen } from '@/components/screen/ScreenContext'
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
  /** Ignores taps outside, so that a stray one can't throw away what was typed. */
  isGuarded?: boolean
}

/** The whole body of a dialog screen. Cancel closes the screen. */
export function Dialog ({ title, action, isGuarded, children }: DialogProps) {
  const { close } = useScreen()
  const insets = useSafeAreaInsets()
  return (
    <Appear style={styles.fill}>
      <Scrim onPress={isGuarded ? undefined : close} />
      <KeyboardAvoidingView behavior='padding' style={styles.stage}>
        <View role='dialog' aria-modal aria-label={title} onAccessibilityEscape={close} style={[styles.dialog, { marginTop: insets.top + spacing.sm }]}>
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
            <Text role='heading' variant='card'>{title}</Text>
            {children}
            <View style={styles.buttons}>
              <Button variant='secondary' label={t.common.cancel} onPress={close} style={styles.button} />
              <Button {...action} style={styles.button} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Appear>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl, pointerEvents: 'box-none' },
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
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
})
