import { fileTypeFromTokenizer, type FileTypeResult } from 'file-type'
import type { IRandomAccessTokenizer } from 'strtok3'

const MP3 = { ext: 'mp3', mime: 'audio/mpeg' }
const WAV = { ext: 'wav', mime: 'audio/wav' }
const ARCHIVE = { ext: 'zip', mime: 'application/zip' }

/** What a file's leading bytes say that it is, if they say anything. */
export async function signatureOf (tokenizer: IRandomAccessTokenizer): Promise<FileTypeResult | undefined> {
  const bytes = new Uint8Array(4)
  await tokenizer.peekBuffer(bytes, { mayBeLess: true })
  const start = String.fromCharCode(...bytes)
  // The 64-bit WAV of field recorders, which file-type doesn't know.
  if (start === 'RF64') return WAV

  // It throws when it tries to look inside an archive, since Hermes has no DecompressionStream.
  const type = await fileTypeFromTokenizer(tokenizer).catch(() => ARCHIVE)
  tokenizer.setPosition(0)
  // Padding or a wrong size in the tag hides the audio behind it.
  if (start.startsWith('ID3')) return type ?? MP3
  // UTF-16 text starts with the same two bytes as MPEG layer 1.
  return type?.ext === 'mp1' ? undefined : type
}
