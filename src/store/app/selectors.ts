import type { RootState } from '../reducer'

export const selectIsReady = (state: RootState) => state.app.phase === 'ready'
export const selectIsForeground = (state: RootState) => state.app.isForeground
export const selectScreen = (state: RootState) => state.app.screen
export const selectIsDeckOnScreen = (state: RootState) => state.app.isForeground && state.app.screen === 'Discover'
