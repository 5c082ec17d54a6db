import { analog, fm, plucked, strike } from './synths'

export const INSTRUMENTS = {
  piano: fm({ ratio: 1, strike: 0.25, body: 0.17, decay: 0.7 }),
  electricPiano: fm({ ratio: 1, strike: 0.18, body: 0.08, decay: 1.6, vibrato: 0.002 }),
  bells: fm({ ratio: 4, strike: 0.22, body: 0.03, decay: 0.6 }),
  flute: fm({ ratio: 2, strike: 0.06, body: 0.06, attack: 0.04, decay: 3, vibrato: 0.012 }),
  horn: fm({ ratio: 1, strike: -0.2, body: 0.48, attack: 0.02, decay: 2, vibrato: 0.007 }),
  shehnai: fm({ ratio: 2, strike: -0.08, body: 0.33, attack: 0.02, decay: 3, vibrato: 0.016 }),
  subBass: fm({ ratio: 1, strike: 0.14, body: 0.1, decay: 1.1 }),
  uprightBass: fm({ ratio: 1, strike: 0.26, body: 0.12, decay: 0.45 }),
  synthBass: analog({ open: 2200, closed: 380, detune: 0.002, decay: 0.9 }),
  synthLead: analog({ open: 6000, closed: 2600, detune: 0.006, decay: 1.8, vibrato: 0.005 }),
  synthPluck: analog({ open: 7000, closed: 700, detune: 0.008, decay: 0.35 }),
  strings: analog({ open: 1200, closed: 2200, detune: 0.005, attack: 0.12, decay: 6, vibrato: 0.003 }),
  harmonium: analog({ open: 2400, closed: 2400, detune: 0.002, attack: 0.03, decay: 5 }),
  fiddle: analog({ open: 2000, closed: 3400, detune: 0, attack: 0.04, decay: 3, vibrato: 0.01 }),
  bassGuitar: plucked({ pick: 0.08, decay: 0.8, drive: 1.5 }),
  acousticGuitar: plucked({ pick: 0.35, decay: 0.9 }),
  electricGuitar: plucked({ pick: 0.35, decay: 1.4, drive: 2 }),
  fuzzGuitar: plucked({ pick: 0.5, decay: 1.2, drive: 12 }),
  sitar: plucked({ pick: 0.8, decay: 1.3, drive: 3 }),
  tumbi: plucked({ pick: 0.9, decay: 0.25, drive: 4 }),
}

export const DRUMS = {
  kick: strike({
    skin: { from: 170, to: 50, decay: 0.1, level: 1 },
    rattle: { low: 800, high: 4000, decay: 0.005, level: 0.5 },
  }),
  snare: strike({
    skin: { from: 260, to: 180, decay: 0.045, level: 0.45 },
    rattle: { low: 900, high: 6000, decay: 0.07, level: 1 },
  }),
  clap: strike({ rattle: { low: 800, high: 2200, decay: 0.055, level: 1.7 } }),
  rim: strike({
    skin: { from: 1100, to: 820, decay: 0.012, level: 0.5 },
    rattle: { low: 1500, high: 5000, decay: 0.012, level: 0.6 },
  }),
  brush: strike({ rattle: { low: 1200, high: 4000, decay: 0.08, level: 0.55 } }),
  hat: strike({ rattle: { low: 6000, high: 12000, decay: 0.02, level: 1.2 } }),
  openHat: strike({ rattle: { low: 6000, high: 12000, decay: 0.08, level: 0.9 } }),
  ride: strike({
    skin: { from: 5200, to: 5200, decay: 0.1, level: 0.02 },
    rattle: { low: 5500, high: 12000, decay: 0.18, level: 0.5 },
  }),
  shaker: strike({ rattle: { low: 4500, high: 9000, decay: 0.03, level: 0.5 } }),
  conga: strike({ skin: { from: 290, to: 235, decay: 0.06, level: 0.4 } }),
  dholBass: strike({
    skin: { from: 140, to: 66, decay: 0.15, level: 0.95 },
    rattle: { low: 200, high: 1200, decay: 0.02, level: 0.9 },
  }),
  dholTreble: strike({
    skin: { from: 620, to: 470, decay: 0.028, level: 0.4 },
    rattle: { low: 1800, high: 7000, decay: 0.022, level: 1 },
  }),
  tablaBass: strike({ skin: { from: 70, to: 118, decay: 0.18, level: 0.7 } }),
  tablaTreble: strike({
    skin: { from: 560, to: 525, decay: 0.05, level: 0.35 },
    rattle: { low: 2000, high: 6000, decay: 0.006, level: 0.7 },
  }),
}

export type InstrumentName = keyof typeof INSTRUMENTS
export type DrumName = keyof typeof DRUMS
