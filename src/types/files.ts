import type { ByteSource } from './tags'

/** A file that the listener chose. Providers may withhold its name and size. */
export interface PickedFile {
  uri: string
  name: string | null
  size: number | null
}

/** The system's file dialogs. A cancelled dialog is no error. */
export interface FileDialogs {
  pickAudio: () => Promise<PickedFile[]>
  pickDocument: () => Promise<PickedFile | undefined>
  /** Deletes the copy that the system made of a picked file, if it is still there. */
  release: (file: PickedFile) => Promise<void>
  /** Offers a file of the `FileStore` for saving under its own name. Resolves to whether it was saved. */
  save: (path: string, mimeType: string) => Promise<boolean>
}

/** The app's private documents folder. Paths are relative to it, and folders are made as needed. */
export interface FileStore {
  /** Copies a picked file to a new path, and resolves to its size. A failed copy leaves nothing behind. */
  copyIn: (file: PickedFile, path: string) => Promise<number>
  /** Rejects if the file is missing. */
  open: (path: string) => Promise<ByteSource>
  /** Creates the file if needed. Text is written as UTF-8. */
  append: (path: string, data: Uint8Array | string) => Promise<void>
  /** Gives a file a new name in the same folder. */
  move: (from: string, to: string) => Promise<void>
  /** An address that the player or an image can load, or `undefined` if the file is missing. */
  locate: (path: string) => Promise<string | undefined>
  /** The names in a folder, which need not exist. */
  list: (folder: string) => Promise<string[]>
  /** A missing file is no error. */
  remove: (path: string) => Promise<void>
}

/** What a `FileStore` rejects a write with when there is no room for it. */
export class DiskFullError extends Error {
  constructor (options?: ErrorOptions) {
    super('The disk is full', options)
    this.name = 'DiskFullError'
  }
}
