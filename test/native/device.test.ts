import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { Linking, Settings } from 'react-native'
import { z } from 'zod'
import { createDevice } from '@/plugins/device'
import { createKeyValueStore } from '@/plugins/storage'
import { runOnPhone, setAppState } from '../support/native/trackPlayerPhone'

runOnPhone('ios')

test.each([
  ['en-AU', 'AU'],
  ['pa-Guru-IN', 'IN'],
  ['ko-KR-u-ca-gregory', 'KR'],
  ['en-US-u-rg-auzzzz', 'AU'],
  ['en-u-hc-h23', undefined],
  ['es-419', undefined],
  ['zh-Hans', undefined],
  ['en', undefined],
])('the region of %s is %s', (locale, region) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale })
  expect(createDevice().region).toBe(region)
})

test.each([
  ['en_US@rg=auzzzz', 'AU'],
  ['en_GB@calendar=gregorian;rg=inzzzz', 'IN'],
  ['zh-Hans_AU', 'AU'],
  ['hi_IN', 'IN'],
])('on iOS the region comes from the setting %s, and not from the language', (setting, region) => {
  jest.spyOn(Settings, 'get').mockImplementationOnce(key => ({ AppleLocale: setting })[key])
  expect(createDevice().region).toBe(region)
})

test('an unknown connection is not reported, and no outside address is called to find out', () => {
  const heard = []
  createDevice().onConnectionChange(isConnected => heard.push(isConnected))
  const [report] = NetInfo.addEventListener.mock.lastCall
  report({ type: 'unknown', isConnected: null })
  report({ type: 'unknown', isConnected: false })
  report({ type: 'none', isConnected: false })
  report({ type: 'wifi', isConnected: true, isInternetReachable: false })
  expect(heard).toEqual([false, true])
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

test('a system prompt over the app is not a trip to the background', () => {
  const heard = []
  const device = createDevice()
  device.onForegroundChange(isForeground => heard.push([isForeground, device.isForeground()]))
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) setAppState(state)
  expect(heard).toEqual([[false, false], [true, true]])
})

test('uuids are version 4, and differ', () => {
  const uuids = Array.from({ length: 1000 }, createDevice().createUuid)
  expect(new Set(z.array(z.uuidv4()).parse(uuids)).size).toBe(1000)
})

test.each([
  [{ type: 'wifi', details: { isConnectionExpensive: false } }, false],
  [{ type: 'wifi', details: { isConnectionExpensive: true } }, true],
  [{ type: 'cellular', details: { isConnectionExpensive: false } }, true],
])('the connection %j is metered: %s', (connection, isMetered) => {
  const device = createDevice()
  NetInfo.addEventListener.mock.lastCall[0](connection)
  expect(device.isMetered()).toBe(isMetered)
})

test('the system settings open', () => {
  createDevice().openSystemSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('records are kept in the database named riffdeck', async () => {
  await createKeyValueStore().setMany({ answer: '42' })
  expect(await createAsyncStorage('riffdeck').getItem('answer')).toBe('42')
})
