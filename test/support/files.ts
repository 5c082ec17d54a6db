import { DiskFullError, type PickedFile } from '@/types/files'

interface Content {
  bytes: Uint8Array
  size: number
}

// What the picker's addresses point at. It stands for the rest of the device, which both doubles can reach.
const outside = new Map<string, Content>()

interface PickOptions {
  /** Pads the file with zeros that take no memory. */
  size?: number
  /** What the provider claims about it, such as `{ size: null }`. */
  reported?: Partial<PickedFile>
}

/** A file for the dialogs double to hand over. */
export function pickable (name: string, content: Uint8Array | string, { size, reported }: PickOptions = {}) {
  const bytes = Buffer.from(content)
  const file = { uri: `content://picked/${outside.size}`, name, size: size ?? bytes.length }
  outside.set(file.uri, { bytes, size: file.size })
  return { ...file, ...reported }
}

/** A FileStore in memory. Hand the same one to the next launch to keep its files. */
export function createFileDouble () {
  const contents = new Map<string, Content>()

  function get (path: string) {
    const file = contents.get(path)
    if (!file) throw new Error(`No such file: ${path}`)
    return file
  }

  function put (path: string, file: Content) {
    const used = [...contents].reduce((sum, [other, { size }]) => other === path ? sum : sum + size, 0)
    if (used + file.size > double.capacity) throw new DiskFullError()
    contents.set(path, file)
  }

  const double = {
    contents,
    root: 'file:///documents',
    capacity: Infinity,
    /** Awaited before each change, with the method and the path. A test holds or fails a write here. */
    beforeWrite: async (_method: string, _path: string) => {},

    async copyIn ({ uri }: PickedFile, path: string) {
      await double.beforeWrite('copyIn', path)
      const file = outside.get(uri)
      if (!file) throw new Error(`Cannot read ${uri}`)
      put(path, file)
      return file.size
    },
    async open (path: string) {
      const file = get(path)
      return {
        size: file.size,
        async read (position: number, length: number) {
          const range = new Uint8Array(Math.max(0, Math.min(length, file.size - position)))
          range.set(file.bytes.subarray(position, position + range.length))
          return range
        },
      }
    },
    async append (path: string, data: Uint8Array | string) {
      await double.beforeWrite('append', path)
      const bytes = Buffer.concat([contents.get(path)?.bytes ?? new Uint8Array(), Buffer.from(data)])
      put(path, { bytes, size: bytes.length })
    },
    async move (from: string, to: string) {
      await double.beforeWrite('move', to)
      contents.set(to, get(from))
      contents.delete(from)
    },
    locate: async (path: string): Promise<string | undefined> =>
      contents.has(path) ? `${double.root}/${path}` : undefined,
    list: async (folder: string) => [...contents.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
    async remove (path: string) {
      await double.beforeWrite('remove', path)
      contents.delete(path)
    },
  }
  return double
}

/**
 * FileDialogs that pick what `willPick` was last given, and are cancelled otherwise.
 * With `files`, `saved` has the bytes too.
 */
export function createDialogsDouble (files?: { contents: Map<string, Content> }) {
  let next: PickedFile[] = []

  function open () {
    double.timesOpened++
    const picked = next
    next = []
    picked.forEach(file => double.unreleased.add(file.uri))
    return picked
  }

  const double = {
    timesOpened: 0,
    unreleased: new Set<string>(),
    saved: [] as Array<{ name?: string, mimeType: string, bytes?: Uint8Array }>,
    cancelsSave: false,
    willPick (...picked: PickedFile[]) { next = picked },

    pickAudio: async () => open(),
    pickDocument: async () => open()[0],
    async release ({ uri }: PickedFile) { double.unreleased.delete(uri) },
    async save (path: string, mimeType: string) {
      if (double.cancelsSave) return false
      double.saved.push({ name: path.split('/').pop(), mimeType, bytes: files?.contents.get(path)?.bytes })
      return true
    },
  }
  return double
}
