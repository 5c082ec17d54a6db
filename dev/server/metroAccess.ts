const LOOPBACK = /^(?:::1$|(?:::ffff:)?127\.)/
const PHONE_FILES = /^\/(?:[\w@./-]+\.(?:bundle|map)|assets\/[\w@./-]*)(?:\?|$)/
const PHONE_ENDPOINTS = /^\/(?:status|hot|message|symbolicate|inspector\/device)(?:\?|$)/

/** Metro opens its debugger and the editor for local callers, and behind a proxy every caller looks local. */
export function mayReachMetro ({ ip, url }: { ip: string, url: string }): boolean {
  if (LOOPBACK.test(ip)) return true
  if (url.includes('/..')) return false
  return PHONE_FILES.test(url) || PHONE_ENDPOINTS.test(url)
}
