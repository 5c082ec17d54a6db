import '@testing-library/react-native/dont-cleanup-after-each'
import { LOADERS } from '@/screens/loaders'
import { consoleError, front, press, pressNative, see } from './phone'
import { launchReleaseToDiscover } from './release'

const CRASHED = 'This screen hit a problem'

beforeAll(launchReleaseToDiscover)

async function crash (name, open: () => Promise<void>) {
  const loader = jest.spyOn(LOADERS, name).mockReturnValue(() => { throw new Error('A fault in a screen') })
  await open()
  await see(CRASHED)
  loader.mockRestore()
  // React reports each error that a boundary catches.
  expect(consoleError.mock.calls.splice(0)).toHaveLength(1)
}

test('a page that throws offers Retry and keeps its mini player', async () => {
  await crash('Settings', () => pressNative('header-Settings'))
  expect(front().getByTestId('mini-player')).toBeTruthy()

  await press('Retry')
  await see('Clear history')
  await pressNative('header-Back')
})

test('a sheet that throws can be closed', async () => {
  await crash('NowPlaying', () => press(/^Now Playing/))

  await press('Close')
  expect(front().getByTestId('top-card')).toBeTruthy()
})
