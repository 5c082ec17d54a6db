/** Samples a second: enough for cymbals, while a preview stays under 2 MB. */
export const RATE = 24_000

export const toSamples = (seconds: number): number => Math.round(seconds * RATE)

export const silence = (seconds: number): Float32Array => new Float32Array(toSamples(seconds))

/** The factor, applied at each sample, that takes a level down to 37% in `seconds`. */
export const falloff = (seconds: number): number => Math.exp(-1 / (seconds * RATE))

/** The coefficient of a one-pole low-pass filter. */
export const smoothing = (hertz: number): number => 1 - Math.exp(-2 * Math.PI * hertz / RATE)

type Samples = Float32Array | Int16Array

/** Ramps both ends in place, since a sound that starts or stops at full level clicks. */
export function fade<Sound extends Samples> (sound: Sound, inSeconds: number, outSeconds: number): Sound {
  const rise = Math.min(toSamples(inSeconds), sound.length)
  const fall = Math.min(toSamples(outSeconds), sound.length)
  for (let index = 0; index < rise; index++) {
    sound[index] = (sound[index] ?? 0) * index / rise
  }
  for (let index = sound.length - fall; index < sound.length; index++) {
    sound[index] = (sound[index] ?? 0) * (sound.length - index) / fall
  }
  return sound
}
