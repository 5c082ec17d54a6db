import { fileTypeFromTokenizer } from 'file-type'
import type { IFormat } from 'music-metadata'
import type { IRandomAccessTokenizer } from 'strtok3'
import type { AudioFormat } from '@/types/localTrack'

/** By container. Recorders and encoders stamp an M4A with any brand of the MP4 family. */
export const FORMATS: Partial<Record<string, AudioFormat>> = {
  mp3: 'mp3', mp2: 'mp3', wav: 'wav', m4a: 'm4a', m4b: 'm4a', m4v: 'm4a', mp4: 'm4a', mov: 'm4a', '3gp': 'm4a',
}

/** As the parser names them. 65534 is the PCM of a WAV with more than 16 bits or two channels. */
const USUAL_CODECS: Record<AudioFormat, RegExp> = { mp3: /Layer 3/, wav: /^PCM|FLOAT|65534/, m4a: /AAC/ }

const CODEC_NAMES: Array<[parsed: RegExp, name: string]> = [
  [/layer ?3/i, 'MP3'],
  [/layer 2/i, 'MP2'],
  [/flac/i, 'FLAC'],
  [/opus/i, 'Opus'],
  [/vorbis/i, 'Vorbis'],
  [/windows media/i, 'WMA'],
  [/adpcm/i, 'ADPCM'],
  [/ec-3/, 'E-AC-3'],
  [/samr|sawb/, 'AMR'],
  [/drms|enca/, 'DRM'],
]

export async function leadingText (tokenizer: IRandomAccessTokenizer): Promise<string> {
  const bytes = new Uint8Array(4)
  await tokenizer.peekBuffer(bytes, { position: 0, mayBeLess: true })
  return String.fromCharCode(...bytes)
}

/** The extension that a file's leading bytes call for. Only an MP3 can lack a signature. */
export async function detectContainer (tokenizer: IRandomAccessTokenizer): Promise<string> {
  // The 64-bit WAV of field recorders, which file-type doesn't know.
  if (await leadingText(tokenizer) === 'RF64') return 'wav'

  const [detected] = await Promise.allSettled([fileTypeFromTokenizer(tokenizer)])
  // It fails when it looks inside an archive, since Hermes has no DecompressionStream.
  return detected.status === 'rejected' ? 'zip' : detected.value?.ext ?? 'mp3'
}

export function unusualCodec (parsed: IFormat, format: AudioFormat | undefined): string | undefined {
  const codec = parsed.trackInfo.find(track => track.audio)?.codecName ?? parsed.codec
  if (!codec || (format && USUAL_CODECS[format].test(codec))) return undefined
  return CODEC_NAMES.find(([pattern]) => pattern.test(codec))?.[1] ?? codec.replace(/[<>]/g, '')
}
