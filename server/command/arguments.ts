import { parseArgs } from 'node:util'
import { z } from 'zod'
import { nameSchema } from '../contract/requests'
import { explain } from '../errors'
import type { CsvOptions } from '../import/csv/csvSource'
import { DATE_ORDERS } from '../import/releaseDate'

export const USAGE = `Usage: npm run catalog -- import PATH [--chart ID] [--dates dmy|mdy]

  PATH             a CSV file, or a folder of MP3, M4A and WAV clips
  --chart ID       also replace this chart, by the file's chart_rank column
  --dates dmy|mdy  whether 01/02/2024 has the day or the month first`

const optionsSchema = z.object({
  chart: z.string().toLowerCase().refine(id => nameSchema.safeParse(id).success, '--chart takes an id of letters, digits and hyphens').optional(),
  dates: z.enum(DATE_ORDERS, { error: '--dates takes dmy or mdy' }).optional(),
})

/** What to import, or nothing if help was asked for. */
export function readArguments (args: string[]): { path: string, options: CsvOptions } | undefined {
  try {
    const { values, positionals: [command, path, ...rest] } = parseArgs({
      args,
      allowPositionals: true,
      options: { chart: { type: 'string' }, dates: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    })
    if (values.help) return undefined
    if (command !== 'import' || !path || rest.length > 0) throw new Error('Name one file or folder to import.')
    const { data: options, error } = optionsSchema.safeParse(values)
    if (error) throw new Error(error.issues.map(issue => issue.message).join('\n'))
    return { path, options }
  } catch (error) {
    throw new Error(`${explain(error)}\n\n${USAGE}`)
  }
}
