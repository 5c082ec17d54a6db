import { memo, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createHandle } from '@/navigation/handle'
import { RoutedScreen } from '@/screens/RoutedScreen'
import { ROUTES } from '@/screens/routes'
import { Header } from './Header'
import type { Entry } from './state'

interface SceneProps {
  entry: Entry
  isInFront: boolean
  isHidden: boolean
  /** Nothing lies over it, so Escape is meant for it. */
  isOnTop: boolean
  onClose: (id: string) => Promise<void>
}

/** One screen, under its header if it has one. */
export const Scene = memo(function Scene ({ entry, isOnTop, onClose, ...placement }: SceneProps) {
  const { id, name, routeProps } = entry
  const insets = useSafeAreaInsets()
  const route = ROUTES[name]
  const [title, setTitle] = useState<string>()
  const [handle] = useState(() => createHandle({ name, setTitle, close: () => onClose(id) }))

  // Escape is Android's Back. It is captured because a text input stops key events from bubbling.
  useEffect(() => {
    if (!isOnTop) return
    const listening = new AbortController()
    document.addEventListener('keydown', ({ key, isComposing }) => {
      if (key === 'Escape' && !isComposing && !document.querySelector(':modal')) handle.goBack()
    }, { capture: true, signal: listening.signal })
    return () => listening.abort()
  }, [isOnTop, handle])

  const screen = <RoutedScreen handle={handle} routeProps={routeProps} {...placement} />
  if (!('title' in route)) return screen

  const onBack = route.kind === 'page' ? handle.close : undefined
  return (
    <>
      <Header title={title ?? route.title} buttons={route.buttons} onBack={onBack} />
      {/* A browser gives every screen the whole window's insets, which the header and the tabs have taken already. */}
      <View style={[styles.body, { marginTop: -insets.top, marginBottom: -insets.bottom }]}>{screen}</View>
    </>
  )
})

const styles = StyleSheet.create({
  body: { flex: 1 },
})
