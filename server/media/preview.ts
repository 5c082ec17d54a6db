import { buffer } from 'node:stream/consumers'
import { type Analysis, NOT_AUDIO } from './audio'
import type { MediaBatch } from './batch'
import { audioInput, runFfmpeg } from './ffmpeg'

export const PREVIEW_SECONDS = { min: 5, default: 30, max: 90 }

/** A file of 45 s is a clip already. An encoder pads it a little. */
const MAX_CLIP_MS = 45_200
/** However long previews are asked to be, a song is never published whole. */
const MAX_SHARE_OF_SONG = 0.75
const FADE_MS = { in: 200, out: 1000 }

const TARGET_LUFS = -16
/** What the meter reads when it hears nothing. */
const SILENT_LUFS = -70
/** Leaves room for the peaks that encoding adds. */
const CEILING_DB = -3
const MAX_MEASUREMENTS = 4

/** MP3 at a constant rate plays everywhere from its first bytes, and needs no index to seek. */
const ENCODING = ['-c:a', 'libmp3lame', '-b:a', '112k', '-id3v2_version', '0', '-write_xing', '0', '-f', 'mp3']

/** The part of a song that becomes its preview. A clip has none, and is kept whole. */
interface Excerpt {
  startMs: number
  lengthMs: number
}

export const isClip = ({ durationMs }: { durationMs: number }): boolean => durationMs <= MAX_CLIP_MS

export function chooseExcerpt (song: Analysis, previewSeconds: number, chosenStartMs?: number): Excerpt | undefined {
  if (isClip(song) && !chosenStartMs) return undefined

  const startMs = chosenStartMs ?? song.hookMs
  const restMs = song.durationMs - startMs
  if (restMs < FADE_MS.in + FADE_MS.out) throw new Error('ends before its preview_start')
  if (isClip(song)) return { startMs, lengthMs: restMs }
  return { startMs, lengthMs: Math.min(1000 * previewSeconds, restMs, Math.round(MAX_SHARE_OF_SONG * song.durationMs)) }
}

/** The arguments that give the excerpt as it will be heard, and pass it through further filters. */
function excerptArgs (path: string, excerpt: Excerpt | undefined, filters: string[]): string[] {
  const stereo = 'aformat=sample_fmts=fltp:sample_rates=44100:channel_layouts=stereo'
  if (!excerpt) return [...audioInput(path), '-af', [stereo, ...filters].join()]

  const fadeIn = `afade=in:d=${FADE_MS.in}ms`
  const fadeOut = `afade=out:st=${excerpt.lengthMs - FADE_MS.out}ms:d=${FADE_MS.out}ms`
  const range = ['-ss', `${excerpt.startMs}ms`, '-t', `${excerpt.lengthMs}ms`]
  return [...range, ...audioInput(path), '-af', [stereo, fadeIn, fadeOut, ...filters].join()]
}

const levelFilters = (gainDb: number): string[] =>
  [`volume=${gainDb.toFixed(1)}dB`, `alimiter=limit=${CEILING_DB}dB:level=false`]

async function measure (path: string, excerpt: Excerpt | undefined, filters: string[]) {
  const args = [...excerptArgs(path, excerpt, [...filters, 'ebur128=peak=sample:framelog=verbose']), '-f', 'null', '-']
  const { log } = await runFfmpeg({ args, read: buffer, fault: NOT_AUDIO })
  const summary = log.slice(log.lastIndexOf('Summary:'))
  return { lufs: Number(/I: +(\S+)/.exec(summary)?.[1]), peakDb: Number(/Peak: +(\S+)/.exec(summary)?.[1]) }
}

/** Where the limiter has to hold peaks down it takes loudness away too, so such a sound is measured again. */
async function findGain (path: string, excerpt: Excerpt | undefined): Promise<number> {
  let gainDb = 0
  for (let round = 0; round < MAX_MEASUREMENTS; round++) {
    const { lufs, peakDb } = await measure(path, excerpt, round === 0 ? [] : levelFilters(gainDb))
    if (!(lufs > SILENT_LUFS)) break
    const missingDb = TARGET_LUFS - lufs
    gainDb += missingDb
    if (peakDb + missingDb < CEILING_DB + 0.5) break
  }
  return gainDb
}

/** Resolves to the preview's address. One that was made before is not made again. */
export function addPreview (media: MediaBatch, song: { path: string, audioHash: string }, excerpt?: Excerpt) {
  const recipe = [song.audioHash, excerpt, FADE_MS, TARGET_LUFS, ENCODING]
  return media.add(recipe, 'mp3', async () => {
    const filters = levelFilters(await findGain(song.path, excerpt))
    const args = [...excerptArgs(song.path, excerpt, filters), ...ENCODING, 'pipe:1']
    return (await runFfmpeg({ args, read: buffer, fault: NOT_AUDIO })).output
  })
}
