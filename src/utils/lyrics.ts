import LrcParser from 'lrc-file-parser'

export interface LyricLine {
  /** Empty between verses. */
  text: string
  /** Either every line has one or none does. */
  startMs?: number
}

const LINE_TIME = /\[(\d{1,3}):(\d{1,2})(?:[.:,](\d{1,3}))?\]/g
const WORD_TIME = /<\d+:[\d.:]+>/g
const HEADER = /^\[(ti|ar|al|au|by|re|ve|length|offset):.*\]$/i
const LINE_BREAK = /\r\n|\r|\n/

/** Plain lyrics may mention a time or two, as in "[1:20] Guitar solo". */
export function isTimed (lyrics: string): boolean {
  const lines = plainLines(lyrics).filter(line => line.text)
  const timed = lines.filter(line => line.text.search(LINE_TIME) === 0)
  return timed.length > lines.length / 2
}

function plainLines (lyrics: string): LyricLine[] {
  const lines = lyrics.split(LINE_BREAK).map(line => line.trim())
  return lines.filter(text => !HEADER.test(text)).map(text => ({ text }))
}

/** The parser knows only one spelling of a time at once. */
const withFullTimes = (lrc: string): string => lrc.replace(
  LINE_TIME,
  (_, minutes: string, seconds: string, fraction: string = '') => `[${minutes}:${seconds}.${fraction.padEnd(3, '0')}]`,
)

function timedLines (lrc: string): LyricLine[] {
  const { lines, tags } = new LrcParser({ lyric: withFullTimes(lrc).replace(WORD_TIME, ''), isRemoveBlankLine: false })
  return lines.map(({ time, text, extendedLyrics: translations }) => ({
    text: [text, ...translations].join('\n').replace(/ +/g, ' ').trim(),
    startMs: Math.max(0, time - tags.offset),
  }))
}

export const parseLyrics = (lyrics: string): LyricLine[] => isTimed(lyrics) ? timedLines(lyrics) : plainLines(lyrics)

/** The parts are whole lines, unless some hold line breaks: then they are the syllables between those. */
export function toLrc (parts: ReadonlyArray<Required<LyricLine>>): string {
  const areSyllables = parts.some(part => LINE_BREAK.test(part.text))
  return parts.map(({ text, startMs }, index) => {
    const seam = (parts[index - 1]?.text.slice(-1) ?? '\n') + text.slice(0, 1)
    const words = text.replace(/[\r\n]/g, ' ')
    if (areSyllables && !LINE_BREAK.test(seam)) return words
    return `\n[${Math.floor(startMs / 60_000)}:${(startMs % 60_000 / 1000).toFixed(3)}]${words}`
  }).join('')
}

/** The index of the line being sung, or -1 before the first. */
export const lineAt = (lines: readonly LyricLine[], positionMs: number): number =>
  lines.filter(({ startMs = Infinity }) => startMs <= positionMs).length - 1
