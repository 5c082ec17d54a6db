import { COVERS_FOLDER, TRACKS_FOLDER } from '@/config/imports'
import { records } from '@/config/records'
import { type AudioFormat, audioFormatSchema } from '@/types/localTrack'
import type { AudioTags } from '@/types/tags'
import type { Context } from '../context'
import { drop } from '../storage'

const EXTENSION = /\.([^.]*)$/

/** The accepted format that a file's extension names, in any case. */
export const formatOf = (fileName: string): AudioFormat | undefined =>
  audioFormatSchema.safeParse(EXTENSION.exec(fileName)?.[1]?.trim().toLowerCase()).data

export const stemOf = (fileName: string): string => fileName.replace(EXTENSION, '').trim()

export const trackPath = (id: string, extension: string): string => `${TRACKS_FOLDER}/${id}.${extension}`

export const coverPath = (id: string, { cover }: AudioTags): string | undefined =>
  cover && `${COVERS_FOLDER}/${id}.${cover.extension}`

export const readTagsAt = async ({ files, readTags, log }: Context, path: string) =>
  readTags(await files.open(path), log)

export async function saveCover ({ files }: Context, id: string, tags: AudioTags): Promise<void> {
  const path = coverPath(id, tags)
  if (!path || !tags.cover) return
  await files.remove(path)
  await files.append(path, tags.cover.bytes)
}

/** Deletes the files of unsettled tracks, and then their records. The next load tries again whatever fails. */
export async function discard (context: Context, ids: string[], paths: Array<string | undefined>): Promise<void> {
  try {
    for (const path of new Set(paths)) if (path) await context.files.remove(path)
    await context.storage.writeOrFail(ids.map(id => drop(records.track.at(id))))
  } catch (error) {
    context.log.error('deleting imported files', error)
  }
}
