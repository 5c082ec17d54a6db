import { loadLocalLibrary } from '@/core/localLibrary/load'
import { addToMix, toggleFavourite } from '@/core/localLibrary/mixes'
import { selectGroup, selectTracks } from '@/store/localLibrary/selectors'
import { FAVOURITES_ID } from '@/types/mix'
import { delay } from '@/utils/time'
import { settle } from '../../support/core'
import { createUnlockedWorld, openLibrary, tagged } from '../../support/localLibrary'

it.each([
  ['Add to mix', song => addToMix(FAVOURITES_ID, [song])],
  ['a heart', toggleFavourite],
])('keeps the favourites when %s comes before the mixes have been read', async (_, edit) => {
  jest.useFakeTimers()
  const world = createUnlockedWorld()
  const first = await openLibrary(world)
  await first.import(tagged('Dawn'), tagged('Noon'), tagged('Dusk'))
  await first.run(addToMix(FAVOURITES_ID, first.songs('Dawn', 'Noon')))

  const app = await world.launch()
  world.disk.latency = async method => method === 'getAllKeys' && delay(1000)
  app.dispatch(loadLocalLibrary())
  await settle()
  expect(selectTracks(app.state())).toHaveLength(3)
  await app.run(edit(first.songs('Dusk')[0]))

  world.disk.latency = async () => {}
  const favourites = selectGroup((await openLibrary(world)).state(), 'mix', FAVOURITES_ID)
  expect(favourites.tracks.map(track => track.displayName)).toEqual(expect.arrayContaining(['Dawn', 'Noon']))
})
