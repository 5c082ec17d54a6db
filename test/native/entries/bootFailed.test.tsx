import '@testing-library/react-native/dont-cleanup-after-each'
import { FORMAT_VERSION, records } from '@/config/records'
import { createKeyValueStore } from '@/plugins/storage'
import { press, see } from './phone'
import { launchRelease } from './release'

test('a failed boot names its cause and writes nothing, and Retry starts the app once the cause is gone', async () => {
  const store = createKeyValueStore()
  const setFormat = (version: number) => store.setMany({ [records.format.key]: String(version) })
  await setFormat(FORMAT_VERSION + 1)
  const write = jest.spyOn(store, 'setMany')
  const read = jest.spyOn(store, 'getMany').mockRejectedValue(new Error('The disk is busy'))

  await launchRelease()
  await see("Riffdeck couldn't start")

  read.mockRestore()
  await press('Retry')
  await see('Update Riffdeck to continue')
  expect(write).not.toHaveBeenCalled()

  await setFormat(FORMAT_VERSION)
  await press('Retry')
  await see('Start listening')
})
