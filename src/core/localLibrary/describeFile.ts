import { COVERS_FOLDER } from '@/config/imports'
import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import { SONG_LIMITS } from '@/types/song'
import type { Context } from '../context'
import { formatOf, stemOf } from './fileNames'

type Origin = Pick<LocalTrack, 'id' | 'fileUri' | 'originalName' | 'importedAt'>

/** Makes the record of a file in the documents folder, and saves its cover. Resolves to nothing if the file is not audio. */
export async function describeFile ({ files, readTags }: Context, origin: Origin): Promise<LocalTrack | undefined> {
  const source = await files.open(origin.fileUri)
  const tags = await readTags(source)
  const format = tags?.format ?? formatOf(origin.fileUri)
  if (!tags || !format) return undefined

  const { title, artist, durationMs, cover } = tags
  const displayName = title ?? (stemOf(origin.originalName).slice(0, SONG_LIMITS.text) || t.localLibrary.untitled)
  const track = { ...origin, displayName, artist, durationMs, format, sizeBytes: source.size }
  if (!cover) return track

  const coverUri = `${COVERS_FOLDER}/${origin.id}.${cover.extension}`
  await files.remove(coverUri)
  await files.append(coverUri, cover.bytes)
  return { ...track, coverUri }
}
