import { range } from '@/utils/lists'
import type { Random } from '../../../catalog/random'
import type { Palette } from './palettes'

/** Draws a cover, back to front, on a canvas of 100 by 100. */
export type Motif = (palette: Palette, random: Random) => string[]

type Attributes = Record<string, string | number>
export type Point = [x: number, y: number]

function element (name: string, attributes: Attributes, children: string[] = []): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`)
  return `<${name} ${pairs.join(' ')}>${children.join('')}</${name}>`
}

export const group = (attributes: Attributes, children: string[]): string => element('g', attributes, children)
export const circle = (cx: number, cy: number, r: number, fill: string, more?: Attributes): string =>
  element('circle', { cx, cy, r, fill, ...more })
export const path = (d: string, fill: string, more?: Attributes): string => element('path', { d, fill, ...more })
export const polygon = (points: Point[], fill: string, more?: Attributes): string =>
  path(`M${points.join(' ')}Z`, fill, more)
export const rect = (x: number, y: number, width: number, height: number, fill: string, more?: Attributes): string =>
  element('rect', { x, y, width, height, fill, ...more })

export const backdrop = (fill: string): string => rect(0, 0, 100, 100, fill)
export const outline = (stroke: string, width: number): Attributes =>
  ({ stroke, 'stroke-width': width, 'stroke-linejoin': 'round' })

/** Puts a shape that is drawn around the origin on the canvas. */
export const placed = (x: number, y: number, scale = 1, degrees = 0): Attributes =>
  ({ transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` })

export const repeat = (count: number, draw: (index: number) => string): string => range(0, count).map(draw).join('')
export const grid = (columns: number, rows: number, draw: (column: number, row: number) => string): string =>
  repeat(rows, row => repeat(columns, column => draw(column, row)))

/** Fills everything below the curve `heightAt`. */
export const terrain = (heightAt: (x: number) => number, fill: string, more?: Attributes): string =>
  polygon([[-2, 102], ...range(-4, 205).map((half): Point => [half / 2, heightAt(half / 2)]), [102, 102]], fill, more)

/** A smooth curve that wanders between -1 and 1. */
export function swell (random: Random, wavelength: number): (x: number) => number {
  const [first, second] = [random.between(0, 7), random.between(0, 7)]
  return x => 0.7 * Math.sin(first + 6.3 * x / wavelength) + 0.3 * Math.sin(second + 13.7 * x / wavelength)
}

export const stars = (colour: string, depth: number, random: Random): string => repeat(depth, () => {
  const [x, y] = [random.between(0, 100), random.between(0, depth)]
  return circle(x, y, random.between(0.1, 0.4), colour, { opacity: random.between(0.3, 1) })
})

// Paints that every motif may use.
export const SKY = 'url(#sky)'
export const DUSK = 'url(#dusk)'
export const SUN = 'url(#sun)'
export const HALO = 'url(#halo)'
export const SPHERE = 'url(#sphere)'

const stops = (...colours: string[]): string[] =>
  colours.map((colour, index) => element('stop', { offset: index / (colours.length - 1), 'stop-color': colour }))

const downward = (id: string, ...colours: string[]): string =>
  element('linearGradient', { id, x2: 0, y2: 1 }, stops(...colours))

export function toSvg ({ night, deep, mid, glow, light }: Palette, pixels: number, shapes: string[]): string {
  const paints = element('defs', {}, [
    downward('sky', night, deep, mid, glow),
    downward('dusk', night, deep),
    downward('sun', light, light, glow),
    element('radialGradient', { id: 'halo' }, stops(`${glow}dd`, `${glow}77`, `${glow}22`, `${glow}00`)),
    element('radialGradient', { id: 'sphere', cx: 0.3, cy: 0.25, r: 0.9 }, stops(light, glow, mid, deep, night)),
  ])
  const canvas = { xmlns: 'http://www.w3.org/2000/svg', width: pixels, height: pixels, viewBox: '0 0 100 100' }
  return element('svg', canvas, [paints, ...shapes])
}
