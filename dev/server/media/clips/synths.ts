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
interface Shape {
  attack?: number
  decay: number
  /** How far the pitch wavers on a held note, as a share of it. */
  vibrato?: number
}

const waver = (depth: number, index: number): number => depth === 0 ? 1 : 1 + depth * min(1, 3 * index * TICK) * sine(5.5 * index * TICK)

/** One sine wave bends another: keys, bells, flutes and horns. The bend falls from `strike + body` to `body`. */
export const fm = ({ ratio, strike, body, attack = 0.004, decay, vibrato = 0 }: Shape & { ratio: number, strike: number, body: number }): Instrument =>
  (hertz, seconds) => {
    const sound = silence(seconds + RELEASE)
    const fading = falloff(decay)
    const mellowing = falloff(0.14)
    for (let index = 0, phase = 0, level = 1, bend = strike; index < sound.length; index++, level *= fading, bend *= mellowing) {
      phase += hertz * TICK * waver(vibrato, index)
      sound[index] = level * sine(phase + (body + bend) * sine(phase * ratio))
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

/** Two detuned saws through a closing filter: pads, strings, reeds and synth leads. `open` and `closed` are in hertz. */
export const analog = ({ open, closed, detune, attack = 0.005, decay, vibrato = 0 }: Shape & { open: number, closed: number, detune: number }): Instrument =>
  (hertz, seconds) => {
    const sound = silence(seconds + RELEASE)
    const fading = falloff(decay)
    const closing = falloff(0.12)
    const rest = smoothing(closed)
    const step = hertz * TICK
    let sweep = smoothing(open) - rest
    for (let index = 0, phase = 0, level = 1, once = 0, twice = 0; index < sound.length; index++, level *= fading, sweep *= closing) {
      phase += step * waver(vibrato, index)
      once += (rest + sweep) * (saw(phase, step) + 0.6 * saw(phase * (1 + detune) + 0.2, step) - once)
      twice += (rest + sweep) * (once - twice)
      sound[index] = level * twice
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
    for (let index = 0; index < burst; index++) sound[index] = 0.8 * sine(index / period) + 0.4 * sine(2 * index / period) + pick * (noise(index) - noise(index + 3))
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

export function strike ({ skin = { from: 0, to: 0, decay: 0, level: 0 }, rattle = { low: 0, high: 0, decay: 0, level: 0 } }: Drum): Float32Array {
  const [low, high] = [smoothing(rattle.low), smoothing(rattle.high)]
  let [phase, belowLow, belowHigh] = [0, 0, 0]
  const sound = silence(5 * max(skin.decay, rattle.decay)).map((_, index) => {
    const time = (index + 1) * TICK
    phase += (skin.to + (skin.from - skin.to) * exp(-4 * time / skin.decay)) * TICK
    belowHigh += high * (noise(index) - belowHigh)
    belowLow += low * (belowHigh - belowLow)
    return skin.level * sine(phase) * exp(-time / skin.decay) + rattle.level * (belowHigh - belowLow) * exp(-time / rattle.decay)
  })
  return fade(sound, 0.0005, 0.01)
}
