import { useTransition } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { finishOnboarding } from '@/core/boot'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import { spacing } from '@/theme'

/** Asks for the music service, unless there is none that could be allowed. */
export function Choice () {
  const dispatch = useDispatch()
  const canAllow = useAccess() !== 'restricted'
  const [isAsking, startAsking] = useTransition()
  const allow = () => startAsking(() => dispatch(finishOnboarding('allow')))

  return (
    <View style={styles.choice}>
      <Text variant='note' tone='secondary' isCentered style={styles.explanation}>
        {canAllow ? t.onboarding.permission : t.onboarding.previewsOnly}
      </Text>
      {canAllow && <Button label={t.onboarding.allow} isBusy={isAsking} onPress={allow} />}
      <Button
        variant={canAllow ? 'plain' : 'primary'}
        label={canAllow ? t.onboarding.notNow : t.onboarding.start}
        onPress={() => dispatch(finishOnboarding('notNow'))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs },
  explanation: { marginBottom: spacing.sm },
})
