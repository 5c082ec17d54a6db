import { OFFLINE_COOKIE } from '../switches'

const isOffline = () => document.cookie.includes(OFFLINE_COOKIE)

/** The cookie makes the dev server drop audio and artwork, which no script can intercept. */
export function setOffline (offline: boolean) {
  document.cookie = `${OFFLINE_COOKIE}; path=/${offline ? '' : '; max-age=0'}`
}

/** Puts this window in airplane mode for as long as the dev controls say so. */
export function obeyOfflineControl () {
  const { fetch } = window
  window.fetch = (input, init) => {
    const isLocal = /^(?:blob|data):/.test(input instanceof Request ? input.url : String(input))
    return isOffline() && !isLocal ? Promise.reject(new TypeError('Failed to fetch')) : fetch(input, init)
  }
  Object.defineProperty(navigator, 'onLine', { get: () => !isOffline() })
}
