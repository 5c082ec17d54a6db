import { z } from 'zod'
import { adStateSchema } from '@/types/ads'
import { entitlementsSchema, unconfirmedPurchaseSchema } from '@/types/billing'
import { feedCursorSchema, feedDefinitionSchema } from '@/types/feed'
import { storedTrackSchema } from '@/types/localTrack'
import { mixSchema } from '@/types/mix'
import { authStateSchema } from '@/types/music'
import { historyEntrySchema, queueEntrySchema, storedPositionSchema, storedQueueSchema } from '@/types/playback'
import { preferencesSchema } from '@/types/preferences'
import { reactionSchema, reactionsHeadSchema } from '@/types/reaction'
import { songSchema } from '@/types/song'

// Everything that the app stores. Every later release must open it: see docs/data.md before changing a line.

export const FORMAT_VERSION = 2

export interface StoredRecord<Value> {
  key: string
  schema: z.ZodType<Value>
}

/** Records of one shape, told apart by an id after their prefix. */
export interface RecordFamily<Value> {
  prefix: string
  at: (id: string | number) => StoredRecord<Value>
}

const single = <Value>(key: string, schema: z.ZodType<Value>): StoredRecord<Value> => ({ key, schema })

const family = <Value>(name: string, schema: z.ZodType<Value>): RecordFamily<Value> =>
  ({ prefix: `${name}:`, at: id => single(`${name}:${id}`, schema) })

const count = z.int().nonnegative()
const indexBucket = z.string().startsWith('(').endsWith(')')

export const records = {
  format: single('format', z.int().positive()),
  preferences: single('preferences', preferencesSchema),
  auth: single('auth', authStateSchema),
  entitlements: single('entitlements', entitlementsSchema),
  unconfirmedPurchases: single('unconfirmedPurchases', z.array(unconfirmedPurchaseSchema)),
  ads: single('ads', adStateSchema),
  hiddenArtists: single('hiddenArtists', z.array(z.string())),
  /** The latest likes, whose previews the cache keeps. */
  cachedLikes: single('cachedLikes', z.array(z.string())),

  /** The current song and those around it. A longer queue also has an order of entry keys, and pages by number. */
  queue: single('queue', storedQueueSchema),
  queueOrder: single('queueOrder', z.array(count)),
  queuePage: family('queuePage', z.object({ id: z.string(), entries: z.array(queueEntrySchema) })),
  position: single('position', storedPositionSchema),

  /** The catalog's feeds as it last listed them, for a launch with no connection. */
  feeds: single('feeds', z.array(feedDefinitionSchema)),
  /** By `<storefront>:<feed id>`. */
  cursor: family('cursor', feedCursorSchema),
  /** A ring: by the entry's order, modulo the history's length. */
  play: family('play', historyEntrySchema),
  /** Song ids, by playlist id. */
  playlistOrder: family('playlistOrder', z.array(z.string())),
  /** By track id. */
  track: family('track', storedTrackSchema),
  /** The ids at the top of the Offline Library, which are read first. Only a hint. */
  firstTracks: single('firstTracks', z.array(z.string())),
  /** By mix id. */
  mix: family('mix', mixSchema),

  reactions: single('reactions', reactionsHeadSchema),
  /** Pages of reactions, by `<generation>:<page number>`. */
  likes: family('likes', z.array(reactionSchema)),
  skips: family('skips', z.array(reactionSchema)),
  /** Two indexes that can be rebuilt from the pages, by `<kind>:<generation>:<bucket number>`. */
  recordings: family('recordings', indexBucket),
  taste: family('taste', indexBucket),

  lastBackupAt: single('lastBackupAt', z.iso.datetime()),
  /** Present while a restore runs, so that a relaunch takes it up. */
  restoreAttempt: single('restoreAttempt', count),
}

const format1Row = reactionSchema.extend({ order: count.default(0) })

/** How format 1 stored reactions. They are read from here until they have been moved. */
export const format1Records = {
  /** By song id. */
  like: family('like', format1Row),
  skip: family('skip', format1Row),
  ledger: single('ledger', z.object({
    likes: count,
    skips: count,
    nextOrder: count,
    /** Work of many writes that a kill cut short. */
    unfinished: z.enum(['reindex', 'clearSkips']).optional(),
  })),
  /** `[key, likes, skips]`, by the hash of the key. */
  tallies: family('tallies', z.array(z.tuple([z.string(), count, count]))),
  /** Newest first, by page number. */
  likedPage: family('likedPage', z.array(z.object({ order: count, song: songSchema }))),
}
