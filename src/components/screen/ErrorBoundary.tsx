import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { logError } from '@/core/log'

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
