import sharp from 'sharp'
import { createRandom, cycle } from '../../../catalog/random'
import { archway, bolt, fronds, mandala, planet, turntable } from './emblems'
import { balloons, forest, highway, moonlitSea, peaks, skyline } from './landscapes'
import { PALETTES } from './palettes'
import { blocks, orbs, ribbons, ridgelines, scallops, stripes, tiles, tunnel } from './patterns'
import { toSvg } from './svg'

const PIXELS = 720

const MOTIFS = [
  peaks, skyline, archway, ridgelines, orbs, mandala, highway, moonlitSea, fronds, balloons,
  bolt, tiles, turntable, scallops, ribbons, forest, planet, stripes, blocks, tunnel,
]

/** Neighbouring seeds differ in both motif and palette. */
export async function drawCover ({ seed }: { seed: number }): Promise<Buffer> {
  const palette = cycle(PALETTES, seed)
  const svg = toSvg(palette, PIXELS, cycle(MOTIFS, seed)(palette, createRandom(seed)))
  return await sharp(Buffer.from(svg)).jpeg({ quality: 86, chromaSubsampling: '4:4:4' }).toBuffer()
}
