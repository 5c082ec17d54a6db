import type { Random } from '../../../catalog/random'
import { type Palette, shade } from './palettes'
import {
  backdrop, circle, grid, group, HALO, type Motif, outline, path, placed, type Point, polygon, rect, repeat, SKY, stars,
  SUN, swell, terrain,
} from './svg'

const BOAT = 'M-8 0H9L6 3H-5ZM0 -1V-21Q7 -11 8 -1ZM-1 -1V-17L-8 -1Z'
const BALLOON = 'M-2.6 13C-5 9 -10 6 -10 0A10 10 0 0 1 10 0C10 6 5 9 2.6 13Z'
const PINE = 'M0 -10L1.7 -6.5H0.9L2.6 -3.2H1.5L3.5 0.5H-3.5L-1.5 -3.2H-2.6L-0.9 -6.5H-1.7Z'

const nightSky = ({ glow, light }: Palette, horizon: number, random: Random): string =>
  backdrop(glow) + rect(0, 0, 100, horizon, SKY) + stars(light, 34, random)

const glowingDisc = (x: number, y: number, radius: number): string =>
  circle(x, y, radius + 22, HALO) + circle(x, y, radius, SUN)

export const peaks: Motif = (palette, random) => {
  const sunX = random.between(42, 58)
  const mountain = (x: number, top: number, tone: number): string => {
    const spread = (100 - top) * 1.15
    const sunlitFoot = x + (x < sunX ? spread : -spread)
    const body: Point[] = [[x - spread, 100], [x, top], [x + spread, 100]]
    const sunlitFace: Point[] = [[x, top], [x - 2, top + 9], [x + 3, top + 16], [x - 1, 100], [sunlitFoot, 100]]
    return polygon(body, shade(palette, tone)) + polygon(sunlitFace, shade(palette, tone + 0.1))
  }
  return [
    nightSky(palette, 76, random),
    glowingDisc(sunX, 46, 26),
    repeat(5, band => rect(0, 49 + band * 4.6, 100, 0.7 + band * 0.55, shade(palette, 0.52 + band * 0.045))),
    repeat(4, place => mountain(place * 30 + random.between(-2, 12), random.between(63, 70), 0.28)),
    repeat(3, place => mountain(place * 40 + random.between(2, 18), random.between(66, 80), 0.02)),
  ]
}

export const skyline: Motif = (palette, random) => {
  const moonX = random.between(28, 72)
  const tower = (x: number, top: number, tone: number, litShare: number): string => {
    const fill = shade(palette, tone)
    const spire = random.chance(0.4) ? rect(x + 3, top - 3, 5.4, 4, fill) + rect(x + 5.5, top - 9, 0.4, 7, fill) : ''
    const windows = grid(4, 14, (column, row) => {
      if (!random.chance(litShare)) return ''
      const light = random.pick([palette.light, palette.glow, palette.accent])
      return rect(x + 1.5 + column * 2.4, top + 2.5 + row * 3.4, 1.2, 1.6, light)
    })
    return rect(x, top, 11.4, 100, fill) + spire + windows
  }
  return [
    nightSky(palette, 74, random),
    glowingDisc(moonX, 33, random.between(14, 20)),
    repeat(10, place => tower(place * 11 - 6, random.between(44, 62), 0.42, 0)),
    repeat(9, place => tower(place * 12 - 1, random.between(54, 72), 0.22, 0.1)),
    repeat(9, place => tower(place * 12.5 - 7, random.between(66, 86), 0, 0.35)),
  ]
}

export const highway: Motif = (palette, random) => {
  const end = random.between(40, 60)
  const mesa = (left: number, width: number, top: number, tone: number): string => {
    const right = left + width
    const rise: Point[] = [[left - 8, 63], [left - 2, top + 5], [left, top]]
    const fall: Point[] = [[right, top], [right + 2, top + 6], [right + 9, 63]]
    return polygon([...rise, ...fall], shade(palette, tone))
  }
  const edge = (share: number, side: number): Point => {
    const nearness = share ** 2
    return [end + (50 - end + side * 1.6) * nearness, 62 + 40 * nearness]
  }
  return [
    repeat(8, ring => circle(end, 60, 92 - ring * 11, shade(palette, 0.3 + ring * 0.1))),
    mesa(random.between(14, 22), 8, 53, 0.42),
    mesa(random.between(-6, 2), 13, random.between(42, 48), 0.25),
    mesa(random.between(76, 86), 14, random.between(44, 52), 0.3),
    repeat(5, band => rect(0, 62 + band * band * 1.7, 100, 40, shade(palette, 0.5 - band * 0.07))),
    polygon([[end - 0.6, 62.3], [end + 0.6, 62.3], [92, 102], [8, 102]], palette.night, outline(palette.glow, 0.5)),
    repeat(6, dash => {
      const [far, near] = [(dash + 0.4) / 6, (dash + 0.95) / 6]
      return polygon([edge(far, -1), edge(far, 1), edge(near, 1), edge(near, -1)], palette.light)
    }),
  ]
}

export const moonlitSea: Motif = (palette, random) => {
  const moonX = random.between(34, 66)
  const boatX = moonX + random.pick([-16, 12])
  return [
    nightSky(palette, 60, random),
    glowingDisc(moonX, 40, random.between(13, 18)),
    repeat(10, band => rect(0, 60 + band * 4, 100, 5, shade(palette, 0.3 - band * 0.033))),
    repeat(30, () => {
      const [x, y] = [random.between(-5, 95), random.between(61, 99)]
      return rect(x, y, random.between(4, 14), 0.35, palette.mid, { opacity: 0.5 })
    }),
    repeat(15, row => {
      const width = random.between(14, 34) - row * 0.7
      const left = moonX - width / 2 + random.between(-3, 3)
      return rect(left, 61 + row * 2.5, width, 1, shade(palette, 1 - row * 0.035), { rx: 0.5 })
    }),
    path(BOAT, palette.night, placed(boatX, 63)),
  ]
}

export const balloons: Motif = (palette, random) => {
  const panels = repeat(3, panel => {
    const fill = panel === 1 ? palette.light : palette.accent
    return path(BALLOON, fill, { transform: `scale(${1 - panel * 0.36} 1)` })
  })
  const balloon = (x: number, y: number, size: number): string => group(placed(x, y, size), [
    path('M-2.4 13L-1.4 17H1.4L2.4 13', 'none', outline(palette.night, 0.2)),
    rect(-1.6, 16, 3.2, 2.4, palette.night, { rx: 0.5 }),
    panels,
  ])
  const side = random.pick([-1, 1])
  return [
    backdrop(palette.glow),
    rect(0, -30, 100, 95, SKY),
    circle(50 - side * 20, 62, 13, palette.light),
    repeat(5, layer => {
      const ridge = swell(random, 70 + layer * 14)
      return terrain(x => 65 + layer * 7.5 + 4.5 * ridge(x), shade(palette, 0.56 - layer * 0.14))
    }),
    balloon(50 - side * 30, random.between(14, 26), 0.6),
    balloon(50 - side * 12, random.between(40, 46), 0.34),
    balloon(50 + side * 14, random.between(26, 34), 1.75),
  ]
}

export const forest: Motif = (palette, random) => {
  const sunX = random.between(25, 75)
  return [
    backdrop(palette.glow),
    repeat(5, ring => circle(sunX, 30, 56 - ring * 11, shade(palette, 0.78 + ring * ring * 0.014))),
    repeat(5, layer => {
      const ridge = swell(random, 120)
      const heightAt = (x: number): number => 50 + layer * 11.5 + 6 * ridge(x)
      const fill = shade(palette, 0.62 - layer * 0.155)
      const trees = 30 - layer * 5
      return terrain(heightAt, fill) + repeat(trees, place => {
        const x = (place + random.next()) * 100 / trees
        const size = random.between(0.5, 0.9) * (1 + layer * 0.5)
        return path(PINE, fill, placed(x, heightAt(x) + 1, size))
      })
    }),
  ]
}
