import { SONG_LIMITS } from '@/types/song'
import { isClip } from '../../media/preview'
import { deriveId } from '../derivedId'
import type { ImportRow } from '../source'
import { isList } from '../text'
import { readCell, type ReportCell } from './cellFaults'
import * as cells from './cells'
import type { Column } from './columns'
import { type Header, hasOwnHeading } from './header'
import { pathIn, type RowFiles } from './mediaCells'
import type { TableRow } from './table'

/** What a row needs to know of its file. */
interface RowContext {
  header: Header
  charts: Array<{ id: string, column: Column }>
  readDate: (cell: string) => string
  readAddress: (cell: string) => string
  report: ReportCell
}

type Credit = Pick<ImportRow, 'artist' | 'artists'>

/** Services list a song's artists in one cell. Commas divide it only where the number of artists' ids confirms it. */
function readServiceCredit (cell: string, artistIds: string | undefined): Credit {
  if (isList(cells.decodeText(cell))) {
    const artists = cells.names(cell).slice(0, SONG_LIMITS.artists)
    return { artist: cells.text(artists.join(', ')), artists }
  }
  // Some exporters write a comma inside a name as "\,".
  const unescape = (name: string) => cells.text(name.replaceAll('\\,', ','))
  const names = cell.split(/(?<!\\), ?/)
  if (names.length !== artistIds?.split(',').length) return { artist: unescape(cell) }
  const artists = names.slice(0, SONG_LIMITS.artists).map(unescape)
  return { artist: cells.text(artists.join(', ')), artists }
}

/** Returns a function that reads a row as a song, and reports each cell that is wrong. */
export function createRowReader ({ header, charts, readDate, readAddress, report }: RowContext) {
  const hasOwnIds = hasOwnHeading(header, 'id')
  const hasOwnCredits = hasOwnHeading(header, 'artist')

  return (row: TableRow, files: RowFiles | undefined): ImportRow | undefined => {
    const read = <Value>(column: Column, reader: (cell: string) => Value) => readCell(row, column, reader, report)
    const readOrClear = (column: Column, reader: (cell: string) => string[]) =>
      !row.cells.has(column) && header.columns.includes(column) ? [] : read(column, reader)
    const readCredit = (cell: string): Credit =>
      hasOwnCredits ? { artist: cells.text(cell) } : readServiceCredit(cell, row.cells.get('artist_ids'))

    if (!row.cells.has('title')) report(row, 'title', 'is missing')
    if (!row.cells.has('artist')) report(row, 'artist', 'is missing')
    const title = read('title', cells.text)
    const credit = read('artist', readCredit)
    if (!title || !credit) return undefined

    let ranks: ImportRow['ranks']
    let tiebreaks: ImportRow['tiebreaks']
    for (const chart of charts) {
      const rank = read(chart.column, cells.rank)
      const tiebreak = rank && read(`tiebreak:${chart.id}`, cells.rank)
      if (rank) ranks = { ...ranks, [chart.id]: rank }
      if (tiebreak) tiebreaks = { ...tiebreaks, [chart.id]: tiebreak }
    }

    const id = read('id', hasOwnIds ? cells.id : cells.serviceId)
    const isrc = read('isrc', cells.isrc)
    const song = files?.songs.get(row.line)
    const songLength = song && !isClip(song) ? song.durationMs : undefined
    const thumbnail = read('thumbnail', readAddress)
    const artwork = pathIn(row, 'artwork') ? undefined : read('artwork', readAddress) ?? thumbnail
    const cover = artwork ? { artwork, thumbnail } : files?.covers.get(row.line) ?? song?.cover
    const hasAudioFile = pathIn(row, 'preview') !== undefined

    return {
      id: id ?? deriveId(row.cells.get('title'), row.cells.get('artist'), row.cells.get('album'), isrc),
      isIdDerived: !id || !hasOwnIds,
      title,
      artist: credit.artist,
      artists: read('artists', cells.names)?.slice(0, SONG_LIMITS.artists) ?? credit.artists,
      album: read('album', cells.text),
      genres: read('genre', cells.genres),
      tags: readOrClear('tags', cells.tags),
      isAustralian: read('australian', cells.yesOrNo),
      releaseDate: read('release_date', readDate),
      durationMs: read('duration_ms', cells.milliseconds) ?? read('duration', cells.length) ?? songLength,
      isrc,
      storefronts: readOrClear('storefronts', cells.regions),
      picks: readOrClear('picks', cells.regions),
      similarArtists: read('similar_artists', cells.names),
      popularity: read('popularity', cells.popularity),
      link: read('link', cells.webAddress),
      preview: hasAudioFile ? song?.sound.preview : read('preview', readAddress),
      audioHash: hasAudioFile ? song?.sound.audioHash : read('audio_hash', cells.hash),
      previewStartMs: hasAudioFile ? song?.sound.previewStartMs : read('preview_start', cells.time),
      artwork: cover?.artwork,
      thumbnail: cover?.thumbnail,
      ranks,
      tiebreaks,
    }
  }
}
