import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream'
import { CsvError, parse } from 'csv-parse'

const MAX_ROW_BYTES = 1024 * 1024
export const LINE_BREAK = /\r\n|\r|\n/g
export const NOT_UTF8 = 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".'

interface CsvRecord {
  /** The line that the record starts on, as an editor counts them. */
  line: number
  cells: string[]
}

const unclosedQuote = (line: number): string => `line ${line}: a quotation mark is never closed`

export async function * textOf (path: string): AsyncGenerator<string, undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  function decode (bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined })
    } catch {
      throw new Error(NOT_UTF8)
    }
  }
  for await (const bytes of createReadStream(path)) yield decode(bytes)
  yield decode()
}

/** Streams every record, empty ones included. */
export async function * readRecords (path: string, delimiter: string): AsyncGenerator<CsvRecord> {
  // The parser runs ahead of its reader.
  const startLines: number[] = []
  let nextLine = 1
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_ROW_BYTES,
    ltrim: true,
    relax_column_count: true,
    // For a title such as 12" Mix, typed without quotes around it.
    relax_quotes: true,
    on_record (cells) {
      const line = nextLine++
      for (const cell of cells) {
        const breaks = cell.match(LINE_BREAK)?.length ?? 0
        // A stray opening quote swallows the rows up to the next quote, and stays at the start of its cell.
        if (breaks > 0 && cell.startsWith('"')) throw new Error(unclosedQuote(line))
        nextLine += breaks
      }
      startLines.push(line)
      return cells
    },
  })
  try {
    // A failure of either stream reaches the parser's reader.
    for await (const cells of pipeline(textOf(path), parser, () => {})) yield { line: startLines.shift() ?? nextLine, cells }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw new Error(unclosedQuote(nextLine) + (error.code === 'CSV_MAX_RECORD_SIZE' ? ', or the row is larger than 1 MB' : ''))
  }
}
