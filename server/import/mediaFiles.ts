import { open, readFile, stat } from 'node:fs/promises'
import { fileTypeFromBuffer } from 'file-type'
import { readTags } from '@/plugins/tags'
import type { AudioFormat } from '@/types/localTrack'
import type { AudioTags } from '@/types/tags'
import { IMAGE_FORMATS } from '../catalog/mediaNames'

export interface Clip {
  path: string
  format: AudioFormat
  tags: AudioTags
}

export interface Image {
  bytes: Uint8Array
  format: typeof IMAGE_FORMATS[number]
}

const MAX_MEGABYTES = { clip: 500, image: 20 }

async function checkedSize (path: string, maxMegabytes: number): Promise<number> {
  const file = await stat(path)
  if (!file.isFile()) throw new Error('is not a file')
  if (file.size > maxMegabytes * 1024 * 1024) throw new Error(`is larger than ${maxMegabytes} MB`)
  return file.size
}

export async function readClip (path: string): Promise<Clip> {
  const size = await checkedSize(path, MAX_MEGABYTES.clip)
  const file = await open(path)
  async function read (position: number, length: number): Promise<Uint8Array> {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position)
    return buffer.subarray(0, bytesRead)
  }
  try {
    const tags = await readTags({ size, read })
    if (!tags?.format) throw new Error('is not MP3, M4A or WAV audio')
    return { path, format: tags.format, tags }
  } finally {
    await file.close()
  }
}

/** The bytes decide the format, since names and tags often get it wrong. */
export async function asImage (bytes: Uint8Array): Promise<Image | undefined> {
  const type = await fileTypeFromBuffer(bytes)
  const format = IMAGE_FORMATS.find(candidate => candidate === type?.ext)
  return format && { bytes, format }
}

export async function readImage (path: string): Promise<Image> {
  await checkedSize(path, MAX_MEGABYTES.image)
  const image = await asImage(await readFile(path))
  if (!image) throw new Error('is not a JPEG, PNG, WebP, GIF or BMP image')
  return image
}
