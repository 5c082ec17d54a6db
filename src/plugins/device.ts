import NetInfo from '@react-native-community/netinfo'
import { Linking, Platform, Settings } from 'react-native'
import DeviceInfo from 'react-native-device-info'
import type { Device } from '@/types/device'
import { isForeground, onForegroundChange } from './foreground'

/** On iOS, Hermes drops the region that is set apart from the language, as in `en_US@rg=auzzzz`. */
function readLocale (): string {
  const appleLocale: unknown = Platform.OS === 'ios' && Settings.get('AppleLocale')
  return typeof appleLocale === 'string' ? appleLocale : new Intl.DateTimeFormat().resolvedOptions().locale
}

/** Hermes has no `Intl.Locale`. */
function readRegion () {
  const locale = readLocale().replaceAll('_', '-')
  const match = /\brg[-=]([a-z]{2})/i.exec(locale) ?? /^[a-z]+(?:-[a-z]{4})?-([a-z]{2})\b/i.exec(locale)
  return match?.[1]?.toUpperCase()
}

const randomHex = (from: number, count: number) => (from + Math.floor(Math.random() * count)).toString(16)

/** Hermes has no `crypto`. These ids name files, so they need to be unique but not secret. */
const createUuid = () =>
  'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/x/g, () => randomHex(0, 16)).replace('v', randomHex(8, 4))

export function createDevice (): Device {
  // Left alone, netinfo calls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  let isMetered = true
  NetInfo.addEventListener(({ type, details }) => {
    isMetered = type === 'cellular' || details?.isConnectionExpensive === true
  })

  return {
    region: readRegion(),
    isTablet: DeviceInfo.isTablet(),
    isForeground,
    onForegroundChange,
    onConnectionChange: listener => NetInfo.addEventListener(({ type, isConnected }) => {
      if (isConnected) listener(true)
      // Phones call a connection of unknown type "not connected". A desktop browser knows no types, but has `onLine`.
      else if (type === 'none' || globalThis.navigator?.onLine === false) listener(false)
    }),
    isMetered: () => isMetered,
    openSystemSettings: async () => await Linking.openSettings(),
    createUuid,
  }
}
