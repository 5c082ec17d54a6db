import 'expo'
import { NativeModules } from 'react-native'
import { start } from '@/app'
import { createPhone } from '@/phone'
import type { Shell } from '@/types/platform'
import { createCover } from './phone/cover'
import { addControlsToDevMenu } from './phone/devMenu'
import { createStoredSwitches } from './phone/storedSwitches'
import { createStandIns } from './services'

// Whatever address this bundle came from reaches the dev server, from an emulator and from a device alike.
const { origin } = new URL(NativeModules.SourceCode.getConstants().scriptURL)

const usesCatalog = process.env.EXPO_PUBLIC_DEV_CATALOG === 'true'
const { switches, loaded } = createStoredSwitches()
const cover = createCover()
const phone = createPhone()

// The app boots once the stored switches are in, or it would first see a listener without a subscription.
const shell: Shell = {
  ...phone.shell,
  mount: hooks => phone.shell.mount({ ...hooks, onLaunch: () => loaded.then(hooks.onLaunch) }),
}

addControlsToDevMenu(switches, cover)
start(
  createStandIns({ switches: switches.get, origin, usesCatalog, cover }),
  { ...phone, shell },
)
