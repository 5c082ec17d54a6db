// What only a phone's screen reader can reach: a browser has no custom actions or announcements.
import '@testing-library/react-native/dont-cleanup-after-each'
import NetInfo from '@react-native-community/netinfo'
import { fireEvent, waitFor, within } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { front, perform, press, pressNative, see, sendLaunchEvent, topCard } from './phone'
import { launchReleaseToDiscover } from './release'

const cardButton = async () => within(await topCard()).getByRole('button', { name: / by / })

async function choose (label) {
  const card = await cardButton()
  const { name } = card.props.accessibilityActions.find(action => action.label === label)
  await perform(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: name } }))
}

beforeAll(launchReleaseToDiscover)

test('only the top card is read, and the current feed is said to be selected', async () => {
  expect(await cardButton()).toHaveAccessibleName('Song 1 by Artist 1, Preview')
  expect(front().getAllByRole('button', { name: 'Add to Playlist' })).toHaveLength(1)
  expect(front().getByRole('button', { name: 'All New' })).toBeSelected()
})

test('Like, Skip and Undo are actions of the card, and each swipe is announced', async () => {
  await choose('Like')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Liked Song 1')
  await choose('Skip')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Skipped Song 2')
  await choose('Undo')
  expect(await cardButton()).toHaveAccessibleName(/^Song 2 /)
})

test("a heart in Now Playing moves on to the next card's song, which a second tap doesn't reach", async () => {
  await press(/^Now Playing/)
  await press('Like')
  await waitFor(() => front().getByRole('heading', { name: 'Song 3' }))
  await press('Like')
  await perform(() => jest.advanceTimersByTime(1000))

  expect(front().getByRole('heading', { name: 'Song 3' })).toBeTruthy()
})

test('a toast is announced', async () => {
  await press('More options for Song 3')
  await press('Add to queue')
  await see('Added to queue')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added to queue')
})

test('the offline banner is announced once, however many tabs hold it', async () => {
  const [onConnectionChange] = NetInfo.addEventListener.mock.lastCall
  await sendLaunchEvent()
  await pressNative('tab-Liked')
  AccessibilityInfo.announceForAccessibility.mockClear()

  fetch.mockRejectedValue(new TypeError('Network request failed'))
  await perform(() => onConnectionChange({ type: 'none', isConnected: false }))
  await see("You're offline")
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["You're offline"]])
})
