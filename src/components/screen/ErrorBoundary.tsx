import { Component, type PropsWithChildren, type ReactNode } from 'react'

interface ErrorBoundaryProps extends PropsWithChildren {
  fallback: (retry: () => void) => ReactNode
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  override render () {
    return this.state.hasFailed ? this.props.fallback(() => this.setState({ hasFailed: false })) : this.props.children
  }
}
