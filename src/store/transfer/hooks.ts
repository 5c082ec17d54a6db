import { useSelector } from '../useSelector'
import { selectIsTransferring, selectTransfer } from './selectors'
import type { TransferKind } from './slice'

/** The latest transfer, if it is of this kind. */
export const useTransfer = (kind: TransferKind) =>
  useSelector(state => selectTransfer(state)?.kind === kind ? selectTransfer(state) : undefined)
export const useIsTransferring = () => useSelector(selectIsTransferring)
