import { selectIsReady } from '../app/selectors'
import { selectEntitlements } from '../purchases/selectors'
import type { RootState } from '../reducer'

/** The cached entitlements are read during boot, so a buyer never glimpses an ad. */
export const selectShowsAds = (state: RootState) => selectIsReady(state) && !selectEntitlements(state)?.removeAds
