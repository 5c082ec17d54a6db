import '@testing-library/react-native/dont-cleanup-after-each'
import { fireEvent, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, NativeModules } from 'react-native'
import { buildCatalog } from '../../../dev/catalog'
import { createPlaylists } from '../../../dev/services/music/playlists'
import { devStore } from '../../../dev/services/store'
import { front, launchEntry, perform, press, pressNative } from './phone'

beforeAll(async () => {
  Object.assign(NativeModules.DevSettings, { addListener () {}, removeListeners () {} })
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL: 'http://localhost:8080/dev/phone.bundle' })
  global.fetch = jest.fn(async url => new Response(new URL(url).pathname.replace('/music/', '')))
  await devStore.setMany({ switches: 'subscriber=1' })
  const playlists = createPlaylists(devStore, [])
  const { id } = await playlists.create('Road Trip')
  for (const song of buildCatalog().slice(0, 3)) await playlists.edit({ id, songId: song.id })

  await launchEntry(() => require('../../../dev/phone'))
  await press('Allow')
})

test('a screen reader moves a track by its actions, hears the new place, and stays on that track', async () => {
  const actionsOf = row => row.props.accessibilityActions?.map(({ label }) => label)
  await pressNative('tab-Playlists')
  await press(/Road Trip/)
  await waitFor(() => front().getAllByRole('button', { name: /^Reorder/ }))
  const row = front().getAllByRole('button').find(actionsOf)
  expect(actionsOf(row)).toEqual(['Move down', 'Move to bottom'])

  await perform(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move down' } }))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Moved to 2 of 3')
  expect(actionsOf(row)).toEqual(['Move up', 'Move down'])
})
