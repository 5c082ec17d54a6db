import type { KeyValueStore } from '@/types/device'
import { backoffMs, delay } from '@/utils/time'

/** The disk refused a call, as it does when it is full. The same call may work later. */
export class StorageError extends Error {
  constructor (cause: unknown) {
    super('Storage refused a call', { cause })
    this.name = 'StorageError'
  }
}

function fail (cause: unknown): never {
  throw new StorageError(cause)
}

export const withStorageErrors = (store: KeyValueStore): KeyValueStore => ({
  getMany: keys => store.getMany(keys).catch(fail),
  setMany: entries => store.setMany(entries).catch(fail),
  removeMany: keys => store.removeMany(keys).catch(fail),
  getAllKeys: () => store.getAllKeys().catch(fail),
})

/** Tries a task until the disk lets it finish. Any other error rejects at once, since a retry wouldn't mend it. */
export async function retryStorageErrors<Result> (
  task: () => Promise<Result>,
  onFirstFailure: (error: StorageError) => void,
): Promise<Result> {
  for (let failures = 1; ; failures++) {
    try {
      return await task()
    } catch (error) {
      if (!(error instanceof StorageError)) throw error
      if (failures === 1) onFirstFailure(error)
      await delay(backoffMs(failures))
    }
  }
}
