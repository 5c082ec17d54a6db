import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { StateView } from '@/components/common/StateView'
import { useDispatch } from '@/components/useDispatch'
import { launch } from '@/core/boot'
import { t } from '@/lang'
import { useBootFailure } from '@/store/app/hooks'

export function BootFailedScreen () {
  const dispatch = useDispatch()
  const failure = useBootFailure()
  return (
    <SafeAreaView style={styles.page}>
      <StateView
        isError
        icon={failure === 'newerFormat' ? 'arrow-up' : 'alert'}
        {...t.navigation.bootFailed[failure]}
        action={{ label: t.common.retry, onPress: () => dispatch(launch()) }}
      />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
})
