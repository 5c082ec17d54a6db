import type { KeyValueStore } from '@/types/device'
import { type Log, type LogEntry, logEntrySchema } from '@/types/log'
import { createSerial } from '@/utils/serial'
import { nowIso } from '@/utils/time'
import type { Thunk } from './context'

const KEY = 'entries'
const MAX_ENTRIES = 30
const MAX_FRAMES = 8
const MAX_CAUSES = 2
const MAX_TRACE_LENGTH = 2000

const STACK_FRAME = /^\s+at /
const IDENTIFIER = /^[\w-]{1,40}$/

/** An error's message is left out, because it can quote a title, an address or a search term. */
function describe (error: unknown, causesLeft = MAX_CAUSES): string {
  if (typeof error !== 'object' || error === null) return typeof error

  const { name, kind, code, message, stack, cause }: Partial<Error> & { kind?: unknown, code?: unknown } = error
  const labels = [name, kind, code].filter(label => label !== undefined && IDENTIFIER.test(String(label)))
  const frames = String(stack).replace(String(message), '').split('\n').filter(line => STACK_FRAME.test(line))
  const lines = [labels.join(' '), ...frames.slice(0, MAX_FRAMES)]
  if (cause !== undefined && causesLeft > 0) lines.push(`caused by ${describe(cause, causesLeft - 1)}`)
  return lines.join('\n')
}

/** A repeat is counted, so that one noisy fault can't push the others out. */
function withError (entries: LogEntry[], activity: string, error: unknown): LogEntry[] {
  const trace = describe(error).slice(0, MAX_TRACE_LENGTH)
  const earlier = entries.find(entry => entry.activity === activity && entry.trace === trace)
  const entry = { at: nowIso(), activity, trace, times: (earlier?.times ?? 0) + 1 }
  return [...entries.filter(other => other !== earlier), entry].slice(-MAX_ENTRIES)
}

/** Nothing is read until the log is first used. If its store fails, the log says so and goes on in memory. */
export function createLog (store: KeyValueStore): Log {
  const inOrder = createSerial()
  let entries: LogEntry[] | undefined

  async function load (): Promise<LogEntry[]> {
    try {
      const stored = await store.getMany([KEY])
      return logEntrySchema.array().parse(JSON.parse(stored[KEY] ?? '[]'))
    } catch (error) {
      return withError([], 'reading the log', error)
    }
  }

  async function add (activity: string, error: unknown): Promise<void> {
    entries = withError(entries ?? await load(), activity, error)
    try {
      await store.setMany({ [KEY]: JSON.stringify(entries) })
    } catch (saveError) {
      entries = withError(entries, 'saving the log', saveError)
    }
  }

  return {
    error: (activity, error) => { void inOrder(() => add(activity, error)) },
    read: () => inOrder(async () => entries ?? load()),
  }
}

export const logError = (activity: string, error: unknown): Thunk => (_dispatch, _getState, { log }) => {
  log.error(activity, error)
}
