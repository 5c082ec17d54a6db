import { openAsBlob } from 'node:fs'
import { fileTypeFromBlob } from 'file-type'
import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata'
import { fromBlob } from 'strtok3'
import { frontPicture, type TagFields, tagFields } from '../../common/tags/fields'

interface FileTags {
  /** What the bytes are, as a file extension. */
  format: string
  fields: TagFields
  picture?: Uint8Array
}

/** Song ids are derived from the format, so these must stay. An MP3 need not start with a signature. */
const FORMATS: Partial<Record<string, string>> = {
  mp1: 'mp3',
  m4b: 'm4a',
  m4v: 'm4a',
  mp4: 'm4a',
  mov: 'm4a',
  '3gp': 'm4a',
}

async function formatOf (file: Blob): Promise<string> {
  // file-type doesn't know the 64-bit WAV of field recorders.
  if (await file.slice(0, 4).text() === 'RF64') return 'wav'
  const extension = (await fileTypeFromBlob(file))?.ext ?? 'mp3'
  return FORMATS[extension] ?? extension
}

/** Reads the tags of a file that is known to be audio. If they are damaged, it keeps those before the damage. */
export async function readFileTags (path: string, onDamage: (error: unknown) => void): Promise<FileTags> {
  const file = await openAsBlob(path)
  const format = await formatOf(file)
  // The path chooses the parser.
  const tokenizer = fromBlob(file, { fileInfo: { path: `audio.${format}` } })

  let metadata: IAudioMetadata | undefined
  await parseFromTokenizer(tokenizer, { observer: event => { metadata = event.metadata } }).catch(onDamage)
  if (!metadata) return { format, fields: {} }
  return { format, fields: tagFields(metadata), picture: frontPicture(metadata.common) }
}
