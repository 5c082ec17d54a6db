import { cycle } from '../../../catalog/random'

export const STEPS_PER_BAR = 16

/** A scale in semitones, and four-bar progressions of its degrees, where 0 is the tonic. */
export interface Mode {
  scale: number[]
  progressions: number[][]
}

const MAJOR = [0, 2, 4, 5, 7, 9, 11]
const MINOR = [0, 2, 3, 5, 7, 8, 10]

export const MODES = {
  major: {
    scale: MAJOR,
    progressions: [[0, 4, 5, 3], [5, 3, 0, 4], [0, 5, 3, 4], [3, 0, 4, 5], [0, 2, 3, 4], [3, 4, 2, 5]],
  },
  threeChords: { scale: MAJOR, progressions: [[0, 3, 0, 4], [0, 0, 3, 4], [3, 0, 4, 0], [0, 4, 3, 0]] },
  turnaround: { scale: MAJOR, progressions: [[1, 4, 0, 5], [2, 5, 1, 4], [0, 5, 1, 4], [3, 2, 1, 0]] },
  minor: { scale: MINOR, progressions: [[0, 5, 2, 6], [0, 6, 5, 6], [0, 3, 5, 4], [5, 6, 0, 0], [0, 2, 6, 3]] },
  dorian: { scale: [0, 2, 3, 5, 7, 9, 10], progressions: [[0, 3, 0, 3], [0, 6, 3, 0], [0, 2, 3, 0], [0, 0, 6, 0]] },
  mixolydian: { scale: [0, 2, 4, 5, 7, 9, 10], progressions: [[0, 6, 3, 0], [0, 0, 6, 0], [0, 3, 6, 3]] },
  harmonicMinor: { scale: [0, 2, 3, 5, 7, 8, 11], progressions: [[0, 3, 4, 0], [0, 5, 3, 4], [3, 0, 4, 0]] },
  bhairavi: { scale: [0, 1, 3, 5, 7, 8, 10], progressions: [[0, 1, 0, 6], [0, 0, 1, 0], [3, 2, 1, 0]] },
} satisfies Record<string, Mode>

/** Degrees carry on into the octaves above and below. */
export function toSemitones (scale: number[], degree: number): number {
  const octave = Math.floor(degree / scale.length)
  return cycle(scale, degree) + 12 * octave
}

/** The note of the triad on `root` that is nearest to `degree`, other than `avoided`. */
export function nearestChordTone (degree: number, root: number, avoided?: number): number {
  const isInChord = (candidate: number) => [0, 2, 4].some(interval => (candidate - root - interval) % 7 === 0)
  const nearestFirst = [0, -1, 1, -2, 2].map(move => degree + move)
  return nearestFirst.find(candidate => candidate !== avoided && isInChord(candidate)) ?? degree
}

/** Reads a bar of sixteenths such as `x--.x-..`: a symbol starts a note, `-` holds it and `.` is a rest. */
export function readBar (pattern: string): Array<{ symbol: string, step: number, length: number }> {
  const notes = [...pattern.matchAll(/[^.-]-*/g)]
  return notes.map(note => ({ symbol: note[0].charAt(0), step: note.index, length: note[0].length }))
}
