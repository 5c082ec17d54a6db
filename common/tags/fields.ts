import { fileTypeFromBuffer } from 'file-type'
import type { ICommonTagsResult } from 'music-metadata'
import { SONG_LIMITS } from '@/types/song'
import type { AudioTags } from '@/types/tags'

const BEYOND_LATIN_1 = /[\u0100-\uffff]/
const BLANKS = /[\s\p{Cc}]+/gu
const HALF_A_CHARACTER = /[\ud800-\udbff]$/
const DATE = /^[12]\d{3}(?:-(?:0[1-9]|1[0-2])(?:-(?:0[1-9]|[12]\d|3[01]))?)?/
const COVER_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'bmp']

const utf8 = new TextDecoder('utf-8', { fatal: true })

/** WAV INFO and older ID3 are Latin-1 on paper, yet many tools write UTF-8 there. Real Latin-1 is not valid UTF-8. */
function asWritten (text: string): string {
  if (BEYOND_LATIN_1.test(text)) return text
  try {
    return utf8.decode(Uint8Array.from(text, character => character.charCodeAt(0)))
  } catch {
    return text
  }
}

// A damaged tag can hold a number or a picture where the library's types promise text.
function tidy (value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined
  return asWritten(value).replace(BLANKS, ' ').slice(0, SONG_LIMITS.text).replace(HALF_A_CHARACTER, '').trim() || undefined
}

/** `artist` is the whole credit where the tag has one, and otherwise only the first of `artists`. */
const credit = ({ artist, artists = [] }: ICommonTagsResult): string | undefined => artists[0] === artist ? artists.join(', ') : artist

export const textFields = (common: ICommonTagsResult): AudioTags => ({
  title: tidy(common.title),
  artist: tidy(credit(common)),
  album: tidy(common.album),
  genre: tidy(common.genre?.[0]),
  isrc: tidy(common.isrc?.[0]),
  releaseDate: DATE.exec(String(common.releasedate ?? common.date ?? common.year))?.[0],
})

/** The front cover, or else the first picture. Its bytes name its type, which tags often get wrong. */
export async function coverOf ({ picture: pictures = [] }: ICommonTagsResult): Promise<AudioTags['cover']> {
  const picture = pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0]
  if (!picture) return undefined
  const type = await fileTypeFromBuffer(picture.data).catch(() => undefined)
  return type && COVER_EXTENSIONS.includes(type.ext) ? { mimeType: type.mime, extension: type.ext, bytes: picture.data } : undefined
}
