import type { IAudioMetadata } from 'music-metadata'
import { z } from 'zod'
import type { AudioTags } from '@/types/tags'
import { isTimed, toLrc } from '@/utils/lyrics'
import { repairEncoding } from '../../../common/tags/fields'

// These read the native tags, because the library's own mapping misses the names that ffmpeg and iTunes write.

const LYRICS_TAG = /(^|:)(©lyr|US?LT|(un)?(synced ?)?lyrics(-.*)?)(:|$)/i
const MAX_LYRICS_LENGTH = 50_000
/** No real recording needs more, so a larger gain is damage. */
const MAX_GAIN_DB = 40
/** Sound Check gives a track's power as a multiple of this. */
const SOUND_CHECK_REFERENCE = 1000
const SYLT_MILLISECONDS = 2

const describedTextSchema = z.object({ descriptor: z.string(), text: z.string() })

const timedTextSchema = z.object({
  timeStampFormat: z.number(),
  syncText: z.array(z.object({ text: z.string(), timestamp: z.number() })),
})

const allTags = ({ native }: IAudioMetadata) => Object.values(native).flat()

/** An ID3 comment goes by its frame and its description, as in `COMM:iTunNORM`. */
function textsNamed (name: RegExp, metadata: IAudioMetadata): string[] {
  return allTags(metadata).flatMap(({ id, value }) => {
    if (typeof value === 'string') return name.test(id) ? [value] : []
    const described = describedTextSchema.safeParse(value).data
    return described && name.test(`${id}:${described.descriptor}`) ? [described.text] : []
  })
}

/** ID3's own frame for timed lyrics, as LRC. It counts milliseconds or MPEG frames. */
function timedFrames (metadata: IAudioMetadata): string[] {
  const { sampleRate = 44_100 } = metadata.format
  const frameMs = 1000 * (sampleRate < 32_000 ? 576 : 1152) / sampleRate
  return allTags(metadata).flatMap(({ id, value }) => {
    const frame = id === 'SYLT' ? timedTextSchema.safeParse(value).data : undefined
    if (!frame) return []
    const unitMs = frame.timeStampFormat === SYLT_MILLISECONDS ? 1 : frameMs
    return toLrc(frame.syncText.map(({ text, timestamp }) => ({ text, startMs: timestamp * unitMs })))
  })
}

export function lyricsOf (metadata: IAudioMetadata): string | undefined {
  const versions = [...timedFrames(metadata), ...textsNamed(LYRICS_TAG, metadata)]
    .map(text => repairEncoding(text.slice(0, MAX_LYRICS_LENGTH)).trim())
    .filter(Boolean)
  return versions.find(isTimed) ?? versions[0]
}

const plausible = (gainDb: number) => Math.abs(gainDb) <= MAX_GAIN_DB ? gainDb : undefined

function replayGain (name: RegExp, metadata: IAudioMetadata): number | undefined {
  const [text = ''] = textsNamed(name, metadata)
  return plausible(Number.parseFloat(text.replace(',', '.')))
}

/** Its first two hexadecimal numbers are the left and the right channel. */
function soundCheck (metadata: IAudioMetadata): number | undefined {
  const [text = ''] = textsNamed(/:iTunNORM$/i, metadata)
  const powers = text.trim().split(/\s+/, 2).map(digits => Number.parseInt(digits, 16))
  return plausible(10 * Math.log10(SOUND_CHECK_REFERENCE / Math.max(...powers)))
}

export const gainsOf = (metadata: IAudioMetadata): Pick<AudioTags, 'trackGainDb' | 'albumGainDb'> => ({
  trackGainDb: replayGain(/replaygain_track_gain$/i, metadata) ?? soundCheck(metadata),
  albumGainDb: replayGain(/replaygain_album_gain$/i, metadata),
})
