import { DiskFullError } from '@/types/files'

// What the picker's addresses point at. It stands for the rest of the device, which both doubles can reach.
const outside = new Map<string, { bytes: Uint8Array, size: number }>()

/**
 * A file for the dialogs double to hand over. `size` pads it with zeros that take no memory, and
 * `reported` is what the provider claims about it, such as `{ size: null }`.
 */
export function pickable (name, content: Uint8Array | string, { size = undefined, reported = {} } = {}) {
  const bytes = Buffer.from(content)
  const file = { uri: `content://picked/${outside.size}`, name, size: size ?? bytes.length }
  outside.set(file.uri, { bytes, size: file.size })
  return { ...file, ...reported }
}

/** A FileStore in memory. Hand the same one to the next launch to keep its files. */
export function createFileDouble () {
  const contents = new Map<string, { bytes: Uint8Array, size: number }>()

  function put (path, file) {
    const used = [...contents].reduce((sum, [other, { size }]) => other === path ? sum : sum + size, 0)
    if (used + file.size > double.capacity) throw new DiskFullError()
    contents.set(path, file)
  }

  const double = {
    contents,
    root: 'file:///documents',
    capacity: Infinity,
    /** Awaited before each change, with the method and the path. A test holds or fails a write here. */
    beforeWrite: async (_method, _path) => {},

    async copyIn ({ uri }, path) {
      await double.beforeWrite('copyIn', path)
      const file = outside.get(uri)
      if (!file) throw new Error(`Cannot read ${uri}`)
      put(path, file)
      return file.size
    },
    async open (path) {
      const file = contents.get(path)
      if (!file) throw new Error(`No such file: ${path}`)
      return {
        size: file.size,
        async read (position, length) {
          const range = new Uint8Array(Math.max(0, Math.min(length, file.size - position)))
          range.set(file.bytes.subarray(position, position + range.length))
          return range
        },
      }
    },
    async append (path, data) {
      await double.beforeWrite('append', path)
      const bytes = Buffer.concat([contents.get(path)?.bytes ?? new Uint8Array(), Buffer.from(data)])
      put(path, { bytes, size: bytes.length })
    },
    async move (from, to) {
      await double.beforeWrite('move', to)
      contents.set(to, contents.get(from))
      contents.delete(from)
    },
    locate: async path => contents.has(path) ? `${double.root}/${path}` : undefined,
    list: async folder => [...contents.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
    async remove (path) {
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
export function createDialogsDouble (files = undefined) {
  let next = []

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
    saved: [],
    cancelsSave: false,
    willPick (...picked) { next = picked },

    pickAudio: async () => open(),
    pickDocument: async () => open()[0],
    async release ({ uri }) { double.unreleased.delete(uri) },
    async save (path, mimeType) {
      if (double.cancelsSave) return false
      double.saved.push({ name: path.split('/').pop(), mimeType, bytes: files?.contents.get(path).bytes })
      return true
    },
  }
  return double
}
