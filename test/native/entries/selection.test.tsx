import '@testing-library/react-native/dont-cleanup-after-each'
import { BackHandler, Share } from 'react-native'
import { front, perform, press, pressBackOn, pressNative, see } from './phone'
import { launchReleaseToDiscover } from './release'

/** Android asks the latest listener first, and stops at one that takes the press. */
const pressBack = () => perform(() => BackHandler.addEventListener.mock.calls.findLast(([, listener]) => listener()))

async function selectFirstLike () {
  await press('More options for Song 1')
  await press('Select')
  await see('1 selected')
}

beforeAll(async () => {
  await launchReleaseToDiscover()
  await press('Like')
  await pressNative('tab-Liked')
})

test("a selection goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await selectFirstLike()

  await press('Share')

  const name = 'Song 1 by Artist 1'
  expect(share).toHaveBeenCalledWith({ title: name, message: name }, { subject: name })
})

test("Android's Back closes a sheet first, then ends the selection, and stays on the tab", async () => {
  await selectFirstLike()
  await press('Sort')
  await see('Sort by')

  await pressBack()
  await pressBackOn('Menu')
  await see('1 selected')

  await pressBack()
  expect(front().queryByText('1 selected')).toBeNull()
  await see('Play all')
})
