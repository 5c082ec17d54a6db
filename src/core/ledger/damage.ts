import type { StoredRecord } from '@/config/records'
import type { Storage } from '../storage'

export class DamagedLedgerError extends Error {}

/** Reads part of the ledger. Damage throws, since taking it for "no reactions" would bring songs back. */
export const readIntact = <Value>(storage: Storage, records: Array<StoredRecord<Value>>) =>
  storage.readMany(records, () => { throw new DamagedLedgerError() })
