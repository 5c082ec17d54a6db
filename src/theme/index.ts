export { type Accent, across, colors, coverGradients, diagonal, gradients, shadows, type Tone } from './colors'
export { breakpoints, motion, opacity, radii, sizes, spacing } from './metrics'
export { fonts, maxFontScale, type } from './typography'
