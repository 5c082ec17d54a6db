import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toast } from '@/components/common/Toast'
import { colors } from '@/theme'
import { Dock } from './Dock'
import { CrashedScreen, ErrorBoundary } from './ErrorBoundary'
import { ScreenContext, type ScreenHandle } from './ScreenContext'

/** What a shell knows about a screen that it draws. */
export interface Placement {
  handle: ScreenHandle
  /** It fills the window, so toasts show on it. */
  isInFront: boolean
  /** It is kept only for its state. */
  isHidden?: boolean
}

interface ScreenFrameProps extends Placement, PropsWithChildren {
  /** A `docked` screen lies between the header and the mini player. The others fill the window, insets and all. */
  layout: 'docked' | 'window' | 'modal'
  hasAds: boolean
  hasOwnToast: boolean
}

// A provider reports the insets that overlap its own view, and draws nothing before that unless it is given a guess.
const NO_INSETS = { insets: { top: 0, right: 0, bottom: 0, left: 0 }, frame: { x: 0, y: 0, width: 0, height: 0 } }
const WINDOW_INSETS = initialWindowMetrics ?? NO_INSETS

function WindowToast () {
  const insets = useSafeAreaInsets()
  return <View style={[styles.overlay, insets]}><Toast /></View>
}

export function ScreenFrame ({ handle, isInFront, isHidden, layout, hasAds, hasOwnToast, children }: ScreenFrameProps) {
  const closeModal = layout === 'modal' ? handle.close : undefined
  const crashed = (retry: () => void) => <CrashedScreen onRetry={retry} onClose={closeModal} />

  const content = layout === 'docked'
    ? (
      <SafeAreaView style={styles.fill}>
        <View style={styles.body}>
          {/* A boundary of its own leaves the mini player working. */}
          <ErrorBoundary fallback={crashed}>{children}</ErrorBoundary>
          {isInFront && !hasOwnToast && <Toast />}
        </View>
        <Dock hasAds={hasAds} isHidden={isHidden} />
      </SafeAreaView>
      )
    : <>{children}{isInFront && <WindowToast />}</>

  return (
    <GestureHandlerRootView style={layout === 'modal' ? styles.fill : styles.page}>
      <SafeAreaProvider initialMetrics={layout === 'docked' ? NO_INSETS : WINDOW_INSETS}>
        <ScreenContext value={handle}>
          <ErrorBoundary fallback={crashed}>{content}</ErrorBoundary>
        </ScreenContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
})
