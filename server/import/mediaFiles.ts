import { createHash } from 'node:crypto'
import { createReadStream, existsSync } from 'node:fs'
import { readFile, stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import type { TagFields } from '../../common/tags/fields'
import type { Database } from '../database/tables'
import { explain } from '../errors'
import { analyseAudio, type Analysis, hashAudio } from '../media/audio'
import { mediaAddress, type MediaBatch } from '../media/batch'
import { addCover, type CoverAddresses } from '../media/cover'
import { addPreview, chooseExcerpt, PREVIEW_SECONDS } from '../media/preview'
import { readFileTags } from '../media/tags'
import { deriveId } from './derivedId'
import { mapOnEveryCore, reportFileFault } from './mediaJobs'
import { MAX_DURATION_MS, type SourceTools } from './source'

export interface PreviewOptions {
  previewSeconds?: number
}

export interface SongFile {
  path: string
  /** What notes call it. */
  name: string
  refuse: (cause: string) => void
  previewStartMs?: number
}

export interface ImportedFile {
  /** Stands for the file's bytes, so a moved or renamed file keeps it. */
  id: string
  tags: TagFields
  durationMs: number
  sound: { preview: string, audioHash: string, previewStartMs: number | undefined }
  cover: CoverAddresses | undefined
}

interface Audio {
  path: string
  digest: string
  audioHash: string
  /** From an earlier import of the same bytes. */
  analysis?: Analysis
}

const MAX_IMAGE_MEGABYTES = 100

async function sizeOf (path: string): Promise<number> {
  if (!existsSync(path)) throw new Error('was not found')
  const entry = await stat(path)
  if (!entry.isFile()) throw new Error('is not a file')
  return entry.size
}

export async function importImageFile (path: string, media: MediaBatch): Promise<CoverAddresses> {
  if (await sizeOf(path) > MAX_IMAGE_MEGABYTES * 2 ** 20) throw new Error(`is larger than ${MAX_IMAGE_MEGABYTES} MB`)
  return addCover(media, await readFile(path))
}

async function identifyAudio (path: string, db: Database): Promise<Audio> {
  if (await sizeOf(path) === 0) throw new Error('is empty')
  const hash = createHash('sha256')
  await pipeline(createReadStream(path, { highWaterMark: 2 ** 20 }), hash)
  const digest = hash.digest('hex')

  const known = await db.selectFrom('audio_files').selectAll().where('digest', '=', digest).executeTakeFirst()
  if (!known) return { path, digest, audioHash: await hashAudio(path) }
  const analysis = { durationMs: known.duration_ms, hookMs: known.hook_ms }
  return { path, digest, audioHash: known.audio_hash, analysis }
}

async function analysisOf (audio: Audio, previewSeconds: number, db: Database): Promise<Analysis> {
  // A hook that has room for the usual preview serves shorter ones too.
  const needsMoreRoom = ({ hookMs, durationMs }: Analysis) =>
    previewSeconds > PREVIEW_SECONDS.default && hookMs > Math.max(0, durationMs - 1000 * previewSeconds)
  if (audio.analysis && !needsMoreRoom(audio.analysis)) return audio.analysis

  const analysis = await analyseAudio(audio.path, Math.max(previewSeconds, PREVIEW_SECONDS.default))
  if (analysis.durationMs > MAX_DURATION_MS) throw new Error('is longer than a day')
  const found = { duration_ms: analysis.durationMs, hook_ms: analysis.hookMs }
  await db.insertInto('audio_files')
    .values({ digest: audio.digest, audio_hash: audio.audioHash, ...found })
    .onConflict(conflict => conflict.column('digest').doUpdateSet(found))
    .execute()
  return analysis
}

async function storedPreviewStart (audioHash: string, db: Database): Promise<number | undefined> {
  const song = await db.selectFrom('songs')
    .select('preview_start_ms')
    .where('audio_hash', '=', audioHash)
    .where('preview_start_ms', 'is not', null)
    .executeTakeFirst()
  return song?.preview_start_ms ?? undefined
}

async function importAudio (file: SongFile, audio: Audio, seconds: number, tools: SourceTools): Promise<ImportedFile> {
  const { db, media, note } = tools
  const analysis = await analysisOf(audio, seconds, db)
  const startMs = file.previewStartMs ?? await storedPreviewStart(audio.audioHash, db)
  const preview = await addPreview(media, audio, chooseExcerpt(analysis, seconds, startMs))

  const onDamage = (error: unknown) => note(`${file.name}: some of its tags can't be read (${explain(error)})`)
  const { format, fields, picture } = await readFileTags(file.path, onDamage)
  const cover = picture && await addCover(media, picture)
    .catch(reportFileFault(cause => note(`${file.name}: ignored its cover, which ${cause}`)))

  return {
    id: deriveId(mediaAddress(`${audio.digest}.${format}`)),
    tags: fields,
    durationMs: analysis.durationMs,
    sound: { preview, audioHash: audio.audioHash, previewStartMs: startMs },
    cover,
  }
}

/** Makes each file's preview and cover. All files are checked first, so that a bad one wastes no hours of work. */
export async function importSongFiles<File extends SongFile> (
  files: File[],
  tools: SourceTools,
  { previewSeconds = PREVIEW_SECONDS.default }: PreviewOptions,
): Promise<Map<File, ImportedFile>> {
  const checked = await mapOnEveryCore(files, 'Checking files', tools, file =>
    identifyAudio(file.path, tools.db).catch(reportFileFault(file.refuse)))
  if (checked.size < files.length) return new Map()

  const imported = await mapOnEveryCore([...checked], 'Making previews', tools, ([file, audio]) =>
    importAudio(file, audio, previewSeconds, tools).catch(reportFileFault(file.refuse)))
  return new Map(Array.from(imported, ([[file], song]) => [file, song]))
}
