import { showScreen } from '@/core/boot'
import { importFiles } from '@/core/localLibrary/importBatch'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import { playList } from '@/core/playback/list'
import { selectBatch, selectTracks } from '@/store/localLibrary/selectors'
import { songOf } from '@/utils/localSongs'
import { createLocalBilling } from '../../dev/services/billing'
import { DEFAULT_SWITCHES } from '../../dev/switches'
import { mp3 } from './audioFiles'
import { createDisk, createWorld } from './core'
import { pickable } from './files'

/** An MP3 to import, named after its title. */
export const tagged = (title, tags = {}) => pickable(`${title}.mp3`, mp3({ title, seconds: 0.2, ...tags }))

/** A world with the local app store, whose `switches` a test can change. */
export function createPaidWorld (switchesAtFirst = {}) {
  const switches = { ...DEFAULT_SWITCHES, ...switchesAtFirst }
  const billing = createLocalBilling({ switches: () => switches, store: createDisk().connect() })
  return createWorld({ switches, billing })
}

export const createUnlockedWorld = () => createPaidWorld({ owned: ['offline_library'] })

/** Launches the app and opens the Offline Library. */
export async function openLibrary (world) {
  const app = await world.launch()
  app.dispatch(showScreen('LocalLibrary'))
  await app.run(loadLocalLibrary())

  const tracks = () => selectTracks(app.state())
  const names = () => tracks().map(track => track.displayName)
  const track = name => tracks()[names().indexOf(name)]
  return Object.assign(app, {
    tracks,
    names,
    track,
    songs: (...titles) => titles.map(track).map(songOf),
    play: name => app.run(playList({ kind: 'offline' }, tracks().map(songOf), names().indexOf(name))),

    /** Resolves to each file's outcome. */
    async import (...picked) {
      let results = []
      const unsubscribe = app.store.subscribe(() => { results = selectBatch(app.state())?.results ?? results })
      app.dialogs.willPick(...picked)
      await app.run(importFiles())
      unsubscribe()
      return results.map(result => result.outcome)
    },
  })
}

/** Every track has its record and its files, and there are no others. */
export function expectNothingLeftOver (world, app) {
  const paths = app.tracks().flatMap(({ fileUri, coverUri }) => coverUri ? [fileUri, coverUri] : fileUri)
  expect([...world.files.contents.keys()].sort()).toEqual(paths.sort())
  const keys = [...world.disk.values.keys()].filter(key => key.startsWith('track:'))
  expect(keys.sort()).toEqual(app.tracks().map(({ id }) => `track:${id}`).sort())
  expect([...app.dialogs.unreleased]).toEqual([])
}
