import type { GenreId } from '../../../../common/feeds/genres'
import { range } from '@/utils/lists'
import { createRandom, cycle, type Random } from '../../../catalog/random'
import { ASIAN_STYLES } from './asianStyles'
import type { DrumName, InstrumentName } from './instruments'
import type { Style } from './style'
import { MODES, readBar, STEPS_PER_BAR, toSemitones } from './theory'
import { type Note, writeTune } from './tune'
import { WESTERN_STYLES } from './westernStyles'

/** Times are in seconds. */
export interface Track {
  instrument: InstrumentName
  notes: Array<{ at: number, seconds: number, hertz: number }>
}

/** A chorus and then a verse of the same length, which loop. */
export interface Score {
  seconds: number
  beat: number
  hits: Array<{ at: number, drum: DrumName, level: number }>
  bass: Track
  chords: Track
  tune: Track
}

const STYLES: Record<GenreId, Style> = { ...WESTERN_STYLES, ...ASIAN_STYLES }

const SECTION_BARS = 8
const SECTION_STEPS = SECTION_BARS * STEPS_PER_BAR
const TRIAD = [1, 3, 5]
const FILL = 'xoxx'

/** Where each sixteenth falls within its beat. */
const GROOVES = { straight: [0, 0.25, 0.5, 0.75], sixteenths: [0, 0.3, 0.5, 0.8], eighths: [0, 0.33, 0.66, 0.83] }

function writeDrums ({ drums }: Style, random: Random): Array<{ step: number, drum: DrumName, level: number }> {
  return drums.flatMap(([drum, ...choices], place) => {
    const pattern = random.pick(choices)
    const bars = place === drums.length - 1 ? SECTION_BARS : 2 * SECTION_BARS
    return range(0, bars).flatMap(bar => {
      // The second drum rolls into each new section.
      const hasFill = place === 1 && (bar + 1) % SECTION_BARS === 0
      const played = hasFill ? pattern.slice(0, -FILL.length) + FILL : pattern
      return readBar(played).map(({ symbol, step }) => ({
        step: bar * STEPS_PER_BAR + step,
        drum,
        level: (symbol === 'x' ? 1 : 0.5) * random.between(0.88, 1),
      }))
    })
  })
}

/** Plays one bar's pattern on each root in turn. */
const accompany = (pattern: string, roots: number[], voicing = TRIAD): Note[] => roots.flatMap((root, bar) => {
  // High roots drop an octave, so that the part stays in one register.
  const base = root > 3 ? root - 7 : root
  return readBar(pattern).flatMap(({ symbol, step, length }) => {
    const intervals = symbol === 'x' ? voicing : [Number(symbol)]
    return intervals.map(interval => ({ step: bar * STEPS_PER_BAR + step, length, degree: base + interval - 1 }))
  })
})

export function writeScore (genre: GenreId, seed: number): Score {
  const random = createRandom(seed)
  const style = STYLES[genre]
  const beat = 60 / random.int(...style.tempo)
  const { scale, progressions } = MODES[random.pick(style.modes)]
  const tonic = 220 * 2 ** (random.int(-1, 7) / 12)
  const [chorus = [], verse = []] = random.shuffle(progressions)
  const roots = [...chorus, ...chorus, ...verse, ...verse]
  const groove = GROOVES[style.swing ?? 'straight']

  const timeOf = (step: number): number => beat * (Math.floor(step / 4) + cycle(groove, step))
  const track = (instruments: InstrumentName[], octave: number, notes: Note[]): Track => ({
    instrument: random.pick(instruments),
    notes: notes.map(({ step, length, degree }) => ({
      at: timeOf(step),
      seconds: timeOf(step + length) - timeOf(step),
      hertz: tonic * 2 ** (octave + toSemitones(scale, degree) / 12),
    })),
  })

  return {
    seconds: timeOf(2 * SECTION_STEPS),
    beat,
    hits: writeDrums(style, random).map(({ step, ...hit }) => ({ at: timeOf(step), ...hit })),
    bass: track(style.bass.on, -2, accompany(random.pick(style.bass.bars), roots)),
    chords: track(style.chords.on, 0, accompany(random.pick(style.chords.bars), roots, style.voicing)),
    tune: track(style.tune.on, 1, [
      ...writeTune(style.tune.bars, chorus, 2, random),
      ...writeTune(style.tune.bars, verse, -1, random).map(note => ({ ...note, step: SECTION_STEPS + note.step })),
    ]),
  }
}
