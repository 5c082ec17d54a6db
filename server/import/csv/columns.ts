import { foldWords } from '../../../common/matching/text'
import { nameSchema } from '../../contract/requests'

/** What exporters, transfer tools and chart downloads call each column. Where a file has several, the first wins. */
const OTHER_HEADINGS = {
  id: ['track id', 'song id', 'spotify id', 'spotify track id', 'track uri', 'spotify uri', 'uri'],
  title: ['track name', 'track title', 'song name', 'song title', 'song', 'name', 'track'],
  artist: [
    'artist name', 'artist names', 'artists name', 'artists names', 'track artist', 'track artists', 'singer',
    'singers', 'singer name', 'performer', 'primary artist', 'primary artists',
  ],
  artists: [],
  artist_ids: ['artist uris'],
  album: ['album name', 'album title', 'track album', 'track album name', 'collection name'],
  genre: ['genres', 'track genre', 'primary genre', 'primary genre name', 'artist genres', 'playlist genre'],
  tags: [],
  australian: ['aus flag', 'is australian'],
  release_date: [
    'released date', 'date released', 'album release date', 'track album release date', 'album date', 'released',
    'release year', 'released year', 'year',
  ],
  duration_ms: ['track duration ms', 'song duration ms', 'length ms', 'track time millis'],
  duration: ['duration s', 'duration sec', 'duration seconds', 'track duration', 'length', 'time'],
  isrc: ['track isrc'],
  popularity: ['track popularity', 'song popularity', 'spotify popularity'],
  link: ['track url', 'song url', 'track link', 'track view url', 'spotify url', 'external url', 'url'],
  storefronts: [],
  picks: [],
  similar_artists: [],
  preview: ['preview url', 'track preview url', 'track preview'],
  preview_start: [],
  audio_hash: [],
  artwork: ['artwork url', 'album image url', 'album art', 'album cover', 'cover url', 'cover', 'image url', 'image'],
  thumbnail: ['thumbnail url'],
  chart_rank: ['chart position', 'rank', 'position', 'pos', 'this week', 'daily rank', 'all time rank'],
}

/** A column such as `chart:au` holds the ranks of that chart. */
export type ChartColumn = `chart:${string}`
export type Column = keyof typeof OTHER_HEADINGS | ChartColumn | `tiebreak:${string}`

/** "Release Date", "releaseDate" and "release_date" are one heading. */
export const headingKey = (heading: string): string => foldWords(heading).join('')

const COLUMN_OF_HEADING = new Map(Object.entries(OTHER_HEADINGS).flatMap(([column, headings]) =>
  [column, ...headings].map(heading => [headingKey(heading), column as Column])))
const PREFERENCE = [...COLUMN_OF_HEADING.keys()]

export const isChartColumn = (column: Column | undefined): column is ChartColumn => /^chart:/.test(column ?? '')

function columnOf (heading: string): Column | undefined {
  const [, kind, chart] = /^(chart|tiebreak): ?(.+)/.exec(heading.toLowerCase()) ?? []
  if (!chart || !nameSchema.safeParse(chart).success) return COLUMN_OF_HEADING.get(headingKey(heading))
  return kind === 'chart' ? `chart:${chart}` : `tiebreak:${chart}`
}

/** The column that each heading is read as. An unknown heading has none, and nor has one that a better one beats. */
export function columnsOf (headings: string[]): Array<Column | undefined> {
  const candidates = headings.map(heading => ({ key: headingKey(heading), column: columnOf(heading) }))
  const has = (wanted: Column) => candidates.some(({ column }) => column === wanted)

  return candidates.map(({ key, column }) => {
    // In a chart, a bare year may be the chart's own.
    if (!column || (key === 'year' && has('chart_rank'))) return undefined
    if (column === 'artists' && !has('artist')) return 'artist'
    const rivals = candidates.filter(other => other.column === column)
    return rivals.some(other => PREFERENCE.indexOf(other.key) < PREFERENCE.indexOf(key)) ? undefined : column
  })
}
