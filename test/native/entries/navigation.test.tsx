import '@testing-library/react-native/dont-cleanup-after-each'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { BackHandler, Dimensions, Keyboard } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'
import { Navigation } from 'react-native-navigation'
import { Toast } from '@/components/common/Toast'
import { t } from '@/lang'
import { RoutedScreen } from '@/screens/RoutedScreen'
import {
  front, perform, press, pressBackOn, pressNative, see, sendAppearEvent, sendLaunchEvent, topCard,
} from './phone'
import { launchReleaseToDiscover } from './release'

beforeAll(launchReleaseToDiscover)

beforeEach(async () => {
  await sendLaunchEvent()
  await topCard()
})

/** Android offers Back to the app first. Resolves to whether the app took it. */
async function offerBack () {
  const [[, listener]] = BackHandler.addEventListener.mock.calls
  let isTaken
  await perform(() => { isTaken = listener() })
  return isTaken
}

test.each([
  ['Discover', 'Discover'],
  ['Liked', 'Liked & Recent'],
  ['Playlists', 'Playlists'],
  ['LocalLibrary', 'Offline Library'],
])('the gear on %s pushes Settings, with the mini player and no ad', async (tab, label) => {
  await pressNative(`tab-${tab}`)
  expect(within(front().getByTestId(`tab-${tab}`)).getByText(label)).toBeTruthy()
  expect(front().queryByTestId('header-Search') !== null).toBe(tab === 'Discover')
  expect(screen.queryByTestId('ad-banner')).toBeNull()

  await pressNative('header-Settings')
  await see('Settings')
  expect(front().getByTestId('mini-player')).toBeTruthy()

  await pressNative('header-Back')
  expect(front().queryByText('Settings')).toBeNull()
})

test('only the tab on show draws a mini player', async () => {
  await pressNative('tab-Liked')
  await pressNative('tab-Playlists')

  expect(screen.getAllByTestId('mini-player', { includeHiddenElements: true })).toHaveLength(1)
  expect(front().getByTestId('mini-player')).toBeTruthy()
})

test('taps that land before a page has opened are dropped', async () => {
  const taps = ['header-Settings', 'header-Settings', 'header-Search'].map(id => front().getByTestId(id))
  await perform(() => taps.forEach(button => fireEvent.press(button)))
  await see('Settings')

  await pressNative('header-Back')
  expect(front().getByTestId('top-card')).toBeTruthy()
})

test('a sheet is a transparent modal, and hides what it covers from screen readers until Back', async () => {
  const showModal = jest.spyOn(Navigation, 'showModal')
  await press(/^Now Playing/)

  await waitFor(() => expect(screen.queryByTestId('top-card')).toBeNull())
  expect(showModal.mock.lastCall[0].component).toMatchObject({
    name: 'NowPlaying',
    options: { modalPresentationStyle: 'overCurrentContext', hardwareBackButton: { dismissModalOnPress: false } },
  })

  await pressBackOn('NowPlaying')
  expect(await screen.findByTestId('top-card')).toBeTruthy()
})

test('Back goes from a page to its tab, then to Discover, and only then out of the app', async () => {
  await pressNative('tab-Liked')
  await pressNative('header-Settings')
  expect(await offerBack()).toBe(false)
  await pressNative('header-Back')

  expect(await offerBack()).toBe(true)
  expect(front().getByTestId('top-card')).toBeTruthy()
  expect(await offerBack()).toBe(false)
})

test('a tab that the system mounts early draws nothing, and so reads nothing, until it is selected', async () => {
  const drawn = () => screen.UNSAFE_getAllByType(RoutedScreen).map(({ props }) => props.handle.name)
  for (const tab of ['Liked', 'Playlists', 'LocalLibrary', 'Discover']) await sendAppearEvent(tab)
  expect(drawn()).toEqual(['Discover'])

  await pressNative('tab-Liked')
  await pressNative('tab-Discover')
  expect(drawn()).toEqual(['Discover', 'Liked'])
})

test('a sheet puts the keyboard away as it opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  await press(/^More options/)
  await see('Hide artist')
  expect(dismiss).toHaveBeenCalledTimes(1)
})

test('a dialog closes itself once, however often it is asked to', async () => {
  const dismissModal = jest.spyOn(Navigation, 'dismissModal').mockClear()
  await pressNative('header-Settings')
  await press(/^Clear history/)

  const cancel = front().getByRole('button', { name: 'Cancel' })
  await perform(() => [cancel, cancel].forEach(button => fireEvent.press(button)))

  await see('Settings')
  expect(dismissModal).toHaveBeenCalledTimes(1)
})

test("a link to a tab shows that tab's own screen, not a page left open on it", async () => {
  await pressNative('header-Settings')
  await pressNative('tab-Liked')

  await press(t.liked.findMusic)

  expect(front().getByTestId('top-card')).toBeTruthy()
})

test('a tab that mounts after it was left is not taken for the one on show', async () => {
  await sendAppearEvent('LocalLibrary')

  expect(front().UNSAFE_queryAllByType(Toast)).toHaveLength(1)
  await pressNative('header-Settings')
  await see('Settings')
})

test('a pan to the right likes the song', async () => {
  const card = within(await topCard())
  const title = card.getByTestId('song-title').props.children
  const [pan] = card.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray()

  await perform(() => fireGestureHandler(pan, [{ absoluteX: 0 }, { absoluteX: Dimensions.get('window').width / 2 }]))
  await waitFor(() => expect(within(front().getByTestId('top-card')).queryByText(title)).toBeNull())

  await pressNative('tab-Liked')
  expect(within(await front().findByTestId('song-row')).getByText(title)).toBeTruthy()
})
