import { FORMAT_VERSION, records } from '@/config/records'
import { put, type Storage } from '../storage'

export class NewerFormatError extends Error {}

/** Refuses data that a later release wrote, before anything can write over it. */
export async function checkFormat (storage: Storage): Promise<void> {
  const version = await storage.read(records.format)
  if (version === undefined) storage.write([put(records.format, FORMAT_VERSION)])
  else if (version > FORMAT_VERSION) throw new NewerFormatError()
}
