import { randomUUID } from 'node:crypto'

export function createDeviceDouble (region) {
  let isForeground = true
  const listeners = { foreground: [], connection: [] }

  const device = {
    region,
    isTablet: false,
    listeners,
    prefetchedImages: [],
    timesSettingsOpened: 0,
    setForeground (next) {
      isForeground = next
      listeners.foreground.forEach(listener => listener(next))
    },
    setConnected: next => listeners.connection.forEach(listener => listener(next)),

    isForeground: () => isForeground,
    onForegroundChange: listener => listeners.foreground.push(listener),
    onConnectionChange: listener => listeners.connection.push(listener),
    openSystemSettings () { device.timesSettingsOpened++ },
    async prefetchImage (url) { device.prefetchedImages.push(url) },
    createUuid: randomUUID,
  }
  return device
}

export function createClipsDouble (sources) {
  const kept = new Set()
  return {
    kept,
    async keep (url) {
      if (sources.isBroken(url)) throw new Error('404')
      if (sources.stalls(url)) await new Promise(() => {})
      kept.add(`kept:${url}`)
      return `kept:${url}`
    },
    async discard (url) { kept.delete(url) },
  }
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
