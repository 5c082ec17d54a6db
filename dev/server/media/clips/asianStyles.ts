import { BUSY, ORNAMENTED, type Style, SUNG } from './style'

export const ASIAN_STYLES = {
  'k-pop': {
    tempo: [116, 134],
    modes: ['major', 'minor'],
    voicing: [1, 3, 5, 7],
    drums: [
      ['kick', 'x..x..x...x.....', 'x...x...x..ox...'],
      ['clap', '....x.......x..o'],
      ['hat', 'xoxoxoxoxoxoxxxx'],
    ],
    bass: { on: ['synthBass'], bars: ['1-.1-.8-.1-.5-8-', '1-8-1-8-1-8-1-8-'] },
    chords: { on: ['synthLead', 'synthPluck'], bars: ['x-.x-.x-..x-x-..', 'x--..x-.x--..x-.'] },
    tune: { on: ['bells', 'synthLead'], bars: BUSY },
  },
  bollywood: {
    tempo: [86, 112],
    modes: ['harmonicMinor', 'bhairavi', 'minor'],
    drums: [
      ['tablaBass', 'x.....x.x.....o.', 'x..o....x.x.....'],
      ['tablaTreble', 'o.x.xo.xo.x.xoxo'],
      ['shaker', '..x...x...x...xo'],
    ],
    bass: { on: ['bassGuitar'], bars: ['1-----5-1-----5-'] },
    chords: { on: ['strings'], bars: ['x---------------', 'x-------x-------'] },
    tune: { on: ['flute', 'sitar'], bars: ORNAMENTED },
  },
  punjabi: {
    tempo: [94, 108],
    swing: 'sixteenths',
    modes: ['mixolydian', 'dorian'],
    drums: [
      ['dholBass', 'x..ox.x.x..ox.x.', 'x.....x.x..x..x.'],
      ['dholTreble', 'xo.xxo.xxo.xxoxx'],
      ['clap', '....x.......x...'],
    ],
    bass: { on: ['subBass'], bars: ['1-----1-1--1--5-'] },
    chords: { on: ['harmonium'], bars: ['..x-..x-..x-..x-', 'x-----x-x-------'] },
    tune: { on: ['tumbi'], bars: BUSY },
  },
  'hindi-pop': {
    tempo: [84, 104],
    modes: ['major', 'dorian'],
    drums: [
      ['kick', 'x.....x...x.....'],
      ['rim', '....x.......x...'],
      ['shaker', 'x.oox.oox.oox.oo'],
      ['tablaTreble', '..o....o.o....xo'],
    ],
    bass: { on: ['bassGuitar', 'subBass'], bars: ['1-----1---5-----'] },
    chords: { on: ['acousticGuitar', 'electricPiano'], bars: ['x--x--x---x-x-x-', 'x-----x---x-----'] },
    tune: { on: ['flute', 'sitar', 'piano'], bars: [...SUNG, ...ORNAMENTED] },
  },
  'regional-indian': {
    tempo: [112, 136],
    swing: 'sixteenths',
    modes: ['bhairavi', 'dorian'],
    drums: [
      ['dholBass', 'x..x..x.x..x..x.'],
      ['tablaTreble', '.ox.ox.x.ox.oxxo'],
      ['dholTreble', '....x..o....x.ox'],
    ],
    bass: { on: ['subBass'], bars: ['1--1--1-1--1--5-'] },
    chords: { on: ['harmonium', 'strings'], bars: ['x---------------'] },
    tune: { on: ['shehnai', 'sitar', 'fiddle'], bars: ORNAMENTED },
  },
} satisfies Record<string, Style>
