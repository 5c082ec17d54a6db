import { type Credited, readCredit, splitAtSeparators, splitGuests, splitNames } from './credits'
import { oncePerItem } from './oncePerItem'
import { foldWords } from './text'

// These keys are stored. A change to how they are made needs a migration that makes them again.

/** Sets aside "and" with the punctuation, so that "A and B" is "A & B". */
export const artistKey = (name: string): string =>
  `a:${foldWords(name).filter((word, index) => index === 0 || word !== 'and').join('')}`

/** Names that stand in for one that is missing. */
const NOBODY = new Set(['Unknown', 'Unknown artist', 'No artist', 'Various', 'Various artists'].map(artistKey))

/** Each name once, under its key. */
function byKey (names: readonly string[]): Map<string, string> {
  const artists = new Map<string, string>()
  for (const name of new Set(names)) {
    const key = artistKey(name)
    if (!artists.has(key) && !NOBODY.has(key)) artists.set(key, name)
  }
  return artists
}

/** The keys of the artists that a name such as "A & B" may consist of. */
export const memberKeys = (name: string): string[] => splitNames(name).map(artistKey)

/** The catalog's list, if any, and the credits that it doesn't cover, each of which may be one band or several. */
function namesOf (song: Credited): { listed: readonly string[], unlisted: string[] } {
  const { credit, guests } = readCredit(song)
  if (!song.artists) return { listed: [], unlisted: [credit, ...guests] }
  const keysIn = (name: string) => splitGuests(name).map(artistKey)
  const members = new Set(guests.length > 0 ? song.artists.flatMap(keysIn) : [])
  return { listed: song.artists, unlisted: guests.filter(name => !keysIn(name).every(key => members.has(key))) }
}

const choicesOf = oncePerItem((song: Credited) => {
  const { listed, unlisted } = namesOf(song)
  const partsOf = (name: string) => name === readCredit(song).credit ? splitNames(name) : splitGuests(name)
  const choices = byKey([...listed, ...unlisted.flatMap(name => [name, ...partsOf(name)])])
  return { keys: [...choices.keys()], names: [...choices.values()] }
})

/** Whom a listener may mean by a song's artist. For "A & B feat. C" that is "A & B", "A", "B" or "C". */
export const artistChoices = (song: Credited): readonly string[] => choicesOf(song).names

export const artistKeys = (song: Credited): readonly string[] => choicesOf(song).keys

/** The choices that are certainly no fragment of a band's name, the main one first. */
export const wholeArtists = oncePerItem((song: Credited): readonly string[] => {
  const { listed, unlisted } = namesOf(song)
  return [...byKey([...listed, ...unlisted]).values()]
})

/** Tells whether a song is by any of these. "A" is credited on a song by "A & B", and "A & B" only where both are. */
export function creditsAnyOf (names: readonly string[]): (song: Credited) => boolean {
  const wholeKeys = new Set(names.map(artistKey))
  const groups = new Map<string, string[][]>()
  for (const [first = '', ...others] of names.map(memberKeys)) {
    groups.set(first, [...groups.get(first) ?? [], others])
  }
  return song => names.length > 0 && artistKeys(song).some((key, _, keys) =>
    wholeKeys.has(key) || groups.get(key)?.some(others => others.every(other => keys.includes(other))))
}

const fragmentKeys = (names: readonly string[]): string[] =>
  names.flatMap(splitAtSeparators).map(artistKey).filter(key => !NOBODY.has(key))

const lineUpKey = (keys: string[]): string => [...new Set(keys)].sort().join('')

/**
 * A song's main artists as one key, whatever their order. Services differ on whether a guest is a main artist, so a
 * song has a second key if its guests or its list of artists add anyone.
 */
export function lineUpKeys (song: Credited): string[] {
  const { credit, guests } = readCredit(song)
  const credited = fragmentKeys([credit])
  if (credited.length === 0) return []
  if (guests.length === 0 && !song.artists) return [lineUpKey(credited)]

  const guestKeys = fragmentKeys(guests)
  const main = credited.filter(key => !guestKeys.includes(key))
  const everyone = [...(song.artists ? fragmentKeys(song.artists) : credited), ...guestKeys]
  return [...new Set([lineUpKey(main), lineUpKey(everyone)])].filter(Boolean)
}
