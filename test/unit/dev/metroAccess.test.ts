import { mayReachMetro } from '../../../dev/server/metroAccess'

const PHONE = '192.168.1.20'

test.each([
  '/status',
  '/dev/phone.bundle?platform=ios&dev=true',
  '/src/plugins/tags/index.bundle?lazy=true',
  '/hot',
  '/inspector/device?name=iPhone',
])('a phone on the network reaches %s', url => {
  expect(mayReachMetro({ ip: PHONE, url })).toBe(true)
})

test.each([
  '/open-stack-frame',
  '/open-debugger?x=.bundle',
  '/inspector/debug?device=0',
  '/json/list',
  '/assets/../open-stack-frame',
])('only this machine reaches %s', url => {
  const callers = [PHONE, `::ffff:${PHONE}`, '127.0.0.1', '::1', '::ffff:127.0.0.1']
  expect(callers.filter(ip => mayReachMetro({ ip, url }))).toEqual(callers.slice(2))
})
