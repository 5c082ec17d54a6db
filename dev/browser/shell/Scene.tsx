import { memo, useMemo, useState } from 'react'
import type { ScreenHandle } from '@/components/screen/ScreenContext'
import { RoutedScreen } from '@/screens/RoutedScreen'
import { ROUTES } from '@/screens/routes'
import { Header } from './Header'
import type { Entry } from './state'

interface SceneProps {
  entry: Entry
  isInFront: boolean
  isHidden: boolean
  onClose: (id: string) => Promise<void>
}

/** One screen, under its header if it has one. */
export const Scene = memo(function Scene ({ entry: { id, name, routeProps }, onClose, ...placement }: SceneProps) {
  const route = ROUTES[name]
  const [title, setTitle] = useState<string>()
  const handle = useMemo<ScreenHandle>(() => ({ name, setTitle, close: () => onClose(id) }), [id, name, onClose])
  return (
    <>
      {'title' in route && <Header title={title ?? route.title} buttons={route.buttons} onBack={route.kind === 'page' ? handle.close : undefined} />}
      <RoutedScreen handle={handle} routeProps={routeProps} {...placement} />
    </>
  )
})
