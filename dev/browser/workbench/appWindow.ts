import { formatSwitches, type Switches } from '../../switches'

export const appAddress = (switches: Switches) => `/?${['frame=0', formatSwitches(switches)].filter(Boolean).join('&')}`

/** Changes the switches as a listener changes a system setting: by leaving the app and coming back. */
export function applySwitches (app: Window, switches: Switches) {
  app.history.replaceState(null, '', appAddress(switches))

  Object.defineProperty(app.document, 'visibilityState', { value: 'hidden', configurable: true })
  app.document.dispatchEvent(new Event('visibilitychange'))
  Reflect.deleteProperty(app.document, 'visibilityState')
  app.document.dispatchEvent(new Event('visibilitychange'))
}
