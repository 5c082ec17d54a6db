import type { RootState } from '../reducer'

export const selectTransfer = (state: RootState) => state.transfer.latest
export const selectIsTransferring = (state: RootState) => selectTransfer(state)?.status === 'running'
