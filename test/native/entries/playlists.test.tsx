import '@testing-library/react-native/dont-cleanup-after-each'
import { fireEvent, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { buildCatalog } from '../../../dev/catalog'
import { createPlaylists } from '../../../dev/services/music/playlists'
import { devStore } from '../../../dev/services/store'
import { launchDebug } from './debug'
import { front, perform, press, pressNative } from './phone'

beforeAll(async () => {
  const playlists = createPlaylists(devStore, [])
  const { id } = await playlists.create('Road Trip')
  for (const song of buildCatalog().slice(0, 3)) await playlists.edit({ id, songId: song.id })

  await launchDebug('subscriber=1')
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
