import { MAX_PLAYLIST_NAME_LENGTH } from '@/config/playlists'
import { t } from '@/lang'
import { countCharacters } from '../../common/matching/text'

/** What takes up no ink: spaces, zero-width characters, and the blanks of Hangul and Braille. */
const INVISIBLE = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu
/** Emoji and some scripts end in a joiner or a selector, so those stay. */
const PADDING = /^[\s\u200b\u2060\u2800\u3164]+|[\s\u200b\u2060\u2800\u3164]+$/g
const ZERO_WIDTH = /\p{Default_Ignorable_Code_Point}/gu

/** Tidies a name that the listener typed, or says what is wrong with it. */
export function readName (typed: string, limit = MAX_PLAYLIST_NAME_LENGTH): { name: string } | { problem: string } {
  // Composed, so that a letter and its accent count as one.
  const name = typed.replace(PADDING, '').normalize()
  if (name.replace(INVISIBLE, '') === '') return { problem: t.playlists.nameMissing }
  const length = countCharacters(name)
  return length > limit ? { problem: t.playlists.nameTooLong(limit, length) } : { name }
}

const looks = (name: string): string =>
  name.normalize().replace(ZERO_WIDTH, '').replace(/\s+/g, ' ').trim().toLowerCase()

/** Whether two names read the same, apart from case. */
export const isSameName = (a: string, b: string): boolean => looks(a) === looks(b)
