import { setImmediate as letOthersRun } from 'node:timers/promises'
import { DRUMS, INSTRUMENTS } from './instruments'
import type { Score, Track } from './score'
import { silence, toSamples } from './signal'

const { min, round, sqrt } = Math

/** Each part is brought to this average level, whatever its instrument. A drum hit peaks at about 1. */
const LEVELS = { bass: 0.2, chords: 0.15, tune: 0.21 }
const MASTER_LEVEL = 0.16
const CEILING = 0.9 * 0x7fff
const ROOM_ECHOES = [0.037, 0.059]

/** What runs past the loop's end comes round to its start, so that the join can't be heard. */
function add (loop: Float32Array, sound: Float32Array, start: number, gain: number): void {
  const fits = min(sound.length, loop.length - start)
  for (let index = 0; index < fits; index++) {
    loop[start + index] = (loop[start + index] ?? 0) + gain * (sound[index] ?? 0)
  }
  if (fits < sound.length) add(loop, sound.subarray(fits), 0, gain)
}

function energyOf (sound: Float32Array): number {
  let energy = 0
  for (let index = 0; index < sound.length; index++) energy += (sound[index] ?? 0) * (sound[index] ?? 0)
  return energy
}

/** A track has few distinct notes, so each is synthesised once. */
function addTrack (loop: Float32Array, { instrument, notes }: Track, level: number): void {
  const takes = new Map<string, { sound: Float32Array, energy: number }>()
  const played = notes.map(({ at, hertz, seconds }) => {
    const key = `${round(hertz)} ${toSamples(seconds)}`
    let take = takes.get(key)
    if (!take) {
      const sound = INSTRUMENTS[instrument](hertz, seconds)
      take = { sound, energy: energyOf(sound) }
      takes.set(key, take)
    }
    return { at, ...take }
  })
  const gain = level / sqrt(played.reduce((sum, { energy }) => sum + energy, 0) / loop.length)
  for (const { at, sound } of played) add(loop, sound, toSamples(at), gain)
}

function addEcho (loop: Float32Array, seconds: number, feedback: number): void {
  const delay = toSamples(seconds)
  add(loop, loop.subarray(0, -delay), delay, feedback)
}

/** Gives every song the same loudness, and rounds peaks off below the ceiling. */
function master (loop: Float32Array): Int16Array {
  const gain = MASTER_LEVEL / sqrt(energyOf(loop) / loop.length)
  const samples = new Int16Array(loop.length)
  for (let index = 0; index < loop.length; index++) {
    const value = gain * (loop[index] ?? 0)
    samples[index] = CEILING * value / sqrt(1 + value * value)
  }
  return samples
}

/** Pauses between parts, so that the server keeps answering. */
export async function mixLoop (score: Score): Promise<Int16Array> {
  const loop = silence(score.seconds)
  addTrack(loop, score.tune, LEVELS.tune)
  addEcho(loop, score.beat, 0.18)
  await letOthersRun()
  addTrack(loop, score.chords, LEVELS.chords)
  for (const seconds of ROOM_ECHOES) addEcho(loop, seconds, 0.2)
  await letOthersRun()
  addTrack(loop, score.bass, LEVELS.bass)
  for (const { at, drum, level } of score.hits) add(loop, DRUMS[drum], toSamples(at), level)
  await letOthersRun()
  return master(loop)
}
