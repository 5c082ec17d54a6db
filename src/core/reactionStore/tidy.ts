import { format1Records, records } from '@/config/records'
import { chunk } from '@/utils/lists'
import { damagedKey } from '../storage'
import { type Collection, prefixesOf } from './collection'
import type { Database } from './database'

const KEYS_PER_STEP = 100

const FORMAT_1 = {
  like: [format1Records.like, format1Records.likedPage, format1Records.tallies].map(({ prefix }) => prefix),
  skip: [format1Records.skip.prefix],
}

/** What may be left over from a generation or a format that is no longer in use. */
const REMOVABLE = [
  ...[records.likes, records.skips, records.recordings, records.taste].map(({ prefix }) => prefix),
  ...FORMAT_1.like,
  ...FORMAT_1.skip,
  format1Records.ledger.key,
]

/** The damaged values that were kept aside and can name a skipped song. */
const SKIP_TRACES = [records.skips, records.cursor, format1Records.skip, format1Records.tallies]
  .map(({ prefix }) => damagedKey(prefix))

const prefixesInUse = ({ kind, head }: Collection): string[] =>
  [...prefixesOf(kind, head.generation), ...head.hasFormat1Rows ? FORMAT_1[kind] : []]

const startsWithAny = (key: string, prefixes: string[]) => prefixes.some(prefix => key.startsWith(prefix))

/** Removes what Clear skips or a rebuild has left behind. It must not run beside a rebuild. */
export async function tidy (database: Database): Promise<void> {
  const keys = await database.storage.listIds({ prefix: '' })
  const current = await database.open()
  const inUse = Object.values(current).flatMap(prefixesInUse)
  const removable = [...REMOVABLE, ...SKIP_TRACES]
  const unused = keys.filter(key => startsWithAny(key, removable) && !startsWithAny(key, inUse))

  for (const step of chunk(unused, KEYS_PER_STEP)) {
    await database.pause()
    await database.storage.discard(step)
  }
  await database.edit(async () => {
    if (await database.open() === current) await database.commit(current, { needsTidying: false })
  })
}
