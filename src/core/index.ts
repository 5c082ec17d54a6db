import { configureStore } from '@reduxjs/toolkit'
import { t } from '@/lang'
import { songsReceived, songsRemoved } from '@/store/catalog/actions'
import { requestSettled } from '@/store/network/slice'
import { likesOutdated, reactionsChanged } from '@/store/reactions/slice'
import { reducer } from '@/store/reducer'
import { remoteLists } from '@/store/remoteLists'
import { createSerial } from '@/utils/serial'
import { createTimers } from '@/utils/timers'
import { refreshAuth } from './auth'
import type { Context, Ports } from './context'
import { createEffects } from './effects'
import { guardMusic } from './guardMusic'
import { locateTrack } from './localLibrary/playing'
import { notify } from './notices'
import { createQueueStore } from './playback/queueStore'
import { refreshPlaylists } from './playlists/list'
import { createReactionStore } from './reactionStore'
import { createStorage } from './storage'

/** The whole app but its screens: a store whose thunks act on the given ports. */
export function createCore ({ keyValueStore, ...ports }: Ports) {
  const { log } = ports
  const onStorageTrouble = (): void => store.dispatch(notify(t.notices.storageTrouble))
  const storage = createStorage(keyValueStore, log, onStorageTrouble)
  const reactions = createReactionStore(storage, log, {
    onChanged (change, totals): void { store.dispatch(reactionsChanged({ ...change, totals })) },
    onRebuilt (): void { store.dispatch(likesOutdated()) },
    onTrouble: onStorageTrouble,
  })
  const music = guardMusic(ports.music, {
    onSettled (reached): void { store.dispatch(requestSettled({ reached })) },
    onReceived (songs): void { store.dispatch(songsReceived(songs)) },
    onRemoved (ids): void { store.dispatch(songsRemoved(ids)) },
    onRefused: (): Promise<void> => store.dispatch(refreshAuth()),
    onLateWrite: (): void => store.dispatch(refreshPlaylists()),
  })
  const context: Context = {
    ...ports,
    music,
    storage,
    reactions,
    queueStore: createQueueStore(storage),
    downloads: new Map(),
    locateTrack,
    inTurn: { history: createSerial(), localLibrary: createSerial(), playlists: createSerial() },
    timers: createTimers(),
  }

  const store = configureStore({
    reducer,
    devTools: false,
    // Both checks walk the whole state on every action, and it can hold tens of thousands of songs.
    middleware: defaults => defaults({
      thunk: { extraArgument: context },
      immutableCheck: false,
      serializableCheck: false,
    }).concat(remoteLists.middleware, createEffects(log)),
  })
  return store
}

export type Store = ReturnType<typeof createCore>
