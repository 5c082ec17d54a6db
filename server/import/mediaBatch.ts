import { createHash, hash } from 'node:crypto'
import { createReadStream, existsSync } from 'node:fs'
import { mkdir, opendir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { PATHS } from '../contract/requests'
import type { Settings } from '../settings'
import type { Clip, Image } from './mediaFiles'

/** Each method resolves to the address that the file will have, relative to the API's. */
export interface MediaBatch {
  addClip: (clip: Clip) => Promise<string>
  addImage: (image: Image) => Promise<string>
}

async function digestOf (path: string): Promise<string> {
  const digest = createHash('sha256')
  await pipeline(createReadStream(path), digest)
  return digest.digest('hex')
}

/** Keeps new files where no route serves them, and moves them into the media folder only if the work succeeds. */
export async function withMediaBatch<Result> ({ mediaDir, databaseUrl }: Settings, work: (media: MediaBatch) => Promise<Result>): Promise<Result> {
  // A catalog has one import at a time, so a fixed name lets each clear up after one that was killed.
  const waiting = join(mediaDir, `.import-${hash('sha256', databaseUrl).slice(0, 4)}`)
  const clear = (): Promise<void> => rm(waiting, { recursive: true, force: true })

  async function add (name: string, write: (path: string) => Promise<void>): Promise<string> {
    if (![mediaDir, waiting].some(folder => existsSync(join(folder, name)))) await write(join(waiting, name))
    return `${PATHS.media}/${name}`
  }

  await clear()
  await mkdir(waiting, { recursive: true })
  try {
    const result = await work({
      addClip: async ({ path, format }) => add(`${await digestOf(path)}.${format}`, target => writeFile(target, createReadStream(path))),
      addImage: ({ bytes, format }) => add(`${hash('sha256', bytes)}.${format}`, target => writeFile(target, bytes)),
    })
    for await (const { name } of await opendir(waiting)) await rename(join(waiting, name), join(mediaDir, name))
    return result
  } finally {
    await clear()
  }
}
