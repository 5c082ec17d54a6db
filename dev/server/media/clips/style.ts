import type { DrumName, InstrumentName } from './instruments'
import type { MODES } from './theory'

/** A song picks one instrument and one bar. In a bar, `x` is the chord and a digit is an interval above its root. */
export interface Part {
  on: InstrumentName[]
  bars: string[]
}

/** What makes a genre sound like itself. */
export interface Style {
  tempo: [slowest: number, fastest: number]
  /** Delays every second eighth or sixteenth. */
  swing?: 'eighths' | 'sixteenths'
  modes: Array<keyof typeof MODES>
  /** A chord's intervals, where it is not a plain triad. */
  voicing?: number[]
  /** `x` is a hit, and `o` a soft one. The verse leaves the last drum out. */
  drums: Array<[DrumName, ...bars: string[]]>
  bass: Part
  chords: Part
  tune: Part
}

// Rhythms for tunes.
export const SUNG = [
  'x-x-x--x--x-x---',
  'x--x--x-x---x-x-',
  'x---x-x-x--x----',
  'x-x-x-x---x-x---',
  'x--x--x---x-x-..',
  'x-x---x-x-x---..',
]
export const SPACIOUS = [
  'x-----x-x-------',
  'x---x---x--x----',
  'x--x--x-----x---',
  'x-------x-x-x---',
  'x---..x-x-x-----',
]
export const BUSY = [
  'x-xx-xx-x-x-x-x-',
  'x.x.xx.x.xx.x-x-',
  'xx.xx.x-x-xxx-..',
  'x-x-xxx-x--xx-x-',
  'x..x..x.x.xx.xx-',
]
export const ORNAMENTED = [
  'x---xxx-x---xxx-',
  'x--xxxx---x-x---',
  'x-xxx---x-xxx---',
  'xxx---x-x--xxx--',
  'x-----xxx-x-x---',
]
