// The release entry's screens, drawn with React Native's own components. Any warning fails a test.
import '@testing-library/react-native/dont-cleanup-after-each'
import { fireEvent, waitFor, within } from '@testing-library/react-native'
import { engine } from '../../support/native/trackPlayerEngine'
import { front, perform, press, pressNative, see, sendLaunchEvent, topCard } from './phone'
import { launchReleaseToDiscover, previewOf } from './release'

beforeAll(launchReleaseToDiscover)

beforeEach(async () => {
  await sendLaunchEvent()
  await topCard()
})

const act = (element, actionName) =>
  perform(() => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }))

test("Liked lists a like, which a screen reader's action removes, and Recent keeps the play", async () => {
  const title = front().getByTestId('song-title').props.children
  await waitFor(() => expect(engine.heard).toBeDefined())
  await press('Like')
  await pressNative('tab-Liked')

  const [row] = within(await front().findByTestId('song-row')).getAllByRole('button')
  expect(row.props.accessibilityActions).toEqual([{ name: 'remove', label: 'Unlike' }])
  await act(row, 'remove')
  await see('Swipe right on songs you love')

  await press('Recent')
  expect(await front().findByRole('button', { name: `More options for ${title}` })).toBeTruthy()
})

test.each([
  ['Offline Library', 'tab-LocalLibrary'],
  ['Settings', 'header-Settings'],
])('%s says that nothing is for sale, and shows no button that would do nothing', async (_, way) => {
  await pressNative(way)
  await see("Purchases aren't available")
  expect(front().queryByRole('button', { name: /^(Buy|Remove Ads|Restore$|Restore purchases|Connect)/ })).toBeNull()
})

test('Settings leads to the hidden artists', async () => {
  await pressNative('header-Settings')
  await press(/^Hidden artists/)
  await see('No hidden artists')
})

test('Search lists what the catalog finds, and a row plays', async () => {
  await pressNative('header-Search')
  await perform(() => fireEvent.changeText(front().getByRole('searchbox'), 'song'))

  await press('Song 5')
  await waitFor(() => expect(engine.heard).toBe(previewOf(5)))
})

test('Now Playing pauses, seeks for a screen reader, and shows the queue', async () => {
  await press('Skip')
  await press(/^Now Playing/)
  await waitFor(() => expect(front().getByRole('slider')).toBeEnabled())
  await press('Pause')
  await waitFor(() => expect(engine.heard).toBeUndefined())

  const elapsed = () => front().getByTestId('elapsed').props.children
  const before = elapsed()
  await act(front().getByRole('slider'), 'increment')
  await waitFor(() => expect(elapsed() > before).toBe(true))

  await press('Queue')
  expect(await front().findAllByTestId('song-row')).not.toHaveLength(0)
})
