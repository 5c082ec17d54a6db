import { realpath } from 'node:fs/promises'
import { isAbsolute, relative, resolve, sep } from 'node:path'
import { LRUCache } from 'lru-cache'
import { SONG_LIMITS } from '@/types/song'
import type { MediaBatch } from '../mediaBatch'
import { readClip, readImage } from '../mediaFiles'

type MediaColumn = 'preview' | 'artwork'

/** Resolves to the address to store for a cell, or rejects with what is wrong with it. */
export type MediaCellReader = (column: MediaColumn, cell: string) => Promise<string>

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?! )/i

function webAddress (cell: string): string {
  const url = URL.parse(cell)
  if (!url || !['http:', 'https:'].includes(url.protocol)) throw new Error('is neither an http(s) URL nor a relative path')
  if (url.username || url.password) throw new Error('holds a sign-in, which every listener would be sent')
  if (url.href.length > SONG_LIMITS.url) throw new Error(`is longer than ${SONG_LIMITS.url} characters`)
  return url.href
}

/** Whatever is imported is published, so a file from someone else mustn't reach the rest of the disk. */
async function fileInside (folder: string, cell: string): Promise<string> {
  const path = await realpath(resolve(folder, cell.replaceAll('\\', '/'))).catch(() => undefined)
  if (!path) throw new Error("was not found in the CSV file's folder")
  const route = relative(await realpath(folder), path)
  if (route.split(sep)[0] === '..' || isAbsolute(route)) throw new Error("is outside the CSV file's folder")
  return path
}

export function createMediaCellReader (folder: string, media: MediaBatch): MediaCellReader {
  // An album's songs share a cover.
  const recent = new LRUCache<string, string>({ max: 1000 })

  async function addFile (column: MediaColumn, cell: string): Promise<string> {
    const path = await fileInside(folder, cell)
    return column === 'preview' ? media.addClip(await readClip(path)) : media.addImage(await readImage(path))
  }

  return async (column, cell) => {
    if (HAS_SCHEME.test(cell)) return webAddress(cell)
    const key = `${column}/${cell}`
    const address = recent.get(key) ?? await addFile(column, cell)
    recent.set(key, address)
    return address
  }
}
