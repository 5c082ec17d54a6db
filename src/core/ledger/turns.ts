import { records } from '@/config/records'
import { createSerial } from '@/utils/serial'
import { backoffMs, delay } from '@/utils/time'
import type { Storage } from '../storage'
import { DamagedLedgerError, readIntact } from './damage'
import { rebuild } from './rebuild'
import { EMPTY_HEAD, type Head } from './rows'

type Task<Result> = (head: Head) => Promise<Result>

/** Gives tasks the ledger one at a time, and whole: unfinished work is finished first, and damage is repaired. */
export function createTurns (storage: Storage, onTrouble: () => void) {
  const serial = createSerial()

  async function run<Result> (task: Task<Result>): Promise<Result> {
    try {
      const [head = EMPTY_HEAD] = await readIntact(storage, [records.ledger])
      return await task(head.unfinished ? await rebuild(storage, head.unfinished) : head)
    } catch (error) {
      if (!(error instanceof DamagedLedgerError)) throw error
      return await task(await rebuild(storage, 'reindex'))
    }
  }

  return {
    take: <Result>(task: Task<Result>) => serial(() => run(task)),

    /** For a reaction, which the listener has already seen happen: it holds its turn until the disk answers. */
    insist: <Result>(task: Task<Result>) => serial(async () => {
      for (let failures = 1; ; failures++) {
        try {
          return await run(task)
        } catch {
          if (failures === 1) onTrouble()
          await delay(backoffMs(failures))
        }
      }
    }),
  }
}
