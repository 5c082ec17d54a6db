import '@testing-library/react-native/dont-cleanup-after-each'
import { act, screen, waitFor } from '@testing-library/react-native'
import { DevSettings } from 'react-native'
import { devStore } from '../../../dev/services/store'
import { engine } from '../../support/native/trackPlayerEngine'
import { EMULATOR_HOST, launchDebug } from './debug'
import { front, perform, press, pressNative, see, topCard } from './phone'

const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockImplementation(() => {})

beforeAll(async () => {
  await launchDebug('subscriber=1')
  await topCard()
})

test('it plays from the host that served the bundle, with the stored switches', async () => {
  await see('Full')
  await waitFor(() => expect(engine.heard).toContain(`${EMULATOR_HOST}/media/songs/`))
})

test('a toast shows only on the screen in front', async () => {
  await pressNative('header-Settings')
  await press(/^Restore purchases/)

  await see('No purchases to restore')
  expect(screen.getAllByTestId('toast', { includeHiddenElements: true })).toHaveLength(1)
  await pressNative('header-Back')
})

test('the 25th swipe brings an ad, which holds the music until it is closed', async () => {
  for (let swipes = 0; swipes < 25; swipes++) await press('Skip')
  await waitFor(() => front().getByTestId('ad-interstitial'))
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(engine.heard).toBeUndefined()

  await press('Close')
  await waitFor(() => expect(engine.heard).toBeDefined())
  expect(front().getByTestId('ad-banner')).toBeTruthy()
})

test('the dev menu opens the controls, which store their switches', async () => {
  const [, openControls] = addMenuItem.mock.calls.find(([title]) => title === 'Riffdeck controls')
  await perform(openControls)

  await press('Pending')
  await press('Done')

  expect(await devStore.getMany(['switches'])).toEqual({ switches: 'subscriber=1&purchase=pending' })
  expect(front().getByTestId('top-card')).toBeTruthy()
})
