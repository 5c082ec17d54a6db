import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata'
import type { Log } from '@/types/log'
import type { AudioTags, ByteSource } from '@/types/tags'
import { coverOf, tagFields } from '../../../common/tags/fields'
import { BudgetTokenizer } from './BudgetTokenizer'
import { detectContainer, FORMATS, leadingText, unusualCodec } from './format'
import { gainsOf, lyricsOf } from './playerTags'

/** Anything shorter is a header and a stray frame. */
const MIN_SOUND_SECONDS = 0.05
const ID3_HEADER_BYTES = 10

type Parsed = IAudioMetadata | undefined

const hasSound = ({ format }: IAudioMetadata) => format.hasAudio && (format.duration ?? 0) >= MIN_SOUND_SECONDS

/** The parser gives up on some damaged files that play, so the result is what it had found by its end. */
async function parseFrom (position: number, tokenizer: BudgetTokenizer, log: Log): Promise<Parsed> {
  let found: Parsed
  const observer = (event: { metadata: IAudioMetadata }) => { found = event.metadata }
  tokenizer.setPosition(position)
  await parseFromTokenizer(tokenizer, { duration: true, observer }).catch(error => log.error('reading tags', error))
  tokenizer.throwIfUnreadable()
  return found
}

/** A damaged ID3 tag can hide the sound behind it, which then shows when the file is read as if it had no tag. */
async function parsePastTag (tokenizer: BudgetTokenizer, log: Log): Promise<Parsed> {
  const hasTag = tokenizer.fileInfo.size > ID3_HEADER_BYTES && (await leadingText(tokenizer)).startsWith('ID3')
  return hasTag ? parseFrom(ID3_HEADER_BYTES, tokenizer, log) : undefined
}

export async function readTags (source: ByteSource, log: Log): Promise<AudioTags | undefined> {
  const tokenizer = new BudgetTokenizer(source)
  const container = await detectContainer(tokenizer)
  const format = FORMATS[container]

  // The path chooses the parser. There is none for a file that is not audio.
  tokenizer.fileInfo.path = `audio.${format ?? container}`
  const whole = await parseFrom(0, tokenizer, log)
  const sound = whole && hasSound(whole) ? whole : await parsePastTag(tokenizer, log)
  if (!sound || !hasSound(sound)) return undefined

  const tags = whole ?? sound
  const durationMs = Math.round((sound.format.duration ?? 0) * 1000)
  return {
    format,
    codec: unusualCodec(sound.format, format),
    durationMs: Number.isFinite(durationMs) && !tokenizer.endedEarly ? durationMs : undefined,
    ...tagFields(tags),
    ...gainsOf(tags),
    lyrics: lyricsOf(tags),
    cover: tokenizer.hasGap ? undefined : await coverOf(tags.common),
  }
}
