import { cycle } from '../../../catalog/random'
import { shade } from './palettes'
import {
  backdrop, circle, DUSK, grid, group, HALO, type Motif, outline, path, placed, rect, repeat, SKY, SPHERE, stars, SUN,
} from './svg'

/** Repeats a shape around the origin, starting `turn` places on. */
const around = (count: number, shape: string, turn = 0): string =>
  repeat(count, index => group({ transform: `rotate(${(index + turn) * 360 / count})` }, [shape]))

const ARCH = 'M-24 30V-42C-24 -56 -8 -58 0 -69C8 -58 24 -56 24 -42V30Z'
const DOME = 'M-5 0V-7C-9 -13 -2 -16 -0.3 -19L0 -23L0.3 -19C2 -16 9 -13 5 -7V0Z'
const DIAMOND = 'M0 -3L2 0L0 3L-2 0Z'
const CRESCENT = 'M0 -8A8 8 0 1 0 8 0A6.2 6.2 0 0 1 0 -8Z'

export const archway: Motif = (palette, random) => {
  const dome = (x: number, size: number): string => path(DOME, palette.night, placed(x, 90, size))
  const border = (layer: number): string => {
    const colour = cycle([palette.deep, palette.mid, palette.accent, palette.glow], layer)
    return path(ARCH, colour, { transform: `translate(50 88) scale(${1.72 - layer * 0.19} ${1.24 - layer * 0.06})` })
  }
  return [
    backdrop(palette.night),
    grid(13, 13, (column, row) => path(DIAMOND, palette.deep, placed(column * 8 + (row % 2) * 4, row * 8))),
    repeat(4, border),
    path(ARCH, SKY, placed(50, 88)),
    group(placed(29, 36, 0.42), [stars(palette.light, 70, random)]),
    circle(50, 80, 24, HALO),
    path(CRESCENT, palette.light, placed(random.between(44, 56), 44, 1, random.between(-20, 40))),
    dome(35, 0.8),
    dome(65, 0.8),
    dome(50, 1.45),
    repeat(3, step => rect(20 - step * 10, 89.5 + step * 3.5, 60 + step * 20, 4, shade(palette, step * 0.1))),
  ]
}

export const mandala: Motif = (palette, random) => {
  const petals = random.pick([12, 16, 20])
  const colours = [palette.deep, palette.mid, palette.glow, palette.accent, palette.light, palette.mid, palette.glow]
  const width = 150 / petals
  const shape = `M0 -18C${width} -28 ${width} -36 0 -44C${-width} -36 ${-width} -28 0 -18Z`
  const rings = colours.map((colour, ring) => {
    const petal = path(shape, colour, outline(palette.night, 0.5))
    const dot = circle(0, -36.5, 1.2, ring === 4 ? palette.mid : palette.light)
    return group({ transform: `scale(${1.62 * 0.74 ** ring})` }, [around(petals, petal + dot, ring / 2)])
  })
  return [
    backdrop(palette.night),
    group(placed(50, random.pick([50, 50, 72])), [
      ...rings,
      circle(0, 0, 5.5, palette.night),
      circle(0, 0, 3.4, palette.light),
    ]),
  ]
}

export const bolt: Motif = (palette, random) => {
  const shape = 'M6 -38L-21 6H-4L-10 38L22 -10H4L16 -38Z'
  return [
    backdrop(palette.deep),
    group({ transform: `translate(50 50) rotate(${random.between(-12, 12)})` }, [
      around(random.pick([14, 18, 22]), path('M0 0L-6.5 -80H6.5Z', palette.mid)),
      circle(0, 0, 58, HALO),
      repeat(9, ring => around(60, circle(0, 42 + ring * 3.6, 0.3 + ring * 0.26, palette.night), ring / 2)),
      circle(0, 0, 28, palette.night, outline(palette.light, 1)),
      path(shape, palette.night, { transform: 'translate(2.5 2)', ...outline(palette.night, 2) }),
      path(shape, palette.accent, outline(palette.light, 1)),
    ]),
  ]
}

export const turntable: Motif = (palette, random) => [
  backdrop(palette.mid),
  group({ transform: `rotate(${random.pick([-35, 35, 55])} 50 50)` }, [
    rect(-30, 52, 160, 80, palette.glow),
    rect(-30, 44, 160, 4, palette.light),
  ]),
  group({ transform: `translate(46 52) rotate(${random.between(0, 180)})` }, [
    circle(0, 0, 39, palette.night),
    repeat(14, groove => {
      const width = groove % 5 === 4 ? 0.7 : 0.25
      return circle(0, 0, 16.5 + groove * 1.55, 'none', outline(palette.deep, width))
    }),
    around(2, path('M0 0L-10 -37.5A39 39 0 0 1 10 -37.5Z', palette.light, { opacity: 0.16 })),
    circle(0, 0, 13, palette.accent),
    path('M-9.5 0A9.5 9.5 0 0 1 9.5 0Z', palette.light),
    circle(0, 0, 1.4, palette.night),
  ]),
  group({ transform: `translate(88 14) rotate(${random.between(2, 14)})` }, [
    circle(0, 0, 6.5, palette.deep),
    path('M0 -9V42L-8 54', 'none', outline(palette.light, 1.6)),
    rect(-2.4, 0, 4.8, 8, palette.light, { rx: 1, transform: 'translate(-7 52.5) rotate(34)' }),
    circle(0, 0, 3, palette.light),
  ]),
]

export const planet: Motif = (palette, random) => {
  const tilt = `translate(50 51) rotate(${random.pick([-1, 1]) * random.between(12, 32)})`
  const colours = [palette.light, palette.accent, palette.glow]
  const rings = (sweep: number): string => group({ transform: tilt }, colours.map((colour, ring) => {
    const radius = 35 + ring * 5
    const arc = `M${-radius} 0A${radius} ${radius * 0.26} 0 0 ${sweep} ${radius} 0`
    return path(arc, 'none', outline(colour, ring === 1 ? 1.8 : 0.6))
  }))
  return [
    backdrop(DUSK),
    stars(palette.light, 100, random),
    circle(50, 51, 50, HALO, { opacity: 0.6 }),
    rings(1),
    circle(50, 51, 25, SPHERE),
    rings(0),
    circle(random.between(12, 88), 13, 4, SPHERE),
    circle(random.between(12, 88), 88, 2.4, palette.accent),
  ]
}

const LEAF = 'M0 0Q3.2 -9 0 -21Q-2 -9 0 0Z'

function frond (fill: string): string[] {
  const stem = rect(-0.3, -56, 0.6, 56, fill)
  const leaves = grid(2, 13, (side, pair) => {
    const onStem = `translate(0 ${-12 - pair * 3.6}) scale(${side * 2 - 1} 1)`
    return path(LEAF, fill, { transform: `${onStem} rotate(${68 - pair * 4.8}) scale(${1 - pair * 0.035})` })
  })
  return [stem, leaves]
}

export const fronds: Motif = (palette, random) => [
  backdrop(SUN),
  circle(random.between(38, 62), 36, 25, palette.accent),
  grid(4, 3, (place, layer) => {
    const x = place * 36 - 4 + random.between(-8, 8)
    const angle = random.between(-24, 24)
    const isAtEdge = place % 3 === 0
    const size = random.between(0.85, 1.1) * (isAtEdge ? 1.4 : 0.95) * (1 - layer * 0.2)
    return group(placed(x, 106, size, angle), frond(shade(palette, 0.5 - layer * 0.24)))
  }),
]
