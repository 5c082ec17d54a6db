import '@testing-library/react-native/dont-cleanup-after-each'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { t } from '@/lang'
import { launchDebug } from './debug'
import { front, isOpen, perform, press, pressBackOn, pressNative, see, sendLaunchEvent, topCard } from './phone'

beforeAll(() => launchDebug('subscriber=1'))

const closing = name => waitFor(() => expect(isOpen(name)).toBe(false))

async function openPrompt () {
  await pressNative('tab-Playlists')
  await press(/New playlist/)
}

describe.each([
  { name: 'AddToPlaylist', label: t.playlists.newPlaylist, leave: 'Close', open: () => press('Add to Playlist') },
  { name: 'Prompt', label: t.playlists.name, leave: 'Cancel', open: openPrompt },
])('$name', ({ name, label, leave, open }) => {
  const type = text => perform(() => fireEvent.changeText(front().getByLabelText(label), text))

  beforeEach(async () => {
    await sendLaunchEvent()
    await topCard()
    await open()
  })

  test('Back closes it while nothing is typed', async () => {
    await pressBackOn(name)
    await closing(name)
  })

  test('Back asks before it throws away what was typed', async () => {
    await type('Road Trip')

    await pressBackOn(name)
    await see('Discard what you typed?')
    await pressBackOn('Confirm')
    expect(front().getByLabelText(label)).toHaveDisplayValue('Road Trip')

    await pressBackOn(name)
    await press('Discard')
    await closing(name)
  })

  test("VoiceOver's escape gesture reaches a native view, and closes it", async () => {
    const [view] = screen.root.findAll(node => node.type === 'View' && node.props.onAccessibilityEscape)
    expect(view.props.collapsable).toBe(false)

    await perform(() => fireEvent(view, 'accessibilityEscape'))
    await closing(name)
  })

  test('a write that fails as it leaves is reported in a toast', async () => {
    const earlierToast = () => screen.queryByTestId('toast', { includeHiddenElements: true })
    await waitFor(() => expect(earlierToast()).toBeNull(), { timeout: 10_000, interval: 1000 })
    let answer
    fetch.mockImplementationOnce(() => new Promise(resolve => { answer = resolve }))
    await type('Road Trip')
    await press('Create')

    await press(leave)
    await perform(() => answer(new Response('', { status: 500 })))

    await closing(name)
    expect(front().getByTestId('toast')).toHaveTextContent(t.playlists.writeProblems.failed)
  })
})
