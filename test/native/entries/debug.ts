import { NativeModules } from 'react-native'
import { devStore } from '../../../dev/services/store'
import { launchEntry, press } from './phone'

export const EMULATOR_HOST = 'http://10.0.2.2:8080'

// React Native's own stub of this module lacks what an event emitter needs.
Object.assign(NativeModules.DevSettings, { addListener () {}, removeListeners () {} })

/** Launches dev/phone.ts with these stored switches, and passes onboarding. */
export async function launchDebug (switches: string) {
  const scriptURL = `${EMULATOR_HOST}/dev/phone.bundle?platform=android`
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL })
  // The dev server answers each call of the music stand-in with the call's name.
  global.fetch = jest.fn(async url => new Response(new URL(url).pathname.replace('/music/', '')))
  await devStore.setMany({ switches })

  await launchEntry(() => require('../../../dev/phone'))
  await press('Allow')
}
