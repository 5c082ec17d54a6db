import { z } from 'zod'
import type { ProductId, PurchaseOutcome } from '@/types/billing'

/** How the stand-ins behave. They read these at each call, so a change needs no restart. */
export interface Switches {
  subscriber: boolean
  /** The device's library sync setting. */
  sync: boolean
  /** With `ask`, the music service grants access when the app asks for it. */
  auth: 'ask' | 'denied' | 'restricted'
  purchase: PurchaseOutcome
  /** Products that the receipt holds besides those bought in the app. */
  owned: ProductId[]
  /** Milliseconds added to feed, audio and artwork requests. */
  latency: number
  /** Hands in what a release does, and no stand-in. This is read once, at launch. */
  release: boolean
  /** The sizes of the sample catalog, its library and its longest playlist. These are read once, at launch. */
  songs?: number
  library?: number
  tracks?: number
}

export const DEFAULT_SWITCHES: Switches = {
  subscriber: false,
  sync: true,
  auth: 'ask',
  purchase: 'purchased',
  owned: [],
  latency: 0,
  release: false,
}

/** While a page has this cookie, the dev server drops its requests for songs and media. */
export const OFFLINE_COOKIE = 'riffdeck-offline=1'

export const latencySchema = z.coerce.number().int().min(0).max(60_000)

const size = z.coerce.number().int().min(0).max(1_000_000)
const products = z.array(z.enum(['offline_library', 'remove_ads']))

const querySchema = z.object({
  subscriber: z.stringbool(),
  sync: z.stringbool(),
  auth: z.enum(['ask', 'denied', 'restricted']),
  purchase: z.enum(['purchased', 'cancelled', 'pending', 'failed']),
  owned: z.string().transform(list => list.split(',').filter(Boolean)).pipe(products),
  latency: latencySchema,
  release: z.stringbool(),
  songs: size,
  library: size,
  tracks: size,
}).partial()

/** Reads a query such as `?subscriber=1&latency=300`. A bad value throws, naming its switch. */
export function parseSwitches (query: string): Switches {
  const result = querySchema.safeParse(Object.fromEntries(new URLSearchParams(query)))
  if (!result.success) throw new Error(`The address has a bad switch.\n${z.prettifyError(result.error)}`)
  return { ...DEFAULT_SWITCHES, ...result.data }
}

const toText = (value: Switches[keyof Switches]) => String(typeof value === 'boolean' ? Number(value) : value)

/** The inverse of `parseSwitches`. It leaves defaults out. */
export function formatSwitches (switches: Switches): string {
  const names = querySchema.keyof().options
  const changed = names.filter(name => toText(switches[name]) !== toText(DEFAULT_SWITCHES[name]))
  return changed.map(name => `${name}=${toText(switches[name])}`).join('&')
}
