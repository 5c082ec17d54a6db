import type { GenreId } from '../../../../common/feeds/genres'
import { mixLoop } from './mixer'
import { writeScore } from './score'
import { fade, toSamples } from './signal'
import { toWav } from './wav'

interface Clip {
  genre: GenreId
  seed: number
  seconds: number
}

const FADE_IN_SECONDS = 0.002
const FADE_OUT_SHARE = 0.04

/** Plays the song's loop for the clip's length. `entry` is where it starts, as a share of the loop. */
async function record ({ genre, seed, seconds }: Clip, entry: number): Promise<Buffer> {
  const loop = await mixLoop(writeScore(genre, seed))
  const samples = new Int16Array(toSamples(seconds))
  for (let filled = 0, from = Math.round(entry * loop.length); filled < samples.length; from = 0) {
    const pass = loop.subarray(from, from + samples.length - filled)
    samples.set(pass, filled)
    filled += pass.length
  }
  return toWav(fade(samples, FADE_IN_SECONDS, seconds * FADE_OUT_SHARE))
}

/** Starts on the chorus. */
export const recordPreview = (clip: Clip): Promise<Buffer> => record(clip, 0)

/** Starts on the verse. */
export const recordFullSong = (clip: Clip): Promise<Buffer> => record(clip, 0.5)
