import { cycle, type Random } from '../../../catalog/random'
import { nearestChordTone, readBar, STEPS_PER_BAR } from './theory'

/** Times are in sixteenths, and the pitch is a degree of the scale. */
export interface Note {
  step: number
  length: number
  degree: number
}

const MOVES = [-2, -1, -1, -1, 0, 1, 1, 1, 2]
const REACH = 4
const CADENCES = ['x-x-x---------..', 'x---x---------..', 'x-----x-------..']

/** A bar's rhythm, with a line that mostly moves by step and turns back at the edge of its range. */
function inventMotif (rhythm: string, centre: number, random: Random): Note[] {
  let degree = centre + random.int(-2, 2)
  return readBar(rhythm).map(({ step, length }) => {
    const move = random.pick(MOVES)
    degree += Math.abs(degree + move - centre) > REACH ? -move : move
    return { step, length, degree }
  })
}

/** Moves a motif so that it comes to rest on the chord's root. */
function resolve (motif: Note[], root: number): Note[] {
  const { degree: last } = cycle(motif, -1)
  const shift = root + 7 * Math.round((last - root) / 7) - last
  return motif.map(note => ({ ...note, degree: note.degree + shift }))
}

/** Eight bars around one hook: a phrase that is left open, then one that closes it. */
export function writeTune (rhythms: string[], progression: number[], centre: number, random: Random): Note[] {
  const motif = (choices: string[], lift = 0): Note[] => inventMotif(random.pick(choices), centre + lift, random)
  const hook = motif(rhythms)
  const bars = [hook, motif(rhythms), hook, motif(CADENCES), hook, motif(rhythms, 1), hook, resolve(motif(CADENCES), cycle(progression, -1))]

  return bars.flatMap((notes, bar) => notes.map(({ step, length, degree }) => {
    const isStressed = step % 8 === 0 || length > 2
    return { step: bar * STEPS_PER_BAR + step, length, degree: isStressed ? nearestChordTone(degree, cycle(progression, bar)) : degree }
  }))
}
