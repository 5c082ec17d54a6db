import type { RootState } from '../reducer'

const HOME_STOREFRONT = 'AU'

/** Where the listener stands with the music service, which decides what a screen can offer. */
export type Access = 'subscriber' | 'noSubscription' | 'notDetermined' | 'denied' | 'restricted'

export const selectAuth = (state: RootState) => state.auth.account

export function selectAccess (state: RootState): Access {
  const { status, canPlayCatalog } = selectAuth(state)
  if (status !== 'authorized') return status
  return canPlayCatalog ? 'subscriber' : 'noSubscription'
}

export const selectIsSubscriber = (state: RootState) => selectAccess(state) === 'subscriber'
export const selectIsSyncOn = (state: RootState) => selectAuth(state).librarySyncOn

export const selectStorefront = (state: RootState) =>
  selectAuth(state).storefront ?? state.auth.deviceRegion ?? HOME_STOREFRONT

/** Tells one subscription's library from another's. Without a subscription there is none. */
export function selectLibraryOwner (state: RootState): string | undefined {
  const { accountId, storefront } = selectAuth(state)
  return selectIsSubscriber(state) ? [storefront, accountId].join() : undefined
}
