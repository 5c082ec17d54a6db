import { fileTypeFromBuffer } from 'file-type'
import he from 'he'
import type { IAudioMetadata, ICommonTagsResult } from 'music-metadata'
import { SONG_LIMITS, songSchema } from '@/types/song'

/** What a file's tags say about its song. A tag that is missing or damaged leaves its field out. */
export interface TagFields {
  title?: string
  /** The credit as it is shown. A file that has none takes its album artist. */
  artist?: string
  /** Only where the tags list the artists one by one, since a credit such as "A & B" may be one band. */
  artists?: string[]
  album?: string
  albumArtist?: string
  track?: number
  disc?: number
  isCompilation?: true
  /** In the tags' own order and spelling. */
  genres?: string[]
  isrc?: string
  /** A year, a year and month, or a full ISO date. */
  releaseDate?: string
  /** A web page of the song, or else of its artist. */
  link?: string
}

export interface Cover {
  mimeType: string
  extension: string
  bytes: Uint8Array
}

type Tags = Pick<IAudioMetadata, 'common' | 'native'>

const BEYOND_LATIN_1 = /[\u0100-\uffff]/
const BLANKS = /[\s\p{Cc}]+/gu
const HALF_A_CHARACTER = /[\ud800-\udbff]$/
const ENTITY = /&#?\w+;/g
const DATE = /^[12]\d{3}(?:-(?:0[1-9]|1[0-2])(?:-(?:0[1-9]|[12]\d|3[01]))?)?/
const UNHYPHENATED_DATE = /^(\d{4})[/.]?(\d\d)[/.]?(\d\d)/
const COVER_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'bmp']

/** The song's own page, then any page, then the artist's. */
const WEB_TAGS = [
  ...['WOAF', 'WAF', 'WWWAUDIOFILE', 'WOAS', 'WAS', 'WWWAUDIOSOURCE', 'PURL'],
  ...['WXXX', 'WXX', 'WWW', 'URL'],
  ...['WOAR', 'WAR', 'WWWARTIST', 'WEBSITE', 'WEBLINK', 'TURL'],
]

const utf8 = new TextDecoder()

/** WAV INFO and older ID3 are Latin-1 on paper, yet many tools write UTF-8 there. Real Latin-1 is not valid UTF-8. */
export function repairEncoding (text: string): string {
  if (BEYOND_LATIN_1.test(text)) return text
  const decoded = utf8.decode(Uint8Array.from(text, character => character.charCodeAt(0)))
  return decoded.includes('\ufffd') ? text : decoded
}

/** Only a whole entity counts. HTML would also read the "&copy" of "Cut&copy" as one. */
export const decodeEntities = (text: string): string =>
  text.replace(ENTITY, entity => he.decode(entity, { isAttributeValue: true }))

// A damaged tag can hold a number or a picture where the library's types promise text.
function cleanText (value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined
  const text = decodeEntities(repairEncoding(value)).replace(BLANKS, ' ')
  return text.slice(0, SONG_LIMITS.text).replace(HALF_A_CHARACTER, '').trim() || undefined
}

/** A tool that can't repeat a tag puts semicolons between its values. */
function cleanList (values: unknown[] = []): string[] {
  const items = values.flatMap(value => cleanText(value)?.split(';') ?? [])
  return [...new Set(items.map(item => item.trim()).filter(Boolean))]
}

/** The values of tags that the library doesn't map. Formats prefix a tag's name, as in `TXXX:ARTISTS`. */
function nativeValues ({ native }: Tags, ...names: string[]): unknown[] {
  const tags = Object.values(native).flat().map(({ id, value }) => ({ names: id.toUpperCase().split(':'), value }))
  return names.flatMap(name => tags.filter(tag => tag.names.includes(name)).map(({ value }) => value))
}

/** Where one tag holds the whole credit and another lists its members, the library puts them all in one list. */
function membersOf (names: string[] = []): string[] {
  const [first, ...rest] = new Set(names)
  const isWholeCredit = rest.length > 1 && rest.every(name => String(first).includes(name))
  return isWholeCredit || first === undefined ? rest : [first, ...rest]
}

/** The library's `artist` is the whole credit where the tag has one, and otherwise only the first of its `artists`. */
function creditOf (credit: string | undefined, names: string[] | undefined): string | undefined {
  const members = membersOf(names)
  return cleanText(members[0] === credit ? members.join(', ') : credit)
}

function albumArtistOf (tags: Tags): string | undefined {
  const [custom] = nativeValues(tags, 'ALBUM ARTIST', 'ALBUMARTIST')
  return creditOf(tags.common.albumartist, tags.common.albumartists) ?? cleanText(custom)
}

const isCompilation = (tags: Tags): boolean =>
  tags.common.compilation ?? nativeValues(tags, 'TCMP', 'COMPILATION').includes('1')

function artistsOf (tags: Tags): string[] | undefined {
  const listed = nativeValues(tags, 'ARTISTS').length > 0
  const names = cleanList(membersOf(tags.common.artists ?? tags.common.albumartists))
  return names.length > (listed ? 0 : 1) ? names.slice(0, SONG_LIMITS.artists) : undefined
}

function releaseDateOf (tags: Tags): string | undefined {
  const { releasedate, date, year } = tags.common
  // Before ID3v2.4 the day and month have a frame of their own, as DDMM.
  const [dayAndMonth] = nativeValues(tags, 'TDAT', 'TDA')
  const fromFrames = `${year}-${String(dayAndMonth).replace(/^(\d\d)(\d\d)$/, '$2-$1')}`
  return DATE.exec(String(releasedate ?? date ?? fromFrames).replace(UNHYPHENATED_DATE, '$1-$2-$3'))?.[0]
}

function linkOf (tags: Tags): string | undefined {
  return nativeValues(tags, ...WEB_TAGS)
    .map(value => value instanceof Object && 'url' in value ? value.url : value)
    .map(address => songSchema.shape.link.parse(address))
    .find(Boolean)
}

/** The one mapping from music-metadata's tags to a song's fields, for the app and the server. */
export function tagFields (tags: Tags): TagFields {
  const { common } = tags
  const albumArtist = albumArtistOf(tags)
  const genres = cleanList(common.genre)
  return {
    title: cleanText(common.title),
    artist: creditOf(common.artist, common.artists) ?? albumArtist,
    artists: artistsOf(tags),
    album: cleanText(common.album),
    albumArtist,
    track: common.track.no || undefined,
    disc: common.disk.no || undefined,
    isCompilation: isCompilation(tags) || undefined,
    genres: genres.length > 0 ? genres : undefined,
    isrc: cleanText(common.isrc?.[0]),
    releaseDate: releaseDateOf(tags),
    link: linkOf(tags),
  }
}

/** The front cover, or else the first picture. */
export const frontPicture = ({ picture: pictures = [] }: ICommonTagsResult): Uint8Array | undefined =>
  (pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0])?.data

/** The bytes name the cover's type, which tags often get wrong. */
export async function coverOf (common: ICommonTagsResult): Promise<Cover | undefined> {
  const picture = frontPicture(common)
  if (!picture) return undefined
  // file-type throws on some damaged pictures, which are then no cover.
  const [detected] = await Promise.allSettled([fileTypeFromBuffer(picture)])
  const type = detected.status === 'fulfilled' ? detected.value : undefined
  if (!type || !COVER_EXTENSIONS.includes(type.ext)) return undefined
  return { mimeType: type.mime, extension: type.ext, bytes: picture }
}
