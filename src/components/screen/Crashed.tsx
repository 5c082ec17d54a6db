import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/common/Button'
import { StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import { colors } from '@/theme'

interface CrashedProps {
  onRetry: () => void
  /** For a sheet or a dialog, which has no header to go back with. */
  onClose?: () => void
}

export function Crashed ({ onRetry, onClose }: CrashedProps) {
  return (
    <View style={styles.page}>
      <StateView isError icon='alert' {...t.navigation.crashed} action={{ label: t.common.retry, onPress: onRetry }}>
        {onClose && <Button variant='plain' label={t.common.close} onPress={onClose} />}
      </StateView>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
})
