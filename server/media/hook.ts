// Finds where a song's refrain starts.
//
// 1. Each frame is reduced to how its spectrum differs from the second around it. Held chords cancel out, and what is
//    left follows the syllables, so two verses over one backing differ where two refrains agree.
// 2. Each phrase is scored by how closely it is repeated elsewhere.
// 3. A loud phrase whose spectrum keeps moving scores more, which tells a sung refrain from a riff.
// 4. A phrase that follows a repeated one scores less, which favours the refrain's first line.
import { BANDS, type Frame, FRAMES_PER_SECOND } from './spectrum'

const framesIn = (seconds: number): number => Math.round(seconds * FRAMES_PER_SECOND)

const PHRASE = framesIn(8)
/** A closer repeat is a loop in the backing. */
const MIN_REPEAT_DISTANCE = framesIn(20)
const VOICE_WEIGHT = 0.4
const LEAD_IN_WEIGHT = 0.15
/** Both are shares of the song's mean power. */
const SILENCE = 0.001
const NOISE_FLOOR = 0.0001

const sum = (values: Float32Array): number => values.reduce((total, value) => total + value, 0)
const mean = (values: Float32Array): number => sum(values) / values.length

/** In standard deviations from the mean, so that measures of different kinds can be added. */
function standardize (values: Float32Array): Float32Array {
  const middle = mean(values)
  const deviation = Math.sqrt(mean(values.map(value => (value - middle) ** 2)))
  return values.map(value => (value - middle) / (deviation || 1))
}

/** The sum of the `width` values that start at each place. */
function movingSums (values: Float32Array, width: number): Float32Array {
  const sums = new Float32Array(values.length)
  let total = 0
  for (let at = values.length - 1; at >= 0; at--) {
    total += values[at] ?? 0
    if (at + width < values.length) total -= values[at + width] ?? 0
    sums[at] = total
  }
  return sums
}

function spectralChanges (frames: Frame[], floor: number): Frame[] {
  const shapes = frames.map(frame => {
    const levels = frame.map(power => Math.log(power + floor))
    const level = mean(levels)
    return levels.map(value => value - level)
  })
  const reach = framesIn(0.5)
  return shapes.map((shape, at) => {
    const around = shapes.slice(Math.max(0, at - reach), at + reach + 1)
    const usual = (band: number) => around.reduce((total, other) => total + (other[band] ?? 0), 0) / around.length
    return shape.map((value, band) => value - usual(band))
  })
}

function dot (first: Frame, second: Frame): number {
  let total = 0
  for (let band = 0; band < first.length; band++) total += (first[band] ?? 0) * (second[band] ?? 0)
  return total
}

/** For the phrase that starts at each frame, how like it the closest other phrase is. */
function bestRepeats (directions: Frame[]): Float32Array {
  const best = new Float32Array(directions.length)
  for (let distance = MIN_REPEAT_DISTANCE; distance < directions.length; distance++) {
    const likeness = new Float32Array(directions.length - distance)
    for (let at = 0; at < likeness.length; at++) {
      const earlier = directions[at]
      const later = directions[at + distance]
      if (earlier && later) likeness[at] = dot(earlier, later)
    }
    const phrases = movingSums(likeness, PHRASE)
    for (let at = 0; at < phrases.length; at++) {
      const phrase = phrases[at] ?? 0
      if (phrase > (best[at] ?? 0)) best[at] = phrase
      if (phrase > (best[at + distance] ?? 0)) best[at + distance] = phrase
    }
  }
  return best
}

/** Where a preview of this length should start, in seconds. Silence has no better place than its beginning. */
export function findHook (frames: Frame[], previewSeconds: number): number {
  const powers = Float32Array.from(frames, sum)
  const meanPower = mean(powers)
  const starts = frames.length - framesIn(previewSeconds)
  if (starts <= 0 || meanPower === 0) return 0

  const changes = spectralChanges(frames, meanPower * NOISE_FLOOR / BANDS)
  const movements = Float32Array.from(changes, change => Math.sqrt(dot(change, change)))
  const directions = changes.map((change, at) => change.map(value => value / (movements[at] || 1)))
  const levels = powers.map(power => Math.log(power + meanPower * SILENCE))

  const compare = (phrases: Float32Array) => standardize(phrases.subarray(0, starts))
  const repeat = compare(bestRepeats(directions))
  const loudness = compare(movingSums(levels, PHRASE))
  const movement = compare(movingSums(movements, PHRASE))

  // A preview opens on sound, and holds nearly as much of it as any could.
  const isAudible = powers.map(power => Number(power > meanPower * SILENCE))
  const audibleFrames = movingSums(isAudible, framesIn(previewSeconds)).subarray(0, starts)
  const mostAudible = Math.max(...audibleFrames)

  let best = { start: audibleFrames.lastIndexOf(mostAudible), score: -Infinity }
  for (const [start, audible] of audibleFrames.entries()) {
    if (!isAudible[start] || audible < 0.9 * mostAudible) continue
    const voice = (loudness[start] ?? 0) + (movement[start] ?? 0)
    const score = (repeat[start] ?? 0) + VOICE_WEIGHT * voice - LEAD_IN_WEIGHT * (repeat[start - PHRASE] ?? 0)
    if (score > best.score) best = { start, score }
  }
  return best.start / FRAMES_PER_SECOND
}
