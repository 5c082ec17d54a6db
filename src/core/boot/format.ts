import { FORMAT_VERSION, records } from '@/config/records'
import { put, type Storage } from '../storage'

export class NewerFormatError extends Error {}

/**
 * Refuses data that a later release wrote, before anything can write over it. Older data is marked as this format at
 * once, since each part reads its own older records until it has moved them.
 */
export async function checkFormat (storage: Storage): Promise<void> {
  const version = await storage.read(records.format) ?? 0
  if (version > FORMAT_VERSION) throw new NewerFormatError()
  if (version < FORMAT_VERSION) storage.write([put(records.format, FORMAT_VERSION)])
}
