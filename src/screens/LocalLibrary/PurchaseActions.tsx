import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { usePurchase } from '@/components/purchases/usePurchase'
import { useRestore } from '@/components/purchases/useRestore'
import { t } from '@/lang'
import { colors, radii, spacing } from '@/theme'

export function PurchaseActions ({ style }: { style?: StyleProp<ViewStyle> }) {
  const { status, note, isProblem, action } = usePurchase('offline_library')
  const restore = useRestore()

  return (
    <View style={[styles.actions, style]}>
      {note && (
        <View style={[styles.note, isProblem && styles.problem]}>
          <Text role={isProblem ? 'alert' : 'status'} variant='note' weight='medium' isCentered>{note}</Text>
        </View>
      )}
      {action && <Button variant={status === 'pending' ? 'secondary' : 'primary'} {...action} />}
      {restore && <Button variant='plain' label={t.purchases.restore} {...restore} />}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  note: { marginBottom: spacing.xs, padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.fill },
  problem: { backgroundColor: colors.pinkFill },
})
