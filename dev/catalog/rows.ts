import { CATALOG_FEEDS } from '@/config/feeds'
import { feeds } from '@/lang/en/feeds'
import type { ImportRow } from '../../server/import/source'
import { buildCatalog } from '.'
import { linkOf, mediaOf } from './entry'
import { selectFeed } from './feeds'

/** A link must be a whole address, so the sample's lead to where the dev server listens by default. */
const USUAL_ADDRESS = 'http://localhost:8080'

const releaseDate = (age: number): string => new Date(Date.UTC(2025, 11, 19 - age)).toISOString().slice(0, 10)

/** The sample catalog as the catalog server imports it. Media paths are relative, since the dev server's address varies. */
export function catalogRows (): ImportRow[] {
  const catalog = buildCatalog()
  const charts = CATALOG_FEEDS.filter(feed => feed.kind === 'chart').map(chart => ({ id: chart.query, entries: selectFeed(catalog, chart) }))

  return catalog.map((entry, age) => {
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
      genres: [feeds.genres[entry.genre]],
      link: linkOf(entry, path => `${USUAL_ADDRESS}/${path}`),
      popularity: entry.popularity,
      durationMs: entry.seconds * 1000,
      releaseDate: releaseDate(age),
      preview: previewUrl,
      artwork: artworkUrl,
      ranks: Object.fromEntries(charts.filter(chart => chart.entries.includes(entry)).map(chart => [chart.id, chart.entries.indexOf(entry) + 1])),
    }
  })
}
