import { hash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { open, unlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { MEDIA_NAME } from '../catalog/mediaNames'
import { PATHS } from '../contract/requests'

/** The changes to the media folder that go with one change to the catalog. Addresses are relative to the API's. */
export interface MediaBatch {
  folder: string
  /** A file is named by its recipe, which is all that decides its content. `make` runs only if there is none yet. */
  add: (recipe: unknown[], extension: 'mp3' | 'jpg', make: () => Promise<Uint8Array>) => Promise<string>
  /** Whether the address is that of a file in the folder, and there is no such file. */
  lacks: (address?: string) => boolean
  /** Takes addresses that songs no longer have. Each file is deleted after the commit, unless a song still has it. */
  release: (addresses: Iterable<string | null | undefined>) => void
}

export const mediaAddress = (name: string): string => `${PATHS.media}/${name}`

/** The name of the file in the media folder, if the address is that of one. */
export function mediaNameOf (address: string): string | undefined {
  const name = address.slice(PATHS.media.length + 1)
  return address.startsWith(mediaAddress('')) && MEDIA_NAME.test(name) ? name : undefined
}

export async function openMediaBatch (folder: string) {
  // New files wait in one that has no name, which the system frees however the process ends.
  const spoolPath = join(folder, `.spool-${process.pid}`)
  const spool = await open(spoolPath, 'w+')
  await unlink(spoolPath)
  let spoolBytes = 0

  const spooled = new Map<string, { position: number, length: number }>()
  const started = new Map<string, Promise<void>>()
  const released = new Set<string>()
  const has = (name: string) => started.has(name) || existsSync(join(folder, name))

  async function addToSpool (name: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length === 0) throw new Error('is damaged')
    const position = spoolBytes
    spoolBytes += bytes.length
    const { bytesWritten } = await spool.write(bytes, 0, bytes.length, position)
    if (bytesWritten < bytes.length) throw new Error("doesn't fit on the media folder's disk")
    spooled.set(name, { position, length: bytes.length })
  }

  const media: MediaBatch = {
    folder,
    async add (recipe, extension, make) {
      const name = `${hash('sha256', JSON.stringify(recipe))}.${extension}`
      if (!has(name)) started.set(name, make().then(bytes => addToSpool(name, bytes)))
      await started.get(name)
      return mediaAddress(name)
    },
    lacks (address = '') {
      const name = mediaNameOf(address)
      return name !== undefined && !has(name)
    },
    release (addresses) {
      for (const address of addresses) {
        const name = address && mediaNameOf(address)
        if (name) released.add(name)
      }
    },
  }

  return {
    media,
    /** The files that no song may turn out to have: the new ones if the commit fails, and else the released ones. */
    changedNames: (): string[] => [...spooled.keys(), ...released],
    async writeFiles (): Promise<void> {
      for (const [name, { position, length }] of spooled) {
        const { buffer } = await spool.read(Buffer.alloc(length), 0, length, position)
        await writeFile(join(folder, name), buffer, { flush: true })
      }
    },
    close: () => spool.close(),
  }
}
