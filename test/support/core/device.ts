import { randomUUID } from 'node:crypto'
import type { RootName, Route, ScreenName, TabName } from '@/types/navigation'

type Listener = (value: boolean) => void

export function createDeviceDouble (region: string) {
  let isForeground = true
  const listeners = { foreground: [] as Listener[], connection: [] as Listener[] }

  const device = {
    region,
    isTablet: false,
    listeners,
    timesSettingsOpened: 0,
    setForeground (next: boolean) {
      isForeground = next
      listeners.foreground.forEach(listener => listener(next))
    },
    setConnected: (next: boolean) => listeners.connection.forEach(listener => listener(next)),

    isForeground: () => isForeground,
    onForegroundChange: (listener: Listener) => listeners.foreground.push(listener),
    onConnectionChange: (listener: Listener) => listeners.connection.push(listener),
    async openSystemSettings () { device.timesSettingsOpened++ },
    isMetered: () => false,
    createUuid: randomUUID,
  }
  return device
}

export function createNavigatorDouble (onScreenShown: (screen: ScreenName) => void) {
  const navigator = {
    roots: [] as ScreenName[],
    opened: [] as Route[],
    setRoot (root: RootName, tab?: TabName) {
      // The core names a tab whenever the root is `Tabs`.
      const screen = (tab ?? root) as ScreenName
      navigator.roots.push(screen)
      onScreenShown(screen)
    },
    selectTab: onScreenShown,
    open (...route: Route) { navigator.opened.push(route) },
  }
  return navigator
}
