import { z } from 'zod'
import { SONG_LIMITS, storefrontSchema } from '@/types/song'
import { foldWords } from '../../../common/matching/text'
import { API_LIMITS, nameSchema } from '../../contract/requests'
import { MAX_DURATION_MS } from '../source'
import { isrcSchema, splitList } from '../text'
import { SCIENTIFIC, wholeNumberSchema } from './numbers'

const MOST_ITEMS = 300
const MAX_RANK = 1_000_000_000

const upTo = (characters: number) => z.string({ error: 'is missing' }).max(characters, { error: `is longer than ${characters} characters`, abort: true })
const text = z.string({ error: 'is missing' }).normalize().pipe(upTo(SONG_LIMITS.text))

const listOf = (item: z.ZodType<string, string>, split = splitList) => z.string().transform(split)
  .pipe(z.array(item).max(MOST_ITEMS, `has more than ${MOST_ITEMS} entries`))
  .transform(items => [...new Set(items)])

const tag = z.string().transform(name => foldWords(name).join('-'))
  .refine(name => nameSchema.safeParse(name).success, `holds a tag that isn't 1 to ${API_LIMITS.name} letters and digits`)

// A phone in the UK reports GB.
const storefront = z.string().toUpperCase()
  .refine(code => storefrontSchema.safeParse(code).success, "holds something that isn't a two-letter region code, such as AU")
  .transform(code => code === 'UK' ? 'GB' : code)

// A spreadsheet takes a numeric id for a number: it may add ".0", or round it away.
const id = upTo(SONG_LIMITS.id)
  .overwrite(cell => cell.replace(/^(\d+)\.0+$/, '$1'))
  .refine(cell => !SCIENTIFIC.test(cell), 'was rounded by a spreadsheet; format the column as text and enter the ids again')
  .refine(cell => !cell.startsWith('local:'), "starts with local:, which the app keeps for a listener's own files")

/** The cells of a row that aren't empty, by column. */
export const cellsSchema = z.object({
  title: text,
  artist: text,
  ...z.object({
    id,
    album: text,
    genre: listOf(text),
    tags: listOf(tag),
    release_date: upTo(100),
    duration_ms: wholeNumberSchema(MAX_DURATION_MS),
    isrc: isrcSchema,
    storefronts: listOf(storefront, cell => cell.split(/[,;|/ ]/).filter(Boolean)),
    similar_artists: listOf(text),
    preview: upTo(SONG_LIMITS.url),
    artwork: upTo(SONG_LIMITS.url),
    chart_rank: wholeNumberSchema(MAX_RANK),
  }).partial().shape,
})

export type Column = keyof z.infer<typeof cellsSchema>

const squash = (heading: string): string => foldWords(heading).join('')
const COLUMNS = new Map(cellsSchema.keyof().options.map(column => [squash(column), column]))

/** "Release Date", "releaseDate" and "release_date" are one column. */
export const columnOf = (heading: string): Column | undefined => COLUMNS.get(squash(heading))
