import { appendFile, copyFile, exists, mkdir, moveFile, read, readdir, stat, unlink } from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'
import { DiskFullError, type FileStore } from '@/types/files'
import { documentPath, documentUrl, pickedPath, picksAreCopies } from './paths'

// Android says it in the message. iOS says it in the code of a move, and in the `userInfo` of an append.
const DISK_FULL = /ENOSPC|NSCocoaErrorDomain:640|No space left on device/

const isDiskFull = (error: unknown): boolean => DISK_FULL.test(`${String(error)} ${JSON.stringify(error)}`)

async function writeTo (path: string, write: (target: string) => Promise<void>): Promise<void> {
  const target = documentPath(path)
  try {
    await mkdir(target.slice(0, target.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true })
    await write(target)
  } catch (error) {
    throw isDiskFull(error) ? new DiskFullError({ cause: error }) : error
  }
}

export const files: FileStore = {
  // Not the picker's keepLocalCopy: when that fails, it leaves half a file in a folder whose name it doesn't tell.
  async copyIn (file, path) {
    const transfer = picksAreCopies() ? moveFile : copyFile
    try {
      await writeTo(path, target => transfer(pickedPath(file), target))
      return (await stat(documentPath(path))).size
    } catch (error) {
      await files.remove(path)
      throw error
    }
  },

  async open (path) {
    const source = documentPath(path)
    const { size } = await stat(source)
    return {
      size,
      async read (position, length) {
        // A length of 0 reads the whole file on iOS, and a read at the end rejects on Android.
        const available = Math.min(length, size - position)
        return available > 0 ? toByteArray(await read(source, available, position, 'base64')) : new Uint8Array()
      },
    }
  },

  append: (path, data) => writeTo(path, target => (
    typeof data === 'string' ? appendFile(target, data, 'utf8') : appendFile(target, fromByteArray(data), 'base64')
  )),

  move: (from, to) => moveFile(documentPath(from), documentPath(to)),

  locate: async path => await exists(documentPath(path)) ? documentUrl(path) : undefined,

  list: async folder => await exists(documentPath(folder)) ? readdir(documentPath(folder)) : [],

  async remove (path) {
    if (await exists(documentPath(path))) await unlink(documentPath(path))
  },
}
