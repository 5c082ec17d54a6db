import { readdir } from 'node:fs/promises'
import { extname, join, parse } from 'node:path'
import { audioFormatSchema } from '@/types/localTrack'
import { explain } from '../errors'
import { deriveId } from './derivedId'
import type { MediaBatch } from './mediaBatch'
import { asImage, readClip } from './mediaFiles'
import { readReleaseDate } from './releaseDate'
import { type ImportRow, MAX_DURATION_MS, type Source } from './source'
import { isrcSchema, splitList, tidy } from './text'

const UNKNOWN_ARTIST = 'Unknown artist'
const MOST_NAMED = 10

/** In name order, without hidden files, such as the `._` twins that macOS leaves. */
async function * filesBelow (root: string, folder = ''): AsyncGenerator<string> {
  const entries = (await readdir(join(root, folder), { withFileTypes: true })).filter(({ name }) => !name.startsWith('.'))
  for (const entry of entries.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))) {
    if (entry.isDirectory()) yield * filesBelow(root, join(folder, entry.name))
    else yield join(folder, entry.name)
  }
}

const isNamedAsAudio = (name: string): boolean => audioFormatSchema.safeParse(extname(name).slice(1).toLowerCase()).success

async function readSong (path: string, media: MediaBatch): Promise<ImportRow> {
  const clip = await readClip(path)
  const { tags } = clip
  const { name, base } = parse(path)
  const preview = await media.addClip(clip)
  const cover = tags.cover && await asImage(tags.cover.bytes)
  return {
    // The address stands for the clip's bytes, so a moved or renamed file stays the same song.
    id: deriveId(preview),
    title: tags.title ?? (tidy(name.normalize()) || base),
    artist: tags.artist ?? UNKNOWN_ARTIST,
    album: tags.album,
    genres: splitList(tags.genres?.[0] ?? ''),
    releaseDate: readReleaseDate(tags.releaseDate ?? '').date,
    durationMs: tags.durationMs && tags.durationMs <= MAX_DURATION_MS ? tags.durationMs : undefined,
    isrc: isrcSchema.safeParse(tags.isrc).data,
    preview,
    artwork: cover && await media.addImage(cover),
  }
}

/** Every MP3, M4A and WAV file in a folder and its subfolders, each a song and its own preview. */
export const folderSource = (root: string): Source => async function * ({ media, refuse, note }) {
  const ignored: string[] = []
  for await (const name of filesBelow(root)) {
    if (isNamedAsAudio(name)) {
      const song = await readSong(join(root, name), media).catch((error: unknown) => refuse(name, explain(error)))
      if (song) yield song
    } else {
      ignored.push(name)
    }
  }
  const rest = ignored.length > MOST_NAMED ? ` and ${ignored.length - MOST_NAMED} more` : ''
  if (ignored.length > 0) note(`Ignored files that aren't MP3, M4A or WAV: ${ignored.slice(0, MOST_NAMED).join(', ')}${rest}`)
}
