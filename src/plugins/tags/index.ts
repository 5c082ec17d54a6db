import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata'
import type { AudioFormat } from '@/types/localTrack'
import type { TagReader } from '@/types/tags'
import { coverOf, textFields } from '../../../common/tags/fields'
import { BudgetTokenizer } from './BudgetTokenizer'
import { signatureOf } from './signature'

// Recorders and encoders stamp an M4A with any brand of the MP4 family.
const FORMATS: Partial<Record<string, AudioFormat>> = { mp3: 'mp3', wav: 'wav', m4a: 'm4a', m4b: 'm4a', m4v: 'm4a', mp4: 'm4a', mov: 'm4a', '3gp': 'm4a' }
const OTHER_AUDIO = /^audio\/|^video\/webm$/

/** Only an MP3 can lack a signature. Any bytes hold a few seeming frames by chance, so it has to show this much. */
const MIN_UNSIGNED_MS = 1000

/** If the parser gives up, this keeps what it had found by then. */
async function parse (tokenizer: BudgetTokenizer): Promise<IAudioMetadata | undefined> {
  let soFar: IAudioMetadata | undefined
  return parseFromTokenizer(tokenizer, { duration: true, observer: event => { soFar = event.metadata } }).catch(() => soFar)
}

export const readTags: TagReader = async source => {
  const tokenizer = new BudgetTokenizer(source)
  const type = await signatureOf(tokenizer)
  const format = FORMATS[type?.ext ?? 'mp3']
  if (type && !format && !OTHER_AUDIO.test(type.mime)) return undefined

  // The path chooses the parser.
  tokenizer.fileInfo.path = `audio.${format ?? type?.ext}`
  const metadata = await parse(tokenizer)
  const durationMs = Math.round((metadata?.format.duration ?? 0) * 1000)
  if (!type && !(durationMs >= MIN_UNSIGNED_MS)) return undefined
  if (!metadata) return { format }

  return {
    format,
    ...textFields(metadata.common),
    durationMs: Number.isFinite(durationMs) && durationMs > 0 && !tokenizer.endedEarly ? durationMs : undefined,
    cover: tokenizer.hasGap ? undefined : await coverOf(metadata.common),
  }
}
