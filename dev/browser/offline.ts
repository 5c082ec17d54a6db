import { OFFLINE_COOKIE } from '../switches'

/** Makes the dev server drop audio and artwork, which no script can intercept. Returns whether the cookie is set. */
export function setOfflineCookie (isOffline: boolean): boolean {
  document.cookie = `${OFFLINE_COOKIE}; path=/${isOffline ? '' : '; max-age=0'}`
  // Chromium stores a cookie in the background, and a read waits for that.
  return document.cookie.includes(OFFLINE_COOKIE)
}

/** Puts this window in airplane mode for as long as the iframe that holds it says so. */
export function obeyAirplaneMode (frame: Element) {
  const isOffline = () => frame.getAttribute('data-offline') === 'true'
  const { fetch } = window
  window.fetch = (input, init) => {
    const isLocal = /^(?:blob|data):/.test(input instanceof Request ? input.url : String(input))
    return isOffline() && !isLocal ? Promise.reject(new TypeError('Failed to fetch')) : fetch(input, init)
  }
  Object.defineProperty(navigator, 'onLine', { get: () => !isOffline() })

  // netinfo listens to `navigator.connection` in browsers that have it, and to the window in the others.
  const { connection }: Navigator & { connection?: EventTarget } = navigator
  new MutationObserver(() => {
    connection?.dispatchEvent(new Event('change'))
    window.dispatchEvent(new Event(isOffline() ? 'offline' : 'online'))
  }).observe(frame, { attributeFilter: ['data-offline'] })
}
