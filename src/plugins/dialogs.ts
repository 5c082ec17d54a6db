import { exists, unlink } from '@dr.pogodin/react-native-fs'
import {
  type DocumentPickerOptions, errorCodes, isErrorWithCode, pick, saveDocuments, types,
} from '@react-native-documents/picker'
import type { FileDialogs, PickedFile } from '@/types/files'
import { documentUrl, pickedPath, picksAreCopies } from './paths'

async function unlessCancelled<Item> (dialog: Promise<Item[]>): Promise<Item[]> {
  try {
    return await dialog
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  }
}

async function pickFiles (options: Pick<DocumentPickerOptions, 'type' | 'allowMultiSelection'>): Promise<PickedFile[]> {
  const picked = await unlessCancelled(pick({ mode: 'import', ...options }))
  // Whatever the types say, iOS leaves both fields out for a package such as a GarageBand project.
  return picked.map(({ uri, name = null, size = null }) => ({ uri, name, size }))
}

export const dialogs: FileDialogs = {
  pickAudio: () => pickFiles({ type: types.audio, allowMultiSelection: true }),

  // Providers disagree on the type of a JSON file, so a filter would hide some.
  pickDocument: async () => (await pickFiles({ type: types.allFiles }))[0],

  async release (file) {
    if (!picksAreCopies()) return
    const copy = pickedPath(file)
    // A copy that was imported has been moved away.
    if (await exists(copy)) await unlink(copy)
  },

  async save (path, mimeType) {
    const fileName = path.slice(path.lastIndexOf('/') + 1)
    const dialog = saveDocuments({ sourceUris: [documentUrl(path)], fileName, mimeType, copy: true })
    const [saved] = await unlessCancelled(dialog)
    if (saved?.error) throw new Error(saved.error)
    return saved !== undefined
  },
}
