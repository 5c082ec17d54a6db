import type { Store } from '@reduxjs/toolkit'

/**
 * The store as screens see it: they hear of a burst of actions once, a microtask later.
 * So a swipe's next song reaches the player before React starts to render.
 * Redux Toolkit's `autoBatchEnhancer` does this only for the actions that are marked for it.
 */
export const batchUpdates = <AnyStore extends Pick<Store, 'subscribe'>>(store: AnyStore): AnyStore => ({
  ...store,
  subscribe (listener) {
    let isQueued = false
    return store.subscribe(() => {
      if (isQueued) return
      isQueued = true
      queueMicrotask(() => {
        isQueued = false
        listener()
      })
    })
  },
})
