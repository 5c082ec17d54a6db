import FFT from 'fft.js'

export const SAMPLE_RATE = 11_025
export const BANDS = 24

const WINDOW_SAMPLES = 1024
const STEP_SAMPLES = WINDOW_SAMPLES / 2
const STEPS_PER_FRAME = 3

/** A frame lasts about as long as a sung syllable. */
export const FRAMES_PER_SECOND = SAMPLE_RATE / STEP_SAMPLES / STEPS_PER_FRAME

/** The power in each band of the voice's range. */
export type Frame = Float32Array

const VOICE_HZ = { from: 200, to: 5000 }

const toMel = (hertz: number): number => Math.log1p(hertz / 700)

/** The FFT bin at which each band starts, evenly spaced as the ear hears pitch. */
const BAND_EDGES = Uint16Array.from({ length: BANDS + 1 }, (_, band) => {
  const mel = toMel(VOICE_HZ.from) + (toMel(VOICE_HZ.to) - toMel(VOICE_HZ.from)) * band / BANDS
  return Math.ceil(700 * Math.expm1(mel) * WINDOW_SAMPLES / SAMPLE_RATE)
})

const HANN = Float64Array.from({ length: WINDOW_SAMPLES }, (_, at) => Math.sin(Math.PI * at / WINDOW_SAMPLES) ** 2)

const fft = new FFT(WINDOW_SAMPLES)
const windowed = new Float64Array(WINDOW_SAMPLES)
/** The real and the imaginary part of each bin, in turn. */
const bins = new Float64Array(2 * WINDOW_SAMPLES)

function addWindow (frame: Frame, pcm: DataView, firstSample: number): void {
  for (let at = 0; at < WINDOW_SAMPLES; at++) {
    windowed[at] = pcm.getInt16(2 * (firstSample + at), true) * (HANN[at] ?? 0)
  }
  fft.realTransform(bins, windowed)
  for (let band = 0; band < BANDS; band++) {
    let power = frame[band] ?? 0
    const end = 2 * (BAND_EDGES[band + 1] ?? 0)
    for (let part = 2 * (BAND_EDGES[band] ?? 0); part < end; part++) {
      const amplitude = bins[part] ?? 0
      power += amplitude * amplitude
    }
    frame[band] = power
  }
}

/** Returns a function that takes 16-bit mono PCM in chunks of any size, and gives the frames that each completes. */
export function createFramer (): (chunk: Buffer) => Frame[] {
  const frameBytes = 2 * STEPS_PER_FRAME * STEP_SAMPLES
  const overlapBytes = 2 * (WINDOW_SAMPLES - STEP_SAMPLES)
  let unread = Buffer.alloc(0)

  return chunk => {
    const frames: Frame[] = []
    unread = Buffer.concat([unread, chunk])
    while (unread.length >= frameBytes + overlapBytes) {
      const frame = new Float32Array(BANDS)
      const pcm = new DataView(unread.buffer, unread.byteOffset)
      for (let step = 0; step < STEPS_PER_FRAME; step++) addWindow(frame, pcm, step * STEP_SAMPLES)
      frames.push(frame)
      unread = unread.subarray(frameBytes)
    }
    return frames
  }
}
