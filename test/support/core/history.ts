import type { Thunk } from '@/core/context'
import { type NewReaction, type Reaction, REACTION_KINDS, type ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import { range } from '@/utils/lists'
import { createDisk } from './disk'
import { song } from './music'
import { createWorld } from '.'

type Disk = ReturnType<typeof createDisk>

const GENRES = ['Pop', 'Indie', 'Jazz', 'K-Pop', 'Punjabi', 'Rock', 'Electronic']

/** A long past, of songs that no test's feed holds. One reaction in four is a like. */
export const pastReactions = (count: number, fields: Partial<Song> = {}) => range(0, count).map(index => {
  const snapshot = song(1_000_000 + index, {
    title: `A Title of the Usual Length ${index}`,
    artist: `An Artist ${index * 7919 % Math.ceil(count / 3)}`,
    album: `An Album ${index % 9000}`,
    genre: GENRES[index % GENRES.length],
    isrc: `ZZPST${String(index).padStart(7, '0')}`,
    ...fields,
  })
  const like = index % 4 === 0 ? { kind: 'like', order: index / 4 } as const : { kind: 'skip' } as const
  const at = new Date(Date.UTC(2020, 0) + index * 1000).toISOString()
  return { songId: snapshot.id, at, feedId: 'fresh-all', snapshot, ...like }
})

/** Adds reactions as a restore does, with no file. */
export const mergeReactions = (arriving: NewReaction[]): Thunk<Promise<unknown>> =>
  (_dispatch, _getState, { reactions }) => reactions.merge(arriving.map(reaction => ({ order: 0, ...reaction })))

const reactionValues = (disk: Disk): Record<string, string> =>
  Object.fromEntries([...disk.values].filter(([key]) => /^(reactions|likes:|skips:|recordings:|taste:)/.test(key)))

/** What is on the disk of a listener with this many reactions, as the app itself writes it. */
export async function storedPast (count: number, fields: Partial<Song> = {}): Promise<Record<string, string>> {
  const world = createWorld()
  await (await world.launch({ onboarding: false })).run(mergeReactions(pastReactions(count, fields)))
  return reactionValues(world.disk)
}

const readHead = (disk: Disk) => JSON.parse(disk.values.get('reactions') ?? 'null')

/** The values whose key is this prefix and a number, by that number. */
const readNumbered = <Value>(disk: Disk, prefix: string): Record<string, Value> => Object.fromEntries([...disk.values]
  .filter(([key, text]) => text && key.startsWith(prefix) && !key.endsWith(':copy'))
  .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]))

/** The likes or the skips that a relaunch would find, the oldest first. */
export const storedReactions = (disk: Disk, kind: ReactionKind) =>
  Object.values(readNumbered<Reaction[]>(disk, `${kind}s:${readHead(disk)?.[kind].generation}:`))
    .flat()
    .sort((a, b) => a.order - b.order)

/** A rebuild numbers the reactions anew, so song ids stand in for orders. */
const readIndex = (disk: Disk) => REACTION_KINDS.map(kind => {
  const { generation, count = 0 } = readHead(disk)?.[kind] ?? {}
  const ids = new Map(storedReactions(disk, kind).map(({ order, songId }) => [String(order), songId]))
  const entries = (name: string) => Object.entries(readNumbered<string>(disk, `${name}:${kind}:${generation}:`))
    .flatMap(([bucket, text]) => text.slice(1, -1).split(')(').map(entry => [bucket, ...entry.split(',')]))
  return {
    count,
    ids: [...ids.values()],
    recordings: entries('recordings').map(([bucket, hash, order, ms]) => [bucket, hash, ids.get(order!), ms]).sort(),
    taste: entries('taste').sort(),
  }
})

/** The index on a disk, and the one that its reactions give when it is rebuilt. They must be equal. */
export async function indexAndRebuilt (disk: Disk) {
  const copy = createDisk(reactionValues(disk))
  if (readHead(disk)) copy.values.set('reactions', JSON.stringify({ ...readHead(disk), needsRebuild: true }))
  const world = createWorld({ disk: copy })
  // A catalog would correct the copy's songs.
  world.music.songs = []
  await world.launch({ onboarding: false })
  return [readIndex(disk), readIndex(copy)]
}
