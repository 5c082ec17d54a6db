/** Five shades from darkest to lightest, and one colour that stands against them. */
export interface Palette {
  night: string
  deep: string
  mid: string
  glow: string
  light: string
  accent: string
}

const palette = (night: string, deep: string, mid: string, glow: string, light: string, accent: string): Palette =>
  ({ night, deep, mid, glow, light, accent })

/** Their number is prime, so that every motif meets every palette. */
export const PALETTES = [
  palette('#220c4a', '#5b1f72', '#c8456b', '#ff7a45', '#ffd66e', '#35d6e8'),
  palette('#0a0f33', '#2a2a86', '#8a3fd1', '#ff5fb0', '#ffe0f0', '#3ef0ff'),
  palette('#06262e', '#0b5560', '#139a94', '#f2b04e', '#fff0c9', '#f0544f'),
  palette('#03122b', '#07407a', '#0b8fc4', '#2df0d0', '#e2fff7', '#ff5d9e'),
  palette('#35185e', '#7a4bd6', '#e478e0', '#ffa9c6', '#fff1e4', '#7df5dd'),
  palette('#3a0820', '#8e1140', '#e6392f', '#ff9e1b', '#ffedb3', '#12b5a5'),
  palette('#2b1512', '#7a2f1e', '#d1622b', '#f5a657', '#fde9c8', '#3f9c9a'),
  palette('#14082b', '#3d1560', '#92278f', '#f0648c', '#ffd9c2', '#ffc145'),
  palette('#04261f', '#0a5c42', '#23a065', '#b5dd54', '#fbf8d4', '#ff6b57'),
  palette('#1c2552', '#41559e', '#8a94dc', '#ffb3a7', '#fff0dc', '#ff6f61'),
  palette('#120c10', '#4d0f1c', '#c4162a', '#ff5a36', '#fdeedc', '#ffc72c'),
  palette('#101c30', '#1d4266', '#3d86a8', '#eeb544', '#f7eedb', '#e0502f'),
  palette('#0f0b1e', '#34197a', '#6f38f5', '#c3f53c', '#f6ffdd', '#ff4fa3'),
  palette('#0b1d4d', '#1544b0', '#2f86f0', '#8fd8ff', '#f4fbff', '#ff7043'),
  palette('#38091f', '#83134b', '#e02f7d', '#ff8fae', '#ffe6e6', '#ffd23f'),
  palette('#1b2621', '#36523f', '#7a9461', '#e3c579', '#faf2da', '#d9603b'),
  palette('#251338', '#58306e', '#2f9fb5', '#7fe8c9', '#fdfbd8', '#ff8a5c'),
  palette('#15151c', '#33343f', '#737585', '#cfcbc4', '#faf6ee', '#ff3d3d'),
  palette('#2a1204', '#763205', '#d97706', '#fbc02d', '#fff6cc', '#2563eb'),
  palette('#0d2436', '#1c5a70', '#e8606a', '#ffa987', '#fff0df', '#4fe0c4'),
  palette('#1a0638', '#5a0fa8', '#e01fc0', '#ff8a3d', '#fff27a', '#22e6ff'),
  palette('#071a24', '#0f3f4f', '#1f8a7d', '#6ff0a0', '#eaffd9', '#c77dff'),
  palette('#301b2c', '#6d3b54', '#bd6b73', '#eeb091', '#fdf0e0', '#4d8fac'),
]

/** The colour at `share` of the way from the darkest shade (0) to the lightest (1). */
export function shade ({ night, deep, mid, glow, light }: Palette, share: number): string {
  const place = Math.min(Math.max(share, 0), 1) * 4
  const [from = light, to = light] = [night, deep, mid, glow, light].slice(Math.floor(place))
  const channel = (colour: string, at: number): number => parseInt(colour.slice(at, at + 2), 16)
  const blend = (at: number): number => channel(from, at) + (channel(to, at) - channel(from, at)) * (place % 1)
  return `rgb(${[1, 3, 5].map(blend).map(Math.round).join()})`
}
