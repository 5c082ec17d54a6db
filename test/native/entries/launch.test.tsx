import '@testing-library/react-native/dont-cleanup-after-each'
import NetInfo from '@react-native-community/netinfo'
import { waitFor, within } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter } from 'react-native'
import { Navigation } from 'react-native-navigation'
import { engine } from '../../support/native/trackPlayerEngine'
import { press, sendLaunchEvent, topCard } from './phone'
import { CATALOG_URL, launchRelease, previewOf } from './release'

const countListeners = () => ({
  network: NetInfo.addEventListener.mock.calls.length,
  appState: AppState.addEventListener.mock.calls.length,
  remote: DeviceEventEmitter.listenerCount('remote-next'),
})

test('three launch events give one store, one player and one set of listeners', async () => {
  await launchRelease()
  await press('Start listening')
  await topCard()
  await waitFor(() => expect(engine.heard).toBe(previewOf(1)))
  const listeners = countListeners()
  const setRoot = jest.spyOn(Navigation, 'setRoot')

  await sendLaunchEvent()
  await sendLaunchEvent()

  expect(setRoot).toHaveBeenCalledTimes(2)
  expect(within(await topCard()).getByText('Song 1')).toBeTruthy()
  expect(countListeners()).toEqual({ ...listeners, network: 2, remote: 1 })
  expect(engine.setupCount).toBe(1)

  engine.emit('remote-next')
  await waitFor(() => expect(engine.heard).toBe(previewOf(2)))
  expect(within(await topCard()).getByText('Song 2')).toBeTruthy()
  expect(engine.starts.map(({ url }) => url)).toEqual([previewOf(1), previewOf(2)])
  expect(fetch.mock.calls.map(([url]) => url.split('?')[0]))
    .toEqual([`${CATALOG_URL}/v2/feeds`, `${CATALOG_URL}/v2/feeds/fresh/all`])
})
