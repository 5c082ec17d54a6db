import { parseArgs } from 'node:util'
import { z } from 'zod'

/** A variable that is set to nothing counts as unset. */
const variable = <T extends z.ZodType>(schema: T) => z.preprocess(value => value || undefined, schema)

const environmentSchema = z.object({
  HOST: variable(z.string().default('localhost')),
  PORT: variable(z.coerce.number().int().min(0).max(65_535).default(8080)),
  DATABASE_URL: variable(z.string().optional()),
})

const FLAG = { type: 'boolean', default: false } as const

export function readSettings () {
  const { values } = parseArgs({ options: { production: FLAG, 'sample-songs': FLAG } })
  const { data, error } = environmentSchema.safeParse(process.env)
  if (error) throw new Error(z.prettifyError(error))

  const usesCatalog = data.DATABASE_URL !== undefined
  const loadsSampleSongs = values['sample-songs']
  if (loadsSampleSongs && !usesCatalog) throw new Error('--sample-songs needs DATABASE_URL.')
  return { host: data.HOST, port: data.PORT, usesCatalog, loadsSampleSongs, isProduction: values.production }
}
