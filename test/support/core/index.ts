import { setImmediate } from 'node:timers/promises'
import { createCore, type Store } from '@/core'
import { finishOnboarding, launch, showScreen } from '@/core/boot'
import type { Thunk } from '@/core/context'
import { swipe } from '@/core/deck/swipe'
import { createLog } from '@/core/log'
import { readAllLikes } from '@/core/reactions/liked'
import { selectCards } from '@/store/feeds/selectors'
import type { Log, LogEntry } from '@/types/log'
import type { MusicService } from '@/types/music'
import type { ReactionKind } from '@/types/reaction'
import type { ByteSource } from '@/types/tags'
import { createDialogsDouble, createFileDouble } from '../files'
import { createCacheFolderDouble } from './cacheFolder'
import { createDeviceDouble, createNavigatorDouble } from './device'
import { createDisk } from './disk'
import { createMusicDouble } from './music'
import { createPlayerDouble, type Sources } from './player'
import { createSharingDouble } from './sharing'

export { createDisk } from './disk'
export { PAGE_SIZE, song, songs, SUBSCRIBER } from './music'

/** Lets everything finish that isn't waiting on a timer. It works under fake timers too. */
export const settle = () => setImmediate()

/** For a real server, whose answers take real time. */
export async function untilFetched (app: { state: Store['getState'] }) {
  do await settle()
  while (Object.values(app.state().feeds.fetching).includes(true))
}

export const readLog = (): Thunk<Promise<LogEntry[]>> => (_dispatch, _getState, { log }) => log.read()

export const titles = (list: ReadonlyArray<{ title: string }>) => list.map(({ title }) => title)

interface LaunchOptions {
  /** The choice that is made if onboarding shows, or `false` to stay on it. */
  onboarding?: 'allow' | 'notNow' | false
}

/**
 * A phone and the services around it: all that outlives the app. `launch` starts the real core on it, and
 * launching again kills the last one. Any port can be handed in, such as `music`, `billing` or `ads`.
 */
export function createWorld (overrides = {}) {
  const sources: Sources = { isBroken: () => false, stalls: () => false, lengthMs: 30_000, latency: async () => {} }
  const world = {
    disk: createDisk(),
    logDisk: createDisk(),
    files: createFileDouble(),
    cacheFolder: createCacheFolderDouble((): Sources => world.sources),
    music: createMusicDouble(),
    region: 'AU',
    sources,
    readTags: async (source: ByteSource, log: Log) => (await import('@/plugins/tags')).readTags(source, log),
    ...overrides,

    async launch ({ onboarding = 'allow' }: LaunchOptions = {}) {
      const { disk, logDisk, sources, region, launch: _, ...ports } = world
      const doubles = {
        player: createPlayerDouble(sources),
        device: createDeviceDouble(region),
        dialogs: createDialogsDouble(world.files),
        sharing: createSharingDouble(),
        navigator: createNavigatorDouble(screen => store.dispatch(showScreen(screen))),
        ...ports,
      }
      const store: Store = createCore({
        ...doubles,
        // A test that reaches playlists or the library hands in a whole service.
        music: ports.music as typeof ports.music & MusicService,
        keyValueStore: disk.connect(),
        log: createLog(logDisk.connect()),
      })

      const app = {
        ...doubles,
        store,
        dispatch: store.dispatch,
        state: store.getState,
        /** The message of every toast so far. */
        notices: [] as string[],
        cards: () => selectCards(store.getState()).map(card => card.song),
        /** The titles in the queue, in play order. */
        queued: () => store.getState().queue.entries.map(entry => entry.song.title),
        /** The title that can be heard. */
        heard: () => doubles.player.sounding?.title,
        likes: async () => titles(await store.dispatch(readAllLikes())),
        /** What the app was doing at each logged error. */
        logged: async () => (await store.dispatch(readLog())).map(entry => entry.activity),
        /** Dispatches, and waits for what follows. */
        async run<Result> (action: Thunk<Result>) {
          const result = await store.dispatch(action)
          await settle()
          return result
        },
        async swipe (kind: ReactionKind, times = 1) {
          for (let done = 0; done < times; done++) await app.run(swipe(app.cards()[0]!.id, kind))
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
