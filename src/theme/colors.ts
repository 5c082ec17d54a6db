export const colors = {
  page: '#07070F',
  surface: '#14141F',
  raised: '#1E1E2D',
  hairline: 'rgba(255, 255, 255, 0.08)',
  /** The ground of a quiet control. It is translucent, so it suits any surface. */
  fill: 'rgba(255, 255, 255, 0.08)',
  /** The unfilled part of a progress bar. */
  track: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(3, 3, 8, 0.66)',
  /** The ground of a label or a button that lies on a cover. */
  overArt: 'rgba(7, 7, 15, 0.8)',
  clear: 'rgba(7, 7, 15, 0)',

  text: '#F4F4FA',
  secondary: '#A0A0B4',
  /** Secondary text over artwork, where `secondary` would be too dim. */
  soft: '#D9D9E6',
  onAccent: '#07070F',

  /** Skip, selection and the main action. */
  cyan: '#19E6FF',
  cyanFill: 'rgba(25, 230, 255, 0.18)',
  cyanTint: 'rgba(25, 230, 255, 0.1)',
  cyanLine: 'rgba(25, 230, 255, 0.45)',
  /** Like, the current feed, and whatever went wrong or can't be undone. */
  pink: '#FF2E93',
  pinkFill: 'rgba(255, 46, 147, 0.18)',
  pinkTint: 'rgba(255, 46, 147, 0.1)',
} as const

/** The colours that text and icons come in. */
export type Tone = 'text' | 'secondary' | 'soft' | 'onAccent' | 'cyan' | 'pink'

export type Accent = 'cyan' | 'pink'

export const gradients = {
  neon: [colors.cyan, colors.pink],
  like: ['rgba(255, 46, 147, 0.45)', 'rgba(255, 46, 147, 0.88)'],
  skip: ['rgba(25, 230, 255, 0.45)', 'rgba(0, 184, 214, 0.9)'],
  /** Keeps text readable on the bottom of a cover. */
  underText: [colors.clear, 'rgba(7, 7, 15, 0.82)', 'rgba(7, 7, 15, 0.92)', 'rgba(7, 7, 15, 0.96)'],
  /** Keeps text readable over a blurred cover, even a white one. */
  overBlur: ['rgba(7, 7, 15, 0.82)', 'rgba(7, 7, 15, 0.62)', 'rgba(7, 7, 15, 0.7)', 'rgba(7, 7, 15, 0.92)'],
}

/** Grounds for songs that have no cover. */
export const coverGradients = [
  ['#3A1C71', '#D7357F'],
  ['#0B3A53', '#14A8B8'],
  ['#1B1F5E', '#6C4BE0'],
  ['#4A1230', '#E2683C'],
  ['#0E3B36', '#4FA85F'],
  ['#2B1055', '#2F7DE1'],
]

export const shadows = {
  cyan: '0 0 18px rgba(25, 230, 255, 0.28)',
  pink: '0 0 18px rgba(255, 46, 147, 0.34)',
  card: '0 8px 32px rgba(25, 230, 255, 0.14)',
  lifted: '0 16px 40px rgba(0, 0, 0, 0.5)',
} as const

/** A gradient's run from the top left corner to the bottom right. */
export const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } }

/** A gradient's run from left to right. */
export const across = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } }
