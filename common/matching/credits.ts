import type { Song } from '@/types/song'
import { oncePerItem } from './oncePerItem'

export type Credited = Pick<Song, 'title' | 'artist' | 'artists'>

/** A remark in brackets, which may hold brackets of its own, or after a dash. */
const NOTE = /[([{]((?:[^()[\]{}]|\([^()]*\))*)[)\]}]|\s[-–—]\s((?:["“][^"”]*["”]|(?!\s[-–—]\s)[^([{])*)/g
const MAY_HAVE_NOTE = /[([{]|\s[-–—]\s|f(?:ea)?t[.\su]|master/i

/** "Stay (With Me)" names no guest, and "Love (From My Heart)" no film. */
const NAME_FOLLOWS = String.raw`\s+(?!(?:me|you|u|us|him|her|it|my|your|our|his|a|love)(?:\s|$))`
const GUEST_NOTE = new RegExp(String.raw`^\s*(?:f(?:ea)?t[.\s]|featuring\s|(?:duet )?with${NAME_FOLLOWS})(.+)`, 'i')
const EDITION_NOTE = new RegExp(
  String.raw`^\s*(?:music )?from${NAME_FOLLOWS}|re-?master|\b(?:single|album|lp) ver(?:sion|\.)\s*$|^bonus track$`,
  'i',
)
const OTHER_TAKE = /^[^"“]*\b(?:live|(?:re)?mix|acoustic|instrumental|demo)\b|\b(?:live|remix)\s*$/i
const REMIX = /\bremix\b/i

const BARE_GUESTS = /\s(?:feat\.|ft\.|featuring)\s(.+?)(?=\s[-–—]\s|[([]|$)/gi
const BARE_REMASTER = /\s(?:\d{4}\s)?re-?master(?:ed)?(?:\s\d{4})?$/i
/** As in "Six Ft. Under" and "Back to Ft. Worth". */
const FEET_OR_FORT = /(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|thousand|to|in|from|of|at))\sft\./i

const CREDIT_GUESTS = /\s(?:feat\.?|ft\.?|featuring)\s/i
/** Only in lower case, since a band's own name has capitals: "Sleeping With Sirens". */
const CREDIT_WITH = ' with '

interface Parts {
  rest: string
  guests: string[]
}

function withoutNotes (text: string): Parts {
  const guests: string[] = []
  const rest = text.replace(NOTE, (whole, bracketed?: string, dashed?: string) => {
    const note = bracketed ?? dashed ?? ''
    const names = GUEST_NOTE.exec(note)?.[1]
    if (names === undefined) return EDITION_NOTE.test(note) && !OTHER_TAKE.test(note) ? '' : whole
    if (REMIX.test(names)) return whole
    guests.push(...names.trim().split(CREDIT_GUESTS))
    return ''
  })
  return { rest: rest.trim() || text, guests }
}

function readTitle (title: string): Parts {
  if (!MAY_HAVE_NOTE.test(title)) return { rest: title, guests: [] }
  const { rest, guests } = withoutNotes(title)
  const unmastered = rest.replace(BARE_REMASTER, '')
  if (FEET_OR_FORT.test(unmastered)) return { rest: unmastered, guests }
  return {
    rest: unmastered.replace(BARE_GUESTS, (_, names: string) => {
      guests.push(names.trim())
      return ' '
    }),
    guests,
  }
}

/** A song's title and credit, without guests or notes on the edition. An entry of `guests` may name several. */
export const readCredit = oncePerItem((song: Credited): { title: string, credit: string, guests: string[] } => {
  const title = readTitle(song.title)
  const artist = withoutNotes(song.artist)
  const [credit = song.artist, ...guests] = artist.rest.split(CREDIT_GUESTS).flatMap(part => part.split(CREDIT_WITH))
  return { title: title.rest, credit, guests: [...guests, ...artist.guests, ...title.guests] }
})

/** Not inside brackets. A capital X is left alone, for "Lil Nas X". */
const SEPARATOR = /(\s*[,;]\s+(?:(?:&|and)\s+)?|\s+(?:[&+/×x]|[Aa]nd|AND|[Vv]s\.?)\s+)(?![^(]*\))/
/** The end of a name, as in "Tyler, The Creator" and "Mumford & Sons". */
const NAME_ENDING = /^(?:[js]r\.?|the creator|sons?|co\.?|friends|i|me|(?:his|her) .+)$/i
/** Three or four single words, as in "Earth, Wind & Fire". Catalogs show that this is nearly always one band. */
const BAND_NAME = /^[^\s,]+(?:, [^\s,]+){1,2},? (?:&|and) [^\s,]+(?=$|, | & )/i

export const splitAtSeparators = (credit: string): string[] =>
  credit.split(SEPARATOR).filter((_, index) => index % 2 === 0)

/** `band` is the start of the credit, which stays whole. */
function splitAfter (band: string, credit: string): string[] {
  const [first = '', ...pieces] = credit.slice(band.length).split(SEPARATOR)
  const names = [band + first]
  for (let index = 0; index < pieces.length; index += 2) {
    const [separator = '', name = ''] = pieces.slice(index, index + 2)
    names.push(NAME_ENDING.test(name) ? `${names.pop()}${separator}${name}` : name)
  }
  return names.filter(Boolean)
}

/** The names in a credit such as "A B, C & D". Without the catalog's list, any of them may be part of a band's name. */
export const splitNames = (credit: string): string[] => splitAfter(BAND_NAME.exec(credit)?.[0] ?? '', credit)

/** Among guests, "A, B & C" is nearly always three artists. */
export const splitGuests = (guests: string): string[] => splitAfter('', guests)
