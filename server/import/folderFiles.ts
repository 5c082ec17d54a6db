import { statSync } from 'node:fs'
import { readdir, realpath } from 'node:fs/promises'
import { basename, join, parse } from 'node:path'

/** Paths are relative to the folder that is imported. */
interface Listing {
  songs: Array<{ name: string, cover: string | undefined }>
  /** Files that are neither songs nor their covers. */
  ignored: string[]
}

const AUDIO = /\.(mp3|m4a|alac|wav|flac|ogg|oga|opus|aiff?|aifc)$/i
const IMAGE = /\.(jpe?g|png|webp|gif|bmp)$/i

/** Best first. Any other picture may be private, and is never published. */
const COVER_NAMES = [/^cover$/i, /^folder$/i, /^front$/i, /^(front.?cover|album|album.?art(_.*_large)?|artwork)$/i]
const DISC_FOLDER = /^(cd|dis[ck])[ _-]?\d+/i

/** A name such as "...And Justice for All" is not hidden. */
const HIDDEN = /^\.(?!\.)/
const SYSTEM_NAMES = new Set([
  ...['thumbs.db', 'ehthumbs.db', 'desktop.ini', 'albumartsmall.jpg', '$recycle.bin', 'system volume information'],
  ...['__macosx', 'icon\r', 'lost+found', '@eadir', '@recycle', '#recycle', '#snapshot'],
])

const byName = new Intl.Collator('en', { numeric: true }).compare
const stemOf = (path: string): string => parse(path).name

/** Follows links. One that leads nowhere counts as a file, so that it is named. */
async function readFolder (root: string, folder: string): Promise<Array<{ name: string, isFolder: boolean }>> {
  const names = await readdir(join(root, folder))
  return names.filter(name => !HIDDEN.test(name) && !SYSTEM_NAMES.has(name.toLowerCase())).sort(byName).map(name => ({
    name: join(folder, name),
    isFolder: statSync(join(root, folder, name), { throwIfNoEntry: false })?.isDirectory() ?? false,
  }))
}

/** The songs in a folder and below it, in name order, each with the cover file that lies beside it. */
export async function listFolder (root: string): Promise<Listing> {
  const songs: Listing['songs'] = []
  const others: string[] = []
  // Links can lead to one folder twice, or in a circle.
  const visited = new Set<string>()

  async function visit (folder: string, parentCover?: string): Promise<void> {
    const target = await realpath(join(root, folder))
    if (visited.has(target)) return
    visited.add(target)

    const entries = await readFolder(root, folder)
    const images = entries.map(({ name }) => name).filter(name => IMAGE.test(name))
    const imageByStem = new Map(images.map(image => [stemOf(image), image]))
    const [ownCover] = COVER_NAMES.flatMap(pattern => images.filter(image => pattern.test(stemOf(image))))
    const cover = ownCover ?? (DISC_FOLDER.test(basename(folder)) ? parentCover : undefined)

    for (const { name, isFolder } of entries) {
      if (isFolder) await visit(name, cover)
      else if (AUDIO.test(name)) songs.push({ name, cover: imageByStem.get(stemOf(name)) ?? cover })
      else others.push(name)
    }
  }

  await visit('')
  const covers = new Set(songs.map(({ cover }) => cover))
  return { songs, ignored: others.filter(name => !covers.has(name)) }
}
