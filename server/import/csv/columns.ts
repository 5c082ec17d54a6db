import { z } from 'zod'
import { SONG_LIMITS, storefrontSchema } from '@/types/song'
import { foldWords } from '@/utils/text'
import { API_LIMITS, nameSchema } from '../../contract/requests'
import { MAX_DURATION_MS } from '../source'
import { isrcSchema, splitList } from '../text'

const MOST_ITEMS = 300
const MAX_RANK = 1_000_000_000

const upTo = (characters: number) => z.string({ error: 'is missing' }).max(characters, { error: `is longer than ${characters} characters`, abort: true })
const text = z.string({ error: 'is missing' }).normalize().pipe(upTo(SONG_LIMITS.text))

const listOf = (item: z.ZodType<string, string>, split = splitList) => z.string().transform(split)
  .pipe(z.array(item).max(MOST_ITEMS, `has more than ${MOST_ITEMS} entries`))
  .transform(items => [...new Set(items)])

// 215000, or as a spreadsheet shows it: 215,000, 215.000, 215 000, 2,15,000 or 215000.00.
const WHOLE_NUMBER = /^\+?(?:\d+|[1-9]\d{0,2}([,.'’ ])(?:\d{2,3}\1)*\d{3})(?:[.,]0{1,2})?$/

const wholeNumber = (max: number) => z.string().regex(WHOLE_NUMBER, 'is not a whole number')
  .transform(cell => Number(cell.replace(/[.,]0{1,2}$|\D/g, '')))
  .refine(value => value >= 1 && value <= max, `is not from 1 to ${max.toLocaleString('en')}`)

const tag = z.string().transform(name => foldWords(name).join('-'))
  .refine(name => nameSchema.safeParse(name).success, `holds a tag that isn't 1 to ${API_LIMITS.name} letters and digits`)

const storefront = z.string().toUpperCase()
  .refine(code => storefrontSchema.safeParse(code).success, "holds something that isn't a two-letter region code, such as AU")

/** The cells of a row that aren't empty, by column. */
export const cellsSchema = z.object({
  title: text,
  artist: text,
  ...z.object({
    id: upTo(SONG_LIMITS.id)
      .refine(id => !id.startsWith('local:'), "starts with local:, which the app keeps for a listener's own files")
      .refine(id => !/^\d(?:[.,]\d+)?E\+\d+$/i.test(id), 'was rounded by a spreadsheet; format the column as text and enter the ids again'),
    album: text,
    genre: listOf(text),
    tags: listOf(tag),
    release_date: upTo(100),
    duration_ms: wholeNumber(MAX_DURATION_MS),
    isrc: isrcSchema,
    storefronts: listOf(storefront, cell => cell.split(/[,;|/ ]/).filter(Boolean)),
    similar_artists: listOf(text),
    preview: upTo(SONG_LIMITS.url),
    artwork: upTo(SONG_LIMITS.url),
    chart_rank: wholeNumber(MAX_RANK),
  }).partial().shape,
})

export type Column = keyof z.infer<typeof cellsSchema>

const squash = (heading: string): string => foldWords(heading).join('')
const COLUMNS = new Map(cellsSchema.keyof().options.map(column => [squash(column), column]))

/** "Release Date", "releaseDate" and "release_date" are one column. */
export const columnOf = (heading: string): Column | undefined => COLUMNS.get(squash(heading))
