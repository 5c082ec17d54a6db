import { type ComponentType, createElement, memo } from 'react'
import { type Placement, ScreenFrame } from '@/components/screen/ScreenFrame'
import type { ScreenName } from '@/types/navigation'
import { LOADERS } from './loaders'
import { ROUTES } from './routes'

const LAYOUTS = { root: 'window', tab: 'docked', page: 'docked', sheet: 'modal', dialog: 'modal' } as const

/** A screen's code loads when it is first drawn, and the screen isn't drawn again when its placement changes. */
const Content = memo(function Content ({ name, routeProps }: { name: ScreenName, routeProps?: object }) {
  // `Navigator.open` has already matched the props to the name.
  return createElement(LOADERS[name]() as ComponentType, routeProps)
})

/** An entry of the route table in its frame. Both shells draw their screens with this. */
export function RoutedScreen ({ routeProps, ...placement }: Placement & { routeProps?: object }) {
  const { name } = placement.handle
  const route = ROUTES[name]
  return (
    <ScreenFrame
      {...placement}
      layout={LAYOUTS[route.kind]}
      hasAds={'hasAds' in route && route.hasAds}
      hasOwnToast={'hasOwnToast' in route}
    >
      <Content name={name} routeProps={routeProps} />
    </ScreenFrame>
  )
}
