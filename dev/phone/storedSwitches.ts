import { createObservable } from '@/utils/observable'
import { devStore } from '../services/store'
import { DEFAULT_SWITCHES, formatSwitches, parseSwitches } from '../switches'

const KEY = 'switches'

/** A phone has no address bar, so it keeps the same query in storage. */
export function createStoredSwitches () {
  const switches = createObservable(DEFAULT_SWITCHES)
  switches.subscribe(() => devStore.setMany({ [KEY]: formatSwitches(switches.get()) }))

  const loaded = devStore.getMany([KEY])
    .then(stored => switches.set(parseSwitches(stored[KEY] ?? '')))
    .catch(console.warn)
  return { switches, loaded }
}
