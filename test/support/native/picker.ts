// @react-native-documents/picker on the disk of ./fs, with the quirks of whichever platform `Platform.OS` names.
import { Platform } from 'react-native'
import { disk, TemporaryDirectoryPath } from './fs'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = error => typeof error === 'object' && error !== null && 'code' in error

export const types = {
  get audio () { return Platform.OS === 'ios' ? 'public.audio' : 'audio/*' },
  get allFiles () { return Platform.OS === 'ios' ? 'public.item' : '*/*' },
}

/** What a test sees and sets. A dialog that has been given no answer is cancelled. */
export const picker = {
  /** A list of `{ name, content, reported }` for `pick`, `{ error }` for `saveDocuments`, or an error to throw. */
  answer: undefined,
  lastOptions: undefined,
  saved: undefined,
}

let picks = 0

function takeAnswer (options) {
  const { answer } = picker
  Object.assign(picker, { answer: undefined, lastOptions: options })
  if (answer instanceof Error) throw answer
  if (!answer) throw Object.assign(new Error('The dialog was cancelled'), { code: errorCodes.OPERATION_CANCELED })
  return answer
}

export const pick = async options => takeAnswer(options).map(({ name, content, reported }) => {
  const folder = Platform.OS === 'ios' ? `${TemporaryDirectoryPath}/Inbox/${picks++}` : `content://documents/${picks++}`
  const escaped = `${folder}/${encodeURIComponent(name)}`
  disk.files.set(Platform.OS === 'ios' ? `${folder}/${name}` : escaped, Buffer.from(content))
  const uri = Platform.OS === 'ios' ? `file://${escaped}` : escaped
  return { uri, name, size: content.length, error: null, ...reported }
})

export async function saveDocuments (options) {
  const { error = null } = takeAnswer(options)
  const path = decodeURIComponent(options.sourceUris[0].replace(/^file:\/\//, ''))
  picker.saved = disk.files.get(path)
  if (Platform.OS === 'ios' && !options.copy) disk.files.delete(path)
  return [{ uri: 'content://documents/saved', name: options.fileName, error }]
}
