import { setImmediate } from 'node:timers/promises'
import { createCore } from '@/core'
import { finishOnboarding, launch, showScreen } from '@/core/boot'
import { swipe } from '@/core/deck/swipe'
import { createLog } from '@/core/log'
import { readAllLikes } from '@/core/reactions/liked'
import { selectCards } from '@/store/feeds/selectors'
import { createDialogsDouble, createFileDouble } from '../files'
import { createCacheFolderDouble } from './cacheFolder'
import { createDeviceDouble, createNavigatorDouble } from './device'
import { createDisk } from './disk'
import { createMusicDouble } from './music'
import { createPlayerDouble } from './player'
import { createSharingDouble } from './sharing'

export { createDisk } from './disk'
export { PAGE_SIZE, song, songs, SUBSCRIBER } from './music'

/** Lets everything finish that isn't waiting on a timer. It works under fake timers too. */
export const settle = () => setImmediate()

export const readLog = () => (_dispatch, _getState, { log }) => log.read()

export const titles = list => list.map(({ title }) => title)

/**
 * A phone and the services around it: all that outlives the app. `launch` starts the real core on it, and
 * launching again kills the last one. Any port can be handed in, such as `music`, `billing` or `ads`.
 */
export function createWorld (overrides = {}) {
  const world = {
    disk: createDisk(),
    logDisk: createDisk(),
    files: createFileDouble(),
    cacheFolder: createCacheFolderDouble(() => world.sources),
    music: createMusicDouble(),
    region: 'AU',
    sources: { isBroken: _url => false, stalls: _url => false, lengthMs: 30_000, latency: async () => {} },
    readTags: async source => (await import('@/plugins/tags')).readTags(source),
    ...overrides,

    /** `onboarding` is the choice made if it shows, or `false` to stay on it. */
    async launch ({ onboarding = 'allow' } = {}) {
      const { disk, logDisk, sources, region, launch: _, ...ports } = world
      const doubles = {
        player: createPlayerDouble(sources),
        device: createDeviceDouble(region),
        dialogs: createDialogsDouble(world.files),
        sharing: createSharingDouble(),
        navigator: createNavigatorDouble(screen => store.dispatch(showScreen(screen))),
        ...ports,
      }
      const store = createCore({ ...doubles, keyValueStore: disk.connect(), log: createLog(logDisk.connect()) })

      const app = {
        ...doubles,
        store,
        dispatch: store.dispatch,
        state: store.getState,
        /** The message of every toast so far. */
        notices: [],
        cards: () => selectCards(store.getState()).map(card => card.song),
        /** The titles in the queue, in play order. */
        queued: () => store.getState().queue.entries.map(entry => entry.song.title),
        /** The title that can be heard. */
        heard: () => doubles.player.sounding?.title,
        likes: async () => titles(await store.dispatch(readAllLikes())),
        /** What the app was doing at each logged error. */
        logged: async () => (await store.dispatch(readLog())).map(entry => entry.activity),
        /** Dispatches, and waits for what follows. */
        async run (action) {
          const result = await store.dispatch(action)
          await settle()
          return result
        },
        async swipe (kind, times = 1) {
          for (let done = 0; done < times; done++) await app.run(swipe(app.cards()[0].id, kind))
        },
      }
      store.subscribe(() => {
        const { current } = store.getState().notices
        if (current) app.notices[current.id - 1] = current.message
      })

      store.dispatch(launch())
      await settle()
      if (onboarding && doubles.navigator.roots.at(-1) === 'Onboarding') await app.run(finishOnboarding(onboarding))
      return app
    },
  }
  return world
}
