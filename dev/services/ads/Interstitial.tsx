import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Emblem } from '@/components/common/Emblem'
import { Text } from '@/components/common/Text'
import { colors, sizes, spacing } from '@/theme'

export function Interstitial ({ onShown, onClose }: { onShown: () => void, onClose: () => void }) {
  useEffect(() => { onShown() }, [onShown])
  return (
    <SafeAreaProvider>
      <SafeAreaView testID='ad-interstitial' style={styles.page}>
        <View style={styles.bar}>
          <Badge label='Advertisement' tone='secondary' />
          <Button variant='secondary' icon='close' label='Close' onPress={onClose} />
        </View>
        <View style={styles.poster}>
          <Emblem icon='ticket' accent='pink' size={sizes.emblem * 1.5} />
          <Text role='heading' variant='title' isCentered>Low Tide Festival</Text>
          <Text tone='secondary' isCentered>Three nights, four stages and one very long beach.</Text>
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.lg },
  poster: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxxl,
    paddingBottom: sizes.row,
  },
})
