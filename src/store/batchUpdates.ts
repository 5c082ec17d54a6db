import type { Store } from '@reduxjs/toolkit'
import { createObservable } from '@/utils/observable'
import { selectIsStartingFromFile } from './player/selectors'
import type { RootState } from './reducer'

const LONGEST_WAIT_MS = 64

/**
 * The store as screens see it: they hear of a burst of actions once, a microtask later.
 * A song that is starting from a file goes first, since drawing would compete with the player for the main thread.
 * Redux Toolkit's `autoBatchEnhancer` batches only the actions that are marked for it.
 */
export function batchUpdates<AnyStore extends Store<RootState>> (store: AnyStore): AnyStore {
  const shown = createObservable(store.getState())
  let waiting: ReturnType<typeof setTimeout> | undefined

  function show () {
    clearTimeout(waiting)
    waiting = undefined
    shown.set(store.getState())
  }

  store.subscribe(() => queueMicrotask(() => {
    if (selectIsStartingFromFile(store.getState())) waiting ??= setTimeout(show, LONGEST_WAIT_MS)
    else show()
  }))
  return { ...store, subscribe: shown.subscribe, getState: () => waiting ? shown.get() : store.getState() }
}
