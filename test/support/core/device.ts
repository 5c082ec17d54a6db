import { randomUUID } from 'node:crypto'

export function createDeviceDouble (region) {
  let isForeground = true
  const listeners = { foreground: [], connection: [] }

  const device = {
    region,
    isTablet: false,
    listeners,
    timesSettingsOpened: 0,
    setForeground (next) {
      isForeground = next
      listeners.foreground.forEach(listener => listener(next))
    },
    setConnected: next => listeners.connection.forEach(listener => listener(next)),

    isForeground: () => isForeground,
    onForegroundChange: listener => listeners.foreground.push(listener),
    onConnectionChange: listener => listeners.connection.push(listener),
    async openSystemSettings () { device.timesSettingsOpened++ },
    isMetered: () => false,
    createUuid: randomUUID,
  }
  return device
}

export function createNavigatorDouble (onScreenShown) {
  const navigator = {
    roots: [],
    opened: [],
    setRoot (root, tab) {
      navigator.roots.push(tab ?? root)
      onScreenShown(tab ?? root)
    },
    selectTab: onScreenShown,
    open (...route) { navigator.opened.push(route) },
  }
  return navigator
}
