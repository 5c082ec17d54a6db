import { parseArgs } from 'node:util'
import { z } from 'zod'

/** A variable that is set to nothing counts as unset. */
const variable = <T extends z.ZodType>(schema: T) => z.preprocess(value => value || undefined, schema)

const environmentSchema = z.object({
  HOST: variable(z.string().default('localhost')),
  PORT: variable(z.coerce.number().int().min(0).max(65_535).default(8080)),
  DATABASE_URL: variable(z.string().optional()),
})

export function readSettings () {
  const { values } = parseArgs({ options: { production: { type: 'boolean', default: false } } })
  const { data, error } = environmentSchema.safeParse(process.env)
  if (error) throw new Error(z.prettifyError(error))
  return { host: data.HOST, port: data.PORT, usesCatalog: data.DATABASE_URL !== undefined, isProduction: values.production }
}
