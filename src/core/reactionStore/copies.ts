import type { StoredRecord } from '@/config/records'
import type { Change, Storage } from '../storage'

// What can't be rebuilt is stored twice, so that one damaged value costs no like.

const copyKey = (key: string): string => `${key}:copy`

export const withCopy = ([key, text]: Change): Change[] => [[key, text], [copyKey(key), text]]

/** Reads records, and in place of a damaged one its copy. */
export async function readOrCopy<Value> (
  storage: Storage,
  records: Array<StoredRecord<Value>>,
  onDamaged: () => void,
): Promise<Array<Value | undefined>> {
  let isDamaged = false
  const values = await storage.readMany(records, () => { isDamaged = true })
  if (!isDamaged) return values

  onDamaged()
  const copies = await storage.readMany(records.map(record => ({ ...record, key: copyKey(record.key) })))
  return values.map((value, index) => value ?? copies[index])
}
