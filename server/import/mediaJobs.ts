import { availableParallelism } from 'node:os'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import pMap from 'p-map'
import { explain } from '../errors'
import { FfmpegMissingError } from '../media/ffmpeg'
import type { SourceTools } from './source'

/** Runs a job for each item, with progress and the time left. It gives the items that have a result, in order. */
export async function mapOnEveryCore<Item, Result> (
  items: Item[],
  step: string,
  { progress }: SourceTools,
  job: (item: Item) => Promise<Result | undefined>,
): Promise<Map<Item, Result>> {
  // The spare job fills a core while another waits for the disk or the database.
  const concurrency = availableParallelism() + 1
  let done = 0
  let spentMs = 0

  async function run (item: Item): Promise<Array<[Item, Result]>> {
    const startedAt = performance.now()
    const result = await job(item)
    done++
    spentMs += performance.now() - startedAt
    const timeLeft = formatDistanceStrict(0, spentMs / done * Math.ceil((items.length - done) / concurrency))
    progress(`${step}: ${done.toLocaleString('en')} of ${items.length.toLocaleString('en')}, ${timeLeft} left`)
    return result === undefined ? [] : [[item, result]]
  }
  return new Map((await pMap(items, run, { concurrency })).flat())
}

/** A handler that reports what is wrong with one file, so that the other files are still read. */
export const reportFileFault = (report: (cause: string) => void) => (error: unknown): undefined => {
  if (error instanceof FfmpegMissingError) throw error
  report(explain(error))
}
