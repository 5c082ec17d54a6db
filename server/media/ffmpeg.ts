import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import type { Readable } from 'node:stream'

/** Unlike a fault in one file, this ends the import at once. */
export class FfmpegMissingError extends Error {}

const TIME_LIMIT_MINUTES = 10
const KEPT_LOG_CHARACTERS = 4000

/** None of these can name another file or address, as a playlist or a concat script can. */
const AUDIO_CONTAINERS = 'mp3,aac,mov,wav,w64,flac,ogg,aiff'

/** The arguments that open the first audio track of a local file, whatever the file is called. */
export const audioInput = (path: string): string[] => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', AUDIO_CONTAINERS],
  ...['-i', `file:${resolve(path)}`],
  ...['-map', '0:a:0'],
]

interface Job<Output> {
  args: string[]
  input?: Uint8Array
  read: (output: Readable) => Promise<Output>
  /** What a failure says about the file, as in "is not audio". */
  fault: string
}

/** Runs ffmpeg on one thread, since an import runs one for each core. */
export async function runFfmpeg<Output> (job: Job<Output>): Promise<{ output: Output, log: string }> {
  const options = ['-hide_banner', '-nostdin', '-nostats', '-threads', '1', '-filter_threads', '1']
  const child = spawn('ffmpeg', [...options, ...job.args], {
    signal: AbortSignal.timeout(TIME_LIMIT_MINUTES * 60_000),
    killSignal: 'SIGKILL',
  })

  let log = ''
  const addToLog = (text: string) => { log = (log + text).slice(-KEPT_LOG_CHARACTERS) }
  child.stderr.setEncoding('utf8').on('data', addToLog)
  // ffmpeg may stop reading early. Its exit code says whether that was a failure.
  child.stdin.on('error', error => addToLog(error.message)).end(job.input)

  const exited = once(child, 'close').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code === 'ABORT_ERR') throw new Error(`took ffmpeg over ${TIME_LIMIT_MINUTES} minutes`, { cause })
    if (cause.code !== 'ENOENT') throw cause
    throw new FfmpegMissingError('Importing audio or covers needs ffmpeg, which is not on the PATH.', { cause })
  })
  const [[code], output] = await Promise.all([exited, job.read(child.stdout)])
  if (code === 0) return { output, log }

  const [, encoder] = /Unknown encoder '(\w+)'/.exec(log) ?? []
  if (encoder) throw new FfmpegMissingError(`Importing needs a build of ffmpeg that has the encoder ${encoder}.`)
  throw new Error(job.fault, { cause: log })
}
