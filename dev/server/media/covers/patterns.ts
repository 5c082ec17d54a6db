import { cycle } from '../../../catalog/random'
import { shade } from './palettes'
import {
  backdrop, circle, DUSK, grid, group, HALO, type Motif, outline, path, placed, rect, repeat, SKY, SPHERE, SUN, swell,
  terrain,
} from './svg'

export const ridgelines: Motif = (palette, random) => {
  const centre = random.between(40, 60)
  const bellCurve = (x: number): number => Math.exp(-(((x - centre) / 22) ** 2))
  return [
    backdrop(DUSK),
    circle(100 - centre, 26, 15, palette.accent),
    repeat(24, line => {
      const ripple = swell(random, 24)
      const heightAt = (x: number): number => 36 + line * 2.6 - (10 + 6 * ripple(x)) * bellCurve(x)
      return terrain(heightAt, palette.night, outline(shade(palette, 1 - line / 34), 0.55))
    }),
  ]
}

export const orbs: Motif = (palette, random) => {
  const turn = random.between(0, 7)
  const sparkle = 'M0 -4Q0.4 -0.4 4 0Q0.4 0.4 0 4Q-0.4 0.4 -4 0Q-0.4 -0.4 0 -4Z'
  return [
    backdrop(SKY),
    circle(50, 50, 60, HALO),
    repeat(4, ring => {
      const stroke = outline(ring === 0 ? palette.accent : palette.light, 0.4)
      return circle(50, 50, 30 + ring * 9, 'none', { ...stroke, opacity: 1 - ring * 0.25 })
    }),
    circle(50, 50, 24, SPHERE),
    repeat(6, orb => {
      const orbit = 39 + orb % 2 * 9
      const angle = turn + orb * 2.4
      return circle(50 + orbit * Math.cos(angle), 50 + orbit * Math.sin(angle), 13 - orb * 1.9, SPHERE)
    }),
    repeat(7, index => path(sparkle, index % 2 ? palette.accent : palette.light, {
      transform: `translate(${random.between(6, 94)} ${random.between(6, 94)}) scale(${random.between(0.5, 1.4)})`,
    })),
  ]
}

const TILE_SHAPES = [
  'M-1 -1H1A2 2 0 0 1 -1 1Z',
  'M-1 0A1 1 0 0 1 1 0ZM-1 1A1 1 0 0 1 1 1Z',
  'M-1 -1H1L-1 1Z',
  'M-0.7 0A0.7 0.7 0 0 1 0.7 0A0.7 0.7 0 0 1 -0.7 0Z',
  'M-1 1A2 2 0 0 1 1 -1A2 2 0 0 1 -1 1Z',
  'M-0.7 -1h0.3v1.3h-0.3ZM-0.15 -1h0.3v1.3h-0.3ZM0.4 -1h0.3v1.3h-0.3Z',
]

export const tiles: Motif = ({ night, deep, mid, glow, light, accent }, random) => {
  const count = random.int(3, 4)
  const half = 50 / count
  return [
    grid(count, count, (column, row) => {
      const colours = [random.pick([night, deep, mid]), random.pick([glow, light, accent])]
      const angle = 90 * random.int(0, 3)
      return group(placed(half * (2 * column + 1), half * (2 * row + 1), half, angle), [
        rect(-1, -1, 2, 2, cycle(colours, column + row)),
        path(random.pick(TILE_SHAPES), cycle(colours, column + row + 1)),
      ])
    }),
  ]
}

export const scallops: Motif = (palette, random) => {
  const radius = random.pick([10, 12.5])
  return [
    backdrop(SUN),
    circle(random.between(30, 70), 36, 23, palette.accent),
    grid(6, 12, (column, row) => repeat(4, ring => {
      const x = (2 * column + row % 2) * radius
      const y = 58 + row * radius / 2
      const fill = shade(palette, 0.5 - row * 0.05 + ring * 0.04)
      return circle(x, y, radius * (1 - ring * 0.23), fill, outline(palette.light, 0.45))
    })),
  ]
}

export const ribbons: Motif = (palette, random) => {
  const wave = swell(random, random.between(80, 120))
  const drift = random.between(3, 6)
  return [
    backdrop(palette.light),
    circle(random.between(22, 78), 21, 12, palette.accent),
    repeat(12, band => {
      const heightAt = (x: number): number => 28 + band * 6.6 + 11 * wave(x + band * drift)
      const shadow = terrain(x => heightAt(x) - 0.9, palette.night, { opacity: 0.12 })
      return shadow + terrain(heightAt, shade(palette, 0.88 - band * 0.08))
    }),
  ]
}

export const stripes: Motif = ({ night, deep, mid, glow, light, accent }, random) => {
  const [paper, ink] = random.pick([[night, light], [light, night]] as const)
  return [
    backdrop(paper),
    group({ transform: `rotate(${random.pick([0, 90, 180, 270])} 50 50)` }, [
      ...[deep, mid, glow, accent, ink].map((colour, lane) => {
        const [first, second] = [29 - lane * 4.5, 11 + lane * 4.5]
        const over = `a${first} ${first} 0 0 1 ${2 * first} 0`
        const under = `a${second} ${second} 0 0 0 ${2 * second} 0`
        return path(`M${30 - first} 101V40${over}V60${under}V-1`, 'none', outline(colour, 4.6))
      }),
      circle(30, 40, 5, accent),
      circle(70, 60, 5, glow),
    ]),
  ]
}

export const blocks: Motif = (palette, random) => {
  const [across, along] = [swell(random, 8), swell(random, 7)]
  return [
    backdrop(palette.night),
    grid(18, 18, (column, row) => {
      const height = across(column) + along(row) + random.between(-0.3, 0.3)
      const tone = 0.68 + height * 0.16
      return group({ transform: `translate(${50 + (column - row) * 9} ${(column + row) * 5.2 - 42 - height * 7})` }, [
        path('M-9 0H0.1V40H-9Z', shade(palette, tone - 0.28)),
        path('M0 0H9V40H0Z', shade(palette, tone - 0.52)),
        path('M0 -5.2L9 0L0 5.2L-9 0Z', random.chance(0.07) ? palette.accent : shade(palette, tone)),
      ])
    }),
  ]
}

export const tunnel: Motif = (palette, random) => {
  const twist = random.pick([-1, 1]) * random.between(4, 9)
  const rx = random.pick([2, 14, 30])
  const [x, y] = [random.between(42, 58), random.between(42, 58)]
  return [
    backdrop(palette.night),
    repeat(17, depth => {
      const fill = shade(palette, depth / 16 + (depth % 2) * 0.09)
      return rect(-60, -60, 120, 120, fill, { rx, ...placed(x, y, 0.88 ** depth, depth * twist) })
    }),
    circle(x, y, 3.6, palette.accent),
  ]
}
