// Songs that ffmpeg can decode, and meters for the previews that are made of them.
import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const { abs, floor, imul, log, PI, sin } = Math

const RATE = 16_000
const SYLLABLES_PER_SECOND = 4
const BAR_SECONDS = 2
const PART_SECONDS = 8
const CHORD_ROOTS = [220, 175, 262, 196]

/** One letter for each part: an instrumental, half a verse, or the first or second half of the refrain. */
const FORM = 'ivvRrvvRri'

/** Where the refrain starts, in seconds, in a song of up to 80 s. */
const REFRAINS = [24, 56]

function ffmpeg (args: string[], input?: Uint8Array): { output: Buffer, log: string } {
  const result = spawnSync('ffmpeg', ['-nostdin', '-nostats', '-y', ...args], { input, maxBuffer: Infinity })
  if (result.status === null) throw new Error('This needs ffmpeg on the PATH.', { cause: result.error })
  if (result.status !== 0) throw new Error(String(result.stderr))
  return { output: result.stdout, log: String(result.stderr) }
}

/** Mono sound from a function of the time in seconds. */
export function sound (seconds: number, sampleAt: (time: number) => number): Float32Array {
  const samples = new Float32Array(seconds * RATE)
  for (let index = 0; index < samples.length; index++) samples[index] = sampleAt(index / RATE)
  return samples
}

export const tone = (seconds: number, hertz = 440, level = 0.3): Float32Array =>
  sound(seconds, time => level * sin(2 * PI * hertz * time))

function scramble (value: number): number {
  const mixed = imul(value, 0x9e3779b1)
  return imul(mixed ^ mixed >>> 15, 0x85ebca6b) >>> 8
}

/** A voice over a loop of chords. The refrain is no louder than the verses, and differs only in coming again. */
export const song = (seed: number, seconds = 80, level = 0.3): Float32Array => sound(seconds, time => {
  const root = CHORD_ROOTS[floor(time / BAR_SECONDS) % CHORD_ROOTS.length] ?? 0
  const backing = (sin(2 * PI * root * time) + sin(3 * PI * root * time)) / 4
  const part = FORM.charAt(floor(time / PART_SECONDS) % FORM.length)
  if (part === 'i') return level * backing

  const timeInLyrics = part === 'v' ? time : time % PART_SECONDS - PART_SECONDS * (part === 'R' ? 2 : 1)
  const syllable = scramble(scramble(seed) + floor(timeInLyrics * SYLLABLES_PER_SECOND))
  const phase = 2 * PI * 220 * 2 ** (syllable % 13 / 12) * time
  const voice = sin(phase + (1 + syllable % 7) * sin(phase)) * abs(sin(PI * SYLLABLES_PER_SECOND * time))
  return level * (backing + voice * (2 + syllable % 5) / 6)
})

interface FileOptions {
  tags?: Record<string, string>
  cover?: Buffer
  /** More of ffmpeg's output options. */
  args?: string[]
}

/** Saves a sound as a file of this extension, or gives an existing file other tags. */
export function audioFile (source: Float32Array | Buffer, extension: string, options: FileOptions = {}): Buffer {
  const { tags = {}, cover, args = [] } = options
  const folder = mkdtempSync(join(tmpdir(), 'riffdeck-song-'))
  const save = (name: string, bytes: NodeJS.ArrayBufferView) => {
    writeFileSync(join(folder, name), bytes)
    return join(folder, name)
  }
  try {
    const isFile = Buffer.isBuffer(source)
    const target = join(folder, `song.${extension}`)
    ffmpeg([
      ...isFile ? [] : ['-f', 'f32le', '-ar', String(RATE)],
      ...['-i', save('source', source)],
      ...cover ? ['-i', save('cover', cover), '-map', '1', '-c:v', 'copy', '-disposition:v', 'attached_pic'] : [],
      ...['-map', '0:a', '-map_metadata', '-1'],
      ...isFile ? ['-c:a', 'copy'] : [],
      ...Object.entries(tags).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]),
      ...args,
      target,
    ])
    return readFileSync(target)
  } finally {
    rmSync(folder, { recursive: true })
  }
}

/** A noisy picture, which is large for its size. */
export function picture (size: string, codec: 'mjpeg' | 'png' | 'bmp' | 'gif' = 'mjpeg'): Buffer {
  const source = ['-f', 'lavfi', '-i', `testsrc2=size=${size},noise=alls=20`]
  return ffmpeg([...source, '-frames:v', '1', '-c:v', codec, '-f', 'image2pipe', '-']).output
}

export const sizeOfPicture = (bytes: Buffer): string | undefined =>
  /Video: .*?(\d+x\d+)/.exec(ffmpeg(['-i', '-', '-f', 'null', '-'], bytes).log)?.[1]

/** How the level changes from one twentieth of a second to the next, which levelling leaves alone. */
function outline (samples: Float32Array): number[] {
  const step = RATE / 20
  const levels = Array.from({ length: samples.length / step }, (_, index) =>
    log(samples.subarray(index * step, (index + 1) * step).reduce((sum, sample) => sum + sample ** 2, 1e-9)))
  return levels.map((level, index) => level - (levels[index - 1] ?? level))
}

/** What a listener would hear of a preview. */
export function listenTo (bytes: Buffer) {
  const meter = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']
  const { output, log } = ffmpeg(['-i', '-', ...meter, '-ac', '1', '-ar', String(RATE), '-f', 'f32le', '-'], bytes)
  const samples = new Float32Array(Uint8Array.from(output).buffer)
  const summary = log.slice(log.lastIndexOf('Summary'))
  return {
    seconds: samples.length / RATE,
    lufs: Number(/I: +(\S+)/.exec(summary)?.[1]),
    peakDb: Number(/Peak: +(\S+)/.exec(summary)?.[1]),
    peakBetween: (from: number, to: number) =>
      samples.subarray(from * RATE, to * RATE).reduce((peak, sample) => abs(sample) > peak ? abs(sample) : peak, 0),
    /** The second of the whole song at which it starts. */
    startIn (whole: Float32Array): number {
      const part = outline(samples).slice(20, -40)
      const all = outline(whole).slice(20)
      const distances = all.map((_, start) =>
        part.reduce((sum, change, index) => sum + abs(change - (all[start + index] ?? 9)), 0))
      return distances.indexOf(Math.min(...distances)) / 20
    },
  }
}

export const download = async (url: string): Promise<Buffer> => Buffer.from(await (await fetch(url)).arrayBuffer())

/** Whether a preview that starts here has the refrain in most of its first 5 s. */
export const opensOnRefrain = (start: number): boolean =>
  REFRAINS.some(refrain => start > refrain - 2 && start < refrain + PART_SECONDS + 1)
