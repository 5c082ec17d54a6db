import { mergeReactions } from '@/core/reactions/bulk'
import { range } from '@/utils/lists'
import { createDisk } from './disk'
import { song } from './music'
import { createWorld } from '.'

const GENRES = ['Pop', 'Indie', 'Jazz', 'K-Pop', 'Punjabi', 'Rock', 'Electronic']

/** A long past, of songs that no test's feed holds. One reaction in four is a like. */
export const pastReactions = (count, fields = {}) => range(0, count).map(index => {
  const snapshot = song(1_000_000 + index, {
    title: `A Title of the Usual Length ${index}`,
    artist: `An Artist ${index * 7919 % Math.ceil(count / 3)}`,
    album: `An Album ${index % 9000}`,
    genre: GENRES[index % GENRES.length],
    isrc: `ZZPST${String(index).padStart(7, '0')}`,
    ...fields,
  })
  const like = index % 4 === 0 ? { kind: 'like', order: index / 4 } : { kind: 'skip' }
  return { songId: snapshot.id, at: new Date(Date.UTC(2020, 0) + index * 1000).toISOString(), feedId: 'fresh-all', snapshot, ...like }
})

/** What is on the disk of a listener with this many reactions, as the app itself writes it. */
export async function storedPast (count, fields = {}) {
  const world = createWorld()
  await (await world.launch({ onboarding: false })).run(mergeReactions(pastReactions(count, fields)))
  return Object.fromEntries([...world.disk.values].filter(([key]) => /^(like|skip|ledger|tallies)/.test(key)))
}

function readIndex (disk) {
  const parsed = prefix => [...disk.values].filter(([key, text]) => key.startsWith(prefix) && text).flatMap(([, text]) => JSON.parse(text))
  const [{ likes = 0, skips = 0 } = {}] = parsed('ledger')
  return { likes, skips, tallies: parsed('tallies:').sort(), liked: parsed('likedPage:').sort((a, b) => a.order - b.order) }
}

/** The index on a disk, and the one that its reactions give when it is rebuilt. They must be equal. */
export async function indexAndRebuilt (disk) {
  const copy = createDisk({ ...Object.fromEntries(disk.values), ledger: 'damaged' })
  await (await createWorld({ disk: copy }).launch()).likes()
  return [readIndex(disk), readIndex(copy)]
}
