import type { RootState } from '../reducer'

export const selectIsOffline = (state: RootState) => state.network.isOffline
