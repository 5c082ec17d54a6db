import { memo, useEffect, useState } from 'react'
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
export const Scene = memo(function Scene ({ entry: { id, name, routeProps }, isOnTop, onClose, ...placement }: SceneProps) {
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

  return (
    <>
      {'title' in route && <Header title={title ?? route.title} buttons={route.buttons} onBack={route.kind === 'page' ? handle.close : undefined} />}
      <RoutedScreen handle={handle} routeProps={routeProps} {...placement} />
    </>
  )
})
