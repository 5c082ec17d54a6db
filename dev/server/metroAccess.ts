const LOOPBACK = /^(?:::1$|(?:::ffff:)?127\.)/
const PHONE_ROUTES = /^\/(?:[\w@./-]+\.(?:bundle|map)|assets\/[\w@./-]*|status|hot|message|symbolicate|inspector\/device)(?:\?|$)/

/** Metro opens its debugger and the editor for local callers, and behind a proxy every caller looks local. */
export const mayReachMetro = ({ ip, url }: { ip: string, url: string }) => LOOPBACK.test(ip) || (PHONE_ROUTES.test(url) && !url.includes('/..'))
