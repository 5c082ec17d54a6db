import { createRandom } from '../../../catalog/random'
import { fade, falloff, RATE, silence, smoothing } from './signal'

export type Instrument = (hertz: number, seconds: number) => Float32Array

const { abs, exp, floor, max, min, PI, sign, sin } = Math

const RELEASE = 0.07
/** One sample, in seconds. */
const TICK = 1 / RATE
const TABLE_SIZE = 1 << 14

const random = createRandom(1)
const SINE = Float32Array.from({ length: TABLE_SIZE }, (_, index) => sin(2 * PI * index / TABLE_SIZE))
const NOISE = Float32Array.from({ length: TABLE_SIZE }, () => random.between(-1, 1))

const sine = (turns: number): number => SINE[(turns * TABLE_SIZE) & (TABLE_SIZE - 1)] ?? 0

const noise = (index: number): number => NOISE[index & (TABLE_SIZE - 1)] ?? 0

/** Times are in seconds. */
interface Envelope {
  attack?: number
  decay: number
  /** How far the pitch wavers on a held note, as a share of it. */
  vibrato?: number
}

/** The factor that vibrato puts on the pitch. It sets in over a third of a second. */
function vibratoAt (depth: number, index: number): number {
  if (depth === 0) return 1
  const onset = min(1, 3 * index * TICK)
  return 1 + depth * onset * sine(5.5 * index * TICK)
}

interface FmVoice extends Envelope {
  ratio: number
  strike: number
  body: number
}

/** One sine wave bends another: keys, bells, flutes and horns. The bend falls from `strike + body` to `body`. */
export const fm = ({ ratio, strike, body, attack = 0.004, decay, vibrato = 0 }: FmVoice): Instrument =>
  (hertz, seconds) => {
    const sound = silence(seconds + RELEASE)
    const fading = falloff(decay)
    const mellowing = falloff(0.14)
    let phase = 0
    let level = 1
    let bend = strike
    for (let index = 0; index < sound.length; index++) {
      phase += hertz * TICK * vibratoAt(vibrato, index)
      sound[index] = level * sine(phase + (body + bend) * sine(phase * ratio))
      level *= fading
      bend *= mellowing
    }
    return fade(sound, attack, RELEASE)
  }

/** A sawtooth whose jump is rounded off, which keeps it from aliasing. */
function saw (phase: number, step: number): number {
  const place = phase - floor(phase)
  const ramp = 2 * place - 1
  const nearness = max(0, 1 - min(place, 1 - place) / step)
  return ramp - sign(ramp) * nearness * nearness
}

interface AnalogVoice extends Envelope {
  /** Where the filter starts and ends, in hertz. */
  open: number
  closed: number
  detune: number
}

/** Two detuned saws through a closing filter: pads, strings, reeds and synth leads. */
export const analog = ({ open, closed, detune, attack = 0.005, decay, vibrato = 0 }: AnalogVoice): Instrument =>
  (hertz, seconds) => {
    const sound = silence(seconds + RELEASE)
    const fading = falloff(decay)
    const closing = falloff(0.12)
    const rest = smoothing(closed)
    const step = hertz * TICK
    let sweep = smoothing(open) - rest
    let phase = 0
    let level = 1
    let filteredOnce = 0
    let filteredTwice = 0
    for (let index = 0; index < sound.length; index++) {
      phase += step * vibratoAt(vibrato, index)
      const saws = saw(phase, step) + 0.6 * saw(phase * (1 + detune) + 0.2, step)
      filteredOnce += (rest + sweep) * (saws - filteredOnce)
      filteredTwice += (rest + sweep) * (filteredOnce - filteredTwice)
      sound[index] = level * filteredTwice
      level *= fading
      sweep *= closing
    }
    return fade(sound, attack, RELEASE)
  }

/** A plucked string (Karplus-Strong): a burst that circles a delay one period long. `drive` overloads its amplifier. */
export const plucked = ({ pick, decay, drive = 1 }: { pick: number, decay: number, drive?: number }): Instrument =>
  (hertz, seconds) => {
    const sound = silence(seconds + RELEASE)
    const period = RATE / hertz
    const whole = floor(period - 0.25)
    const part = period - 0.25 - whole
    const feedback = exp(-1 / (decay * hertz))
    const burst = whole + 2
    for (let index = 0; index < burst; index++) {
      const tone = 0.8 * sine(index / period) + 0.4 * sine(2 * index / period)
      sound[index] = tone + pick * (noise(index) - noise(index + 3))
    }
    for (let index = burst, before = 0; index < sound.length; index++) {
      const delayed = (1 - part) * (sound[index - whole] ?? 0) + part * (sound[index - whole - 1] ?? 0)
      sound[index] = feedback * (0.75 * delayed + 0.25 * before)
      before = delayed
    }
    for (let index = 0; index < sound.length; index++) {
      const value = sound[index] ?? 0
      sound[index] = value * drive / (1 + abs(value) * (drive - 1) * 1.4)
    }
    return fade(sound, 0.001, RELEASE)
  }

interface Drum {
  /** The skin's pitch falls `from` one frequency `to` another. */
  skin?: { from: number, to: number, decay: number, level: number }
  /** Noise between two frequencies. */
  rattle?: { low: number, high: number, decay: number, level: number }
}

const NO_SKIN = { from: 0, to: 0, decay: 0, level: 0 }
const NO_RATTLE = { low: 0, high: 0, decay: 0, level: 0 }

export function strike ({ skin = NO_SKIN, rattle = NO_RATTLE }: Drum): Float32Array {
  const [low, high] = [smoothing(rattle.low), smoothing(rattle.high)]
  let [phase, belowLow, belowHigh] = [0, 0, 0]
  const sound = silence(5 * max(skin.decay, rattle.decay)).map((_, index) => {
    const time = (index + 1) * TICK
    phase += (skin.to + (skin.from - skin.to) * exp(-4 * time / skin.decay)) * TICK
    belowHigh += high * (noise(index) - belowHigh)
    belowLow += low * (belowHigh - belowLow)
    const tone = skin.level * sine(phase) * exp(-time / skin.decay)
    const hiss = rattle.level * (belowHigh - belowLow) * exp(-time / rattle.decay)
    return tone + hiss
  })
  return fade(sound, 0.0005, 0.01)
}
