import { format1Records } from '@/config/records'
import type { ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import { hashText } from '@/utils/hash'
import { isPresent } from '@/utils/lists'
import { foldWords } from '../../../common/matching/text'
import type { Storage } from '../storage'

// How format 1 named a recording. It must stay as it was, whatever becomes of today's rule.

const BUCKETS = 16_384
const BRACKETED_GUESTS = /[([{]\s*(?:feat|ft|featuring)\b[^)\]}]*[)\]}]/gi
const TRAILING_GUESTS = /\s(?:feat\.|ft\.|featuring)\s.*?(?=\s[-–—]\s|[([]|$)/gi
const VERSION = String.raw`(?:\s+version)?`
const REMASTER = String.raw`(?:\d{4}\s+)?(?:digital(?:ly)?\s+)?re-?master(?:ed)?${VERSION}(?:\s+\d{4})?${VERSION}`
const REMASTER_NOTE = new RegExp(String.raw`[([]\s*${REMASTER}\s*[)\]]|\s(?:[-–—/]\s+)?${REMASTER}\s*$`, 'gi')

const withoutGuests = (text: string) => text.replace(BRACKETED_GUESTS, '').replace(TRAILING_GUESTS, '').trim() || text
const squash = (text: string) => foldWords(text.replaceAll('&', ' and ')).join('')

function keysOf ({ id, isrc, title, artist }: Song): string[] {
  const plainTitle = squash(withoutGuests(title).replace(REMASTER_NOTE, '')) || squash(title)
  const plainArtist = foldWords(withoutGuests(artist)).filter(word => word !== 'and').join('')
  return [`s:${id}`, `n:${plainTitle}|${plainArtist}`, ...isrc ? [`i:${isrc}`] : []]
}

/** Whether format 1 counted a reaction of this kind to each song's recording. Its tallies are no longer updated. */
export async function isTallied (
  storage: Storage,
  kind: ReactionKind,
  songs: readonly Song[],
  onDamaged: () => void,
): Promise<boolean[]> {
  const keys = songs.map(keysOf)
  const numbers = new Set(keys.flat().map(key => (hashText(key) >>> 16) % BUCKETS))
  const buckets = await storage.readMany([...numbers].map(format1Records.tallies.at), onDamaged)
  const tallies = buckets.flat().filter(isPresent).filter(([, likes, skips]) => (kind === 'like' ? likes : skips) > 0)
  const tallied = new Set(tallies.map(([key]) => key))
  return keys.map(songKeys => songKeys.some(key => tallied.has(key)))
}
