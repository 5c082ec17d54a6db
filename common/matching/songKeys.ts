import type { Song } from '@/types/song'
import { foldWords } from './text'

// These keys are stored. A change to how they are made needs a new storage format that rebuilds the tallies.

/** What reactions are counted under. */
export interface SongKeys {
  id: string
  /** Two songs are the same recording if they share any of these. */
  recording: string[]
  /** Everyone credited, the main artist first. */
  artists: string[]
  genre: string | undefined
}

const BRACKETED_GUESTS = /[([{]\s*(?:feat|ft|featuring)\b[^)\]}]*[)\]}]/gi
const TRAILING_GUESTS = /\s(?:feat\.|ft\.|featuring)\s.*?(?=\s[-–—]\s|[([]|$)/gi
const REMASTER = String.raw`(?:\d{4}\s+)?(?:digital(?:ly)?\s+)?re-?master(?:ed)?(?:\s+version)?(?:\s+\d{4})?(?:\s+version)?`
const REMASTER_NOTE = new RegExp(String.raw`[([]\s*${REMASTER}\s*[)\]]|\s(?:[-–—/]\s+)?${REMASTER}\s*$`, 'gi')
const BETWEEN_ARTISTS = /\s*[,;]\s+|\s+(?:&|feat\.?|ft\.|featuring)\s+/i

const squash = (text: string): string => foldWords(text.replaceAll('&', ' and ')).join('')

export const withoutGuests = (text: string): string => text.replace(BRACKETED_GUESTS, '').replace(TRAILING_GUESTS, '').trim() || text

export const artistKey = (name: string): string => `a:${squash(name)}`

/** The names in a credit such as "A, B & C feat. D". */
export function artistNames (credit: string): string[] {
  const names = credit.replace(BRACKETED_GUESTS, '').split(BETWEEN_ARTISTS).map(name => name.trim()).filter(Boolean)
  return names.length > 0 ? names : [credit]
}

function nameKey ({ title, artist }: Song): string {
  const plainTitle = squash(withoutGuests(title).replace(REMASTER_NOTE, '')) || squash(title)
  const plainArtist = foldWords(withoutGuests(artist)).filter(word => word !== 'and').join('')
  return `n:${plainTitle}|${plainArtist}`
}

const known = new WeakMap<Song, SongKeys>()

export function songKeys (song: Song): SongKeys {
  let keys = known.get(song)
  if (!keys) {
    const id = `s:${song.id}`
    keys = {
      id,
      recording: [id, nameKey(song), ...(song.isrc ? [`i:${song.isrc}`] : [])],
      artists: [...new Set(artistNames(song.artist).map(artistKey))],
      genre: song.genre && `g:${squash(song.genre)}`,
    }
    known.set(song, keys)
  }
  return keys
}

export const isSameRecording = (a: Song, b: Song): boolean => songKeys(a).recording.some(key => songKeys(b).recording.includes(key))
