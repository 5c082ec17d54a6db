import { MAIN_GENRES } from '../../common/feeds/genres'
import type { ImportRow } from '../../server/import/source'
import { buildCatalog } from '.'
import { linkOf, mediaOf } from './entry'
import { listingsOf } from './feeds'

/** A link must be a whole address, so the sample's lead to where the dev server listens by default. */
const USUAL_ADDRESS = 'http://localhost:8080'

/** The sample catalog as the server imports it. Media paths are relative, since the dev server's address varies. */
export function catalogRows (): ImportRow[] {
  return listingsOf(buildCatalog()).map(({ entry, facts }) => {
    const { id, title, artist, album, isrc, tags, storefronts, similarArtists } = entry
    const { previewUrl, artworkUrl } = mediaOf(entry, path => path)
    return {
      id,
      title,
      artist,
      album,
      isrc,
      tags,
      storefronts,
      similarArtists,
      genres: [MAIN_GENRES[entry.genre].label],
      link: linkOf(entry, path => `${USUAL_ADDRESS}/${path}`),
      popularity: entry.popularity,
      durationMs: entry.seconds * 1000,
      releaseDate: facts.releaseDate,
      preview: previewUrl,
      artwork: artworkUrl,
      ranks: Object.fromEntries(Object.entries(facts.charts ?? {}).map(([chart, { rank }]) => [chart, rank])),
    }
  })
}
