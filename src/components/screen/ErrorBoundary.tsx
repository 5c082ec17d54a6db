import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/common/Button'
import { StateView } from '@/components/common/StateView'
import { useDispatch } from '@/components/useDispatch'
import { logError } from '@/core/log'
import { t } from '@/lang'
import { colors } from '@/theme'

interface ErrorBoundaryProps extends PropsWithChildren {
  fallback: (retry: () => void) => ReactNode
}

class Boundary extends Component<ErrorBoundaryProps & { onError: (error: unknown) => void }, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  override componentDidCatch (error: unknown) {
    this.props.onError(error)
  }

  override render () {
    if (!this.state.hasFailed) return this.props.children
    return this.props.fallback(() => this.setState({ hasFailed: false }))
  }
}

export function ErrorBoundary (props: ErrorBoundaryProps) {
  const dispatch = useDispatch()
  return <Boundary {...props} onError={error => dispatch(logError('drawing a screen', error))} />
}

interface CrashedScreenProps {
  onRetry: () => void
  /** For a sheet or a dialog, which has no header to go back with. */
  onClose?: () => void
}

export function CrashedScreen ({ onRetry, onClose }: CrashedScreenProps) {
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
