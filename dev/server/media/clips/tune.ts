import { cycle, type Random } from '../../../catalog/random'
import { nearestChordTone, readBar, STEPS_PER_BAR } from './theory'

/** Times are in sixteenths, and the pitch is a degree of the scale. */
export interface Note {
  step: number
  length: number
  degree: number
}

const STRIDES = [1, 1, 1, 2]
const TURNING_CHANCE = 0.25
const REACH = 4
const CADENCES = ['x-x-x---------..', 'x---x---------..', 'x-----x-------..']

/** A bar's rhythm, with a line that mostly moves by step and turns back at the edge of its range. */
function inventMotif (rhythm: string, centre: number, random: Random): Note[] {
  let degree = centre + random.int(-2, 2)
  let direction = random.pick([-1, 1])
  return readBar(rhythm).map(({ step, length }) => {
    const stride = random.pick(STRIDES)
    if (random.chance(TURNING_CHANCE)) direction = -direction
    if (Math.abs(degree + direction * stride - centre) > REACH) direction = -direction
    degree += direction * stride
    return { step, length, degree }
  })
}

/** Moves a motif so that it comes to rest on the chord's root. */
function resolve (motif: Note[], root: number): Note[] {
  const { degree: last } = cycle(motif, -1)
  const shift = root + 7 * Math.round((last - root) / 7) - last
  return motif.map(note => ({ ...note, degree: note.degree + shift }))
}

/** Puts stressed notes on the chord, without flattening the line into one repeated note. */
function harmonise (motif: Note[], root: number): Note[] {
  let last: number | undefined
  return motif.map(({ step, length, degree }) => {
    const isStressed = step % 8 === 0 || length > 2
    const isCadence = length >= 8
    last = isStressed ? nearestChordTone(degree, root, isCadence ? undefined : last) : degree
    return { step, length, degree: last }
  })
}

/** Eight bars around one hook: a phrase that is left open, then one that closes it. */
export function writeTune (rhythms: string[], progression: number[], centre: number, random: Random): Note[] {
  const motif = (choices: string[], lift = 0): Note[] => inventMotif(random.pick(choices), centre + lift, random)
  const hook = motif(rhythms)
  const lastRoot = cycle(progression, -1)
  const opening = [hook, motif(rhythms), hook, motif(CADENCES)]
  const closing = [hook, motif(rhythms, 1), hook, resolve(motif(CADENCES), lastRoot)]

  return [...opening, ...closing].flatMap((notes, bar) => {
    const root = cycle(progression, bar)
    return harmonise(notes, root).map(note => ({ ...note, step: bar * STEPS_PER_BAR + note.step }))
  })
}
