import { DiskFullError, type FileStore } from '@/types/files'

/** One object URL for each path, so that images stay cached. */
const addresses = new Map<string, string>()

function addressOf (path: string, file: File): string {
  const address = addresses.get(path) ?? URL.createObjectURL(file)
  addresses.set(path, address)
  return address
}

function forgetAddress (path: string): void {
  const address = addresses.get(path)
  if (address) URL.revokeObjectURL(address)
  addresses.delete(path)
}

const isNamed = (error: unknown, name: string): boolean => error instanceof DOMException && error.name === name

async function unlessMissing<Result> (work: Promise<Result>): Promise<Result | undefined> {
  try {
    return await work
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return undefined
    throw error
  }
}

async function folderAt (path: string, options?: FileSystemGetDirectoryOptions): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory()
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, options)
  return folder
}

const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1)
const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1)

async function handleAt (path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  return (await folderAt(parentOf(path), options)).getFileHandle(nameOf(path), options)
}

/** Opening a stream copies the whole file. Text comes in many pieces, so its stream stays open until it is read. */
const openStreams = new Map<string, FileSystemWritableFileStream>()

async function openStream (path: string): Promise<FileSystemWritableFileStream> {
  const handle = await handleAt(path, { create: true })
  const stream = await handle.createWritable({ keepExistingData: true })
  await stream.seek((await handle.getFile()).size)
  return stream
}

function takeStream (path: string): FileSystemWritableFileStream | undefined {
  const stream = openStreams.get(path)
  openStreams.delete(path)
  return stream
}

/** A `File` only refers to the bytes on disk. */
export async function fileAt (path: string): Promise<File> {
  await takeStream(path)?.close()
  return (await handleAt(path)).getFile()
}

async function appendTo (path: string, data: BlobPart): Promise<void> {
  forgetAddress(path)
  try {
    const stream = takeStream(path) ?? await openStream(path)
    await stream.write(data)
    if (typeof data === 'string') openStreams.set(path, stream)
    else await stream.close()
  } catch (error) {
    throw isNamed(error, 'QuotaExceededError') ? new DiskFullError({ cause: error }) : error
  }
}

/** The documents folder, on the origin private file system. */
export const files: FileStore = {
  async copyIn (file, path) {
    try {
      const picked = await (await fetch(file.uri)).blob()
      await appendTo(path, picked)
      return picked.size
    } catch (error) {
      await files.remove(path)
      throw error
    }
  },

  async open (path) {
    const file = await fileAt(path)
    return {
      size: file.size,
      read: async (position, length) => new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
    }
  },

  append: (path, data) => appendTo(path, typeof data === 'string' ? data : data.slice()),

  async move (from, to) {
    await appendTo(to, await fileAt(from))
    await files.remove(from)
  },

  async locate (path) {
    const file = await unlessMissing(fileAt(path))
    return file && addressOf(path, file)
  },

  async list (path) {
    const folder = await unlessMissing(folderAt(path))
    const names: string[] = []
    for await (const name of folder?.keys() ?? []) names.push(name)
    return names
  },

  async remove (path) {
    forgetAddress(path)
    await takeStream(path)?.abort()
    await unlessMissing(folderAt(parentOf(path)).then(folder => folder.removeEntry(nameOf(path))))
  },
}
