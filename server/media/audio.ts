import { hash } from 'node:crypto'
import { text } from 'node:stream/consumers'
import { audioInput, runFfmpeg } from './ffmpeg'
import { findHook } from './hook'
import { createFramer, type Frame, FRAMES_PER_SECOND, SAMPLE_RATE } from './spectrum'

export interface Analysis {
  durationMs: number
  hookMs: number
}

export const NOT_AUDIO = 'is not MP3, M4A, WAV, FLAC, Ogg, Opus or AIFF audio, or is damaged'

/** A longer recording is searched only in its loudest stretch of this length, which bounds memory and time. */
const SECTION_FRAMES = Math.round(10 * 60 * FRAMES_PER_SECOND)

/** A hash of the encoded sound alone, which new tags or a new cover leave as it is. */
export async function hashAudio (path: string): Promise<string> {
  const args = [...audioInput(path), '-c', 'copy', '-f', 'hash', '-hash', 'sha256', 'pipe:1']
  const { output } = await runFfmpeg({ args, read: text, fault: NOT_AUDIO })
  const audioHash = output.trim().replace('SHA256=', '')
  if (audioHash === hash('sha256', '')) throw new Error(NOT_AUDIO)
  return audioHash
}

/** Takes 16-bit mono PCM at `SAMPLE_RATE`. */
export async function analysePcm (pcm: AsyncIterable<Buffer>, previewSeconds: number): Promise<Analysis> {
  const framesOf = createFramer()
  let section = { start: 0, power: 0, frames: [] as Frame[] }
  let loudest = section
  let bytes = 0
  for await (const chunk of pcm) {
    bytes += chunk.length
    for (const frame of framesOf(chunk)) {
      if (section.frames.length === SECTION_FRAMES) {
        section = { start: section.start + SECTION_FRAMES, power: 0, frames: [] }
      }
      section.frames.push(frame)
      for (const power of frame) section.power += power
      if (section.power > loudest.power) loudest = section
    }
  }
  const hookSeconds = loudest.start / FRAMES_PER_SECOND + findHook(loudest.frames, previewSeconds)
  return { durationMs: Math.round(1000 * bytes / 2 / SAMPLE_RATE), hookMs: Math.round(1000 * hookSeconds) }
}

export const decodingArgs = (path: string): string[] =>
  [...audioInput(path), '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', 'pipe:1']

/** The length is that of the decoded sound, since headers can be wrong or missing. */
export async function analyseAudio (path: string, previewSeconds: number): Promise<Analysis> {
  const read = (pcm: AsyncIterable<Buffer>) => analysePcm(pcm, previewSeconds)
  const { output } = await runFfmpeg({ args: decodingArgs(path), read, fault: NOT_AUDIO })
  if (output.durationMs === 0) throw new Error(NOT_AUDIO)
  return output
}
