import { hash } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { fileTypeFromBuffer } from 'file-type'
import type { MediaBatch } from './batch'
import { runFfmpeg } from './ffmpeg'

export interface CoverAddresses {
  artwork: string
  thumbnail: string
}

const SIDE_PIXELS = { artwork: 800, thumbnail: 160 }
const NOT_AN_IMAGE = 'is not a JPEG, PNG, WebP, GIF or BMP image, or is damaged'

/** ffmpeg is told the format, so that it never takes the bytes for anything but one picture. */
const DEMUXERS: Partial<Record<string, string>> = {
  jpg: 'jpeg_pipe',
  png: 'png_pipe',
  apng: 'png_pipe',
  webp: 'webp_pipe',
  gif: 'gif_pipe',
  bmp: 'bmp_pipe',
}

/** The picture's middle square, no larger than it was, and black where it was transparent. */
const squareFilters = (side: number): string[] => [
  "crop='min(iw,ih)':'min(iw,ih)'",
  `scale='min(iw,${side})':-1:flags=lanczos`,
  'format=gbrap',
  'premultiply=inplace=1',
  'format=yuvj420p',
]

/** Stores a picture for cards and for rows. The songs of an album share both files. */
export async function addCover (media: MediaBatch, picture: Uint8Array): Promise<CoverAddresses> {
  const type = await fileTypeFromBuffer(picture)
  const demuxer = type && DEMUXERS[type.ext]
  if (!demuxer) throw new Error(NOT_AN_IMAGE)
  const input = ['-protocol_whitelist', 'pipe', '-f', demuxer, '-i', 'pipe:0']
  const digest = hash('sha256', picture)

  function addSquare (side: number): Promise<string> {
    const output = ['-vf', squareFilters(side).join(), '-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', 'pipe:1']
    const job = { args: [...input, ...output], input: picture, read: buffer, fault: NOT_AN_IMAGE }
    return media.add([digest, output], 'jpg', async () => (await runFfmpeg(job)).output)
  }
  return { artwork: await addSquare(SIDE_PIXELS.artwork), thumbnail: await addSquare(SIDE_PIXELS.thumbnail) }
}
