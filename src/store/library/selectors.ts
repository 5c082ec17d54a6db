import { selectAuth, selectIsSubscriber } from '../auth/selectors'
import type { RootState } from '../reducer'

export const selectLibrarySongs = (state: RootState) => state.library

/** Tells one subscription's library from another's. Without a subscription there is none. */
export function selectLibraryOwner (state: RootState): string | undefined {
  const { accountId, storefront } = selectAuth(state)
  return selectIsSubscriber(state) ? [storefront, accountId].join() : undefined
}
