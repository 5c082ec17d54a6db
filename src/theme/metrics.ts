export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const

export const radii = { thumbnail: 8, input: 12, card: 24, group: 28, pill: 999 } as const

export const sizes = {
  border: 1,
  touch: 44,
  button: 46,
  chip: 36,
  row: 64,
  rowArtwork: 48,
  miniPlayer: 58,
  miniArtwork: 42,
  emblem: 76,
  /** The deck's Like and Skip buttons. */
  deckButton: 60,
  play: 72,
  progress: { thin: 2, thick: 3 },
  card: {
    /** The height below the artwork. */
    words: 100,
    /** How far each card behind shows. */
    peek: 9,
    /** The small buttons in its corners. */
    dot: 32,
    artwork: { min: 220, max: 380, maxOnTablet: 520 },
  },
  icon: { xs: 14, sm: 18, md: 22, lg: 28, xl: 36 },
  sidebar: 304,
  sidebarCover: 272,
  /** The widest that a dialog or a message gets. */
  dialog: 400,
  /** The widest that a sheet or a single column of content gets. */
  column: 640,
} as const

export const breakpoints = {
  /** From this window width, screens put their parts side by side. */
  wide: 768,
  /** Below this window height, as on a phone on its side, screens save height. */
  short: 500,
  /** From this window height, screens can spread out. */
  tall: 700,
} as const

export const opacity = { pressed: 0.6, disabled: 0.38 } as const

export const motion = {
  fast: 160,
  normal: 240,
  slow: 360,
  spring: { damping: 24, stiffness: 280, mass: 1 },
} as const
