// Runs a real entry under react-native-navigation's own mock.
// An entry runs once, so the tests of a file share one launch.
import { act, cleanup, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { Navigation } from 'react-native-navigation'
import { engine } from '../../support/native/trackPlayerEngine'

// Waiting moves this clock, so a loaded machine changes nothing, and the app's timers end with the file.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
configure({ asyncUtilTimeout: 3000 })

const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
export const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})

// The mock warns about one of its own dependencies as it loads.
const { ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID } = require('react-native-navigation/Mock')
warn.mockClear()

/** A sheet asks for its scroll view's native tag, and here no view has one. */
const NO_NATIVE_TAG = "Couldn't find the scrollable node handle id!"

afterEach(() => {
  const complaints = [...warn.mock.calls.splice(0), ...consoleError.mock.calls.splice(0)]
  expect(complaints.filter(([message]) => message !== NO_NATIVE_TAG)).toEqual([])
})
afterAll(cleanup)

/** Does something, and lets the mock send the events that follow from it. */
export async function perform (action: () => void) {
  await act(async () => { action() })
  await act(() => jest.advanceTimersByTimeAsync(0))
}

export async function launchEntry (entry: () => void) {
  engine.reset()
  mockNativeComponents()
  jest.spyOn(Navigation.events(), 'registerAppLaunchedListener')
  jest.spyOn(Navigation.events(), 'registerComponentDidAppearListener')
  jest.spyOn(Navigation.events(), 'registerNavigationButtonPressedListener')
  jest.spyOn(BackHandler, 'addEventListener')
  entry()
  render(<ApplicationMock entryPoint={() => {}} />)
  await screen.findByTestId(VISIBLE_SCREEN_TEST_ID)
}

const send = (register, event?) => perform(() => register.mock.calls.forEach(([listener]) => listener(event)))

/** Android sends this for each new Activity. */
export const sendLaunchEvent = () => send(Navigation.events().registerAppLaunchedListener)

const idOf = (componentName: string) => screen.UNSAFE_getByProps({ componentName }).props.componentId

export const sendAppearEvent = (componentName: string) =>
  send(Navigation.events().registerComponentDidAppearListener, { componentName, componentId: idOf(componentName) })

/** Android's Back on a sheet or a dialog, which navigation hands over as a button press. */
export const pressBackOn = (componentName: string) => send(
  Navigation.events().registerNavigationButtonPressedListener,
  { buttonId: 'RNN.hardwareBackButton', componentId: idOf(componentName) },
)

export const isOpen = (componentName: string) => screen.UNSAFE_queryByProps({ componentName }) !== null

/** The topmost screen, with its header and tabs. */
export const front = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID))

export const see = (text: string | RegExp) => waitFor(() => front().getAllByText(text))

async function pressElement (find) {
  const element = await waitFor(find)
  await waitFor(() => expect(element).not.toHaveStyle({ pointerEvents: 'none' }))
  await perform(() => fireEvent.press(element))
}

export const press = (name: string | RegExp) => pressElement(() => front().getByRole('button', { name }))

/** Presses a tab or a header button, which the mock knows only by test id. */
export const pressNative = (testId: string) => pressElement(() => front().getByTestId(testId))

/** Nothing lays views out here, and the deck draws only once it knows its room. */
export const topCard = () => waitFor(() => {
  const awaitsLayout = node => node.type === 'View' && node.props.onLayout
  for (const view of screen.getByTestId(VISIBLE_SCREEN_TEST_ID).findAll(awaitsLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } })
  }
  return front().getByTestId('top-card')
})
