import { z } from 'zod'
import { feedDefinitionSchema } from '@/types/feed'
import { songSchema, storefrontSchema } from '@/types/song'

const catalogSongSchema = songSchema.omit({ isRemoved: true })
  .refine(song => song.source === 'catalog')
  .describe("`previewUrl`, `artworkUrl` and `thumbnailUrl` are absolute, or relative to the API's address.")

const ids = z.array(songSchema.shape.id)
const feedSchema = feedDefinitionSchema.extend({ storefront: storefrontSchema })

type ListOf = <Item>(item: z.ZodType<Item>) => z.ZodType<Item[]>

function describeAnswers (listOf: ListOf) {
  const songs = listOf(catalogSongSchema)
  const artist = z.object({ name: songSchema.shape.artist, songs })
  return {
    songs: z.object({ songs }),
    feeds: z.object({ feeds: listOf(feedSchema) }),
    artist: artist.extend({ nextOffset: z.int().optional(), similar: listOf(artist) }),
    feedPage: z.object({
      songs: songs.describe('The songs that follow the offset.'),
      changed: songs.describe('Songs above the offset that have joined, moved or been corrected since it was given.'),
      leftIds: ids.describe('Songs that are no longer above the offset.'),
      removedIds: ids.describe('The latest songs that the catalog has dropped since, from any feed.'),
      isRestart: z.boolean().describe('Too much has changed to list, so `songs` starts from the top.'),
      hasMore: z.boolean(),
      nextOffset: z.string().max(100),
    }),
  }
}

export const ANSWERS = describeAnswers(z.array)

/** The same answers as a client reads them: a malformed entry of a list costs only itself. */
export const RECEIVED_ANSWERS = describeAnswers(item =>
  z.array(z.unknown()).transform(entries => entries.flatMap(entry => item.safeParse(entry).data ?? [])))

export const healthSchema = z.object({ status: z.literal('ok') })

export const failureSchema = z.object({ message: z.string() })
