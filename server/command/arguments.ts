import { parseArgs } from 'node:util'
import { z } from 'zod'
import { nameSchema } from '../contract/requests'
import { explain } from '../errors'
import { DATE_ORDERS } from '../import/releaseDate'
import { PREVIEW_SECONDS } from '../media/preview'
import { DETAILS } from './find'

export const USAGE = `Usage: npm run catalog -- COMMAND, or in a built server: node catalog.mjs COMMAND

  import PATH              load a CSV file or a folder of songs
    --chart ID             also replace this chart, by the file's chart_rank column
    --dates dmy|mdy        whether 01/02/2024 has the day or the month first
    --preview-seconds N    the length of the previews that it makes (${PREVIEW_SECONDS.default})
    --restore              bring back songs that were removed
    --dry-run              say what would happen, and change nothing
  remove ID...             take songs down
  find [WORDS or ID]       list songs with their ids
    --missing WHAT         only those with no preview, cover or genre
  export [FILE]            write the catalog as a CSV file that imports back
  report                   count the songs of each feed, and what they lack
  previews                 replace the whole songs that version 0.1 stored with previews
    --preview-seconds N`

const OPTIONS = {
  chart: { type: 'string' },
  dates: { type: 'string' },
  'preview-seconds': { type: 'string' },
  restore: { type: 'boolean' },
  'dry-run': { type: 'boolean' },
  missing: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const

const { min, max } = PREVIEW_SECONDS
const previewSeconds = z.coerce.number({ error: `--preview-seconds takes ${min} to ${max}` }).min(min).max(max)

const chartId = z.string().toLowerCase()
  .refine(id => nameSchema.safeParse(id).success, '--chart takes an id of letters, digits and hyphens')

const operands = z.array(z.string())
const noOperands = operands.max(0, 'This command takes no path or id.')

const command = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.strictObject({ name: z.literal(name), ...shape }, {
    error: issue => issue.code === 'unrecognized_keys' ? `${name} has no option --${issue.keys[0]}` : undefined,
  })

const commandSchema = z.discriminatedUnion('name', [
  command('import', {
    operands: operands.length(1, 'Name one file or folder to import.'),
    chart: chartId.optional(),
    dates: z.enum(DATE_ORDERS, { error: '--dates takes dmy or mdy' }).optional(),
    'preview-seconds': previewSeconds.optional(),
    restore: z.boolean().optional(),
    'dry-run': z.boolean().optional(),
  }),
  command('remove', { operands: operands.min(1, 'Name the ids of the songs to remove.') }),
  command('find', {
    operands,
    missing: z.enum(DETAILS, { error: '--missing takes preview, cover or genre' }).optional(),
  }),
  command('export', { operands: operands.max(1, 'Name one file to write.') }),
  command('report', { operands: noOperands }),
  command('previews', { operands: noOperands, 'preview-seconds': previewSeconds.optional() }),
], { error: 'Name one of the commands.' })

export type Command = z.infer<typeof commandSchema>

/** The command to run, or nothing if help was asked for. */
export function readCommand (args: string[]): Command | undefined {
  try {
    const { values, positionals: [name, ...operands] } = parseArgs({ args, allowPositionals: true, options: OPTIONS })
    if (values.help) return undefined
    const { data, error } = commandSchema.safeParse({ name, operands, ...values })
    if (error) throw new Error(error.issues.map(issue => issue.message).join('\n'))
    return data
  } catch (cause) {
    throw new Error(`${explain(cause)}\n\n${USAGE}`, { cause })
  }
}
