import { sql } from 'kysely'
import { STORED_COLUMNS } from '../database/tables'
import type { Settings } from '../settings'
import { changeCatalog } from '.'
import { saveSongs } from './saveSongs'

/** Takes songs out of every answer, and their files out of the media folder. An unknown id changes nothing. */
export const removeSongs = (settings: Settings, ids: string[]) => changeCatalog(settings, async change => {
  const { db, version } = change
  const songs = await db.selectFrom('songs').select(STORED_COLUMNS).where(sql<boolean>`id = any (${ids})`).execute()
  const known = new Set(songs.map(song => song.id))
  const faults = ids.filter(id => !known.has(id)).map(id => `No song has the id ${JSON.stringify(id)}.`)
  if (faults.length > 0) throw new Error([...faults, 'Nothing was removed.'].join('\n'))

  const removal = { removed_in: version.change, charts: {}, preview: null, artwork: null, thumbnail: null }
  const edits = songs
    .filter(song => song.removed_in === null)
    .map(before => ({ before, after: { ...before, ...removal } }))
  await saveSongs(change, edits)
  return { removed: edits.length, songs }
})
