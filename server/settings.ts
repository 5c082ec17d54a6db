import { resolve } from 'node:path'
import { z } from 'zod'

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const

function wholeNumber (min: number, max: number) {
  const isInRange = (text: string) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max
  return z.string().refine(isInRange, `must be a whole number from ${min} to ${max}`).transform(Number)
}

const namedRange = z.enum(['loopback', 'linklocal', 'uniquelocal'])
const proxy = z.union([namedRange, z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list addresses, CIDR ranges, loopback, linklocal or uniquelocal, with commas between them',
})

const environmentSchema = z.object({
  DATABASE_URL: z.string({ error: "must be PostgreSQL's address, such as postgresql://riffdeck@localhost/riffdeck" })
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  MEDIA_DIR: z.string().default('media'),
  TRUST_PROXY: z.string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(z.array(proxy))
    .default(['loopback']),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(6000),
  FEED_CACHE_SECONDS: wholeNumber(0, 300).default(5),
  LOG_LEVEL: z.enum(LOG_LEVELS, { error: 'must be silent, error, warn, info or debug' }).default('info'),
}).transform(environment => ({
  databaseUrl: environment.DATABASE_URL,
  host: environment.HOST,
  port: environment.PORT,
  mediaDir: resolve(environment.MEDIA_DIR),
  trustedProxies: environment.TRUST_PROXY,
  requestsPerMinute: environment.RATE_LIMIT_PER_MINUTE,
  feedCacheSeconds: environment.FEED_CACHE_SECONDS,
  logLevel: environment.LOG_LEVEL,
}))

export type Settings = z.infer<typeof environmentSchema>

/** An empty variable counts as unset. The error names every wrong setting and no value, since one holds a password. */
export function readSettings (environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value)
  const result = environmentSchema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'))
}
