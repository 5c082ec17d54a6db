import type { RootState } from '../reducer'

export const selectEntitlements = (state: RootState) => state.purchases.entitlements
