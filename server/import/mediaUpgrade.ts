import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'kysely'
import { mediaAddress, mediaNameOf } from '../media/batch'
import { isClip } from '../media/preview'
import { importImageFile, importSongFiles, type PreviewOptions } from './mediaFiles'
import { mapOnEveryCore, reportFileFault } from './mediaJobs'
import type { Source, SourceTools } from './source'

const STORED_AUDIO = /\.(mp3|m4a|wav)$/

/** The songs whose file in this column was copied as it came: `proof` is what processing it would have set. */
async function unprocessedFiles (tools: SourceTools, column: 'preview' | 'artwork', proof: 'audio_hash' | 'thumbnail') {
  const songs = await tools.db.selectFrom('songs')
    .select(['id', 'title', 'artist', 'duration_ms as durationMs', `${column} as address`])
    .where(column, 'like', mediaAddress('%'))
    .where(proof, 'is', null)
    .orderBy('key')
    .execute()
  return songs.map(({ address, durationMs, ...song }) => {
    const name = `${song.id} (${song.title})`
    const path = join(tools.media.folder, mediaNameOf(address ?? '') ?? '')
    return { song, name, path, hasLength: durationMs !== null, refuse: (cause: string) => tools.refuse(name, cause) }
  })
}

/** The first release kept a whole song after its row had been given another, and after a killed import. */
async function releaseStrayAudio ({ db, media }: SourceTools): Promise<void> {
  const names = await readdir(media.folder)
  const addresses = names.filter(name => STORED_AUDIO.test(name)).map(mediaAddress)
  // A folder that holds none of this catalog's songs may be another's.
  const { rows } = await sql`select from songs where preview = any (${addresses}) limit 1`.execute(db)
  if (rows.length === 0) return

  media.release(addresses)
  for (const name of names) {
    if (name.startsWith('.import-')) await rm(join(media.folder, name), { recursive: true })
  }
}

/** Replaces the whole songs and full-size covers that the first release copied into the media folder. */
export const storedMediaSource = (options: PreviewOptions = {}): Source => async function * (tools) {
  const songs = await importSongFiles(await unprocessedFiles(tools, 'preview', 'audio_hash'), tools, options)
  const images = await unprocessedFiles(tools, 'artwork', 'thumbnail')
  const covers = await mapOnEveryCore(images, 'Scaling covers', tools, ({ path, name }) =>
    importImageFile(path, tools.media)
      .catch(reportFileFault(cause => tools.note(`${name}: kept its cover as it is, since it ${cause}`))))

  await releaseStrayAudio(tools)

  for (const [{ song }, cover] of covers) yield { ...song, ...cover }
  for (const [{ song, hasLength }, file] of songs) {
    yield { ...song, ...file.sound, durationMs: hasLength || isClip(file) ? undefined : file.durationMs }
  }
}
