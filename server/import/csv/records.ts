import { createReadStream } from 'node:fs'
import { CsvError, parse } from 'csv-parse'
import { cleanText } from '../text'

const MAX_ROW_BYTES = 1024 * 1024
export const LINE_BREAK = /\r\n|\r|\n/g
export const NOT_UTF8 = 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".'

/** The parser leaves the quotation marks on a cell that is padded to line up its column. */
const PADDED_QUOTES = /^"(.*)" +$/
/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?='*\s*[=+\-@＝＋－＠])/

export interface CsvRecord {
  /** The line that the record starts on, as an editor counts them. */
  line: number
  cells: string[]
}

export function unwrapCell (cell: string): string {
  if (cell.startsWith('"')) return cell.replace(PADDED_QUOTES, '$1')
  return cell.startsWith("'") ? cell.replace(FORMULA_GUARD, '') : cell
}

export const cleanCell = (cell: string): string => cleanText(unwrapCell(cell))

const unclosedQuote = (line: number): string => `line ${line}: a quotation mark is never closed`

export async function * textOf (path: string): AsyncGenerator<string, undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  function decode (bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined })
    } catch (cause) {
      throw new Error(NOT_UTF8, { cause })
    }
  }
  for await (const bytes of createReadStream(path)) yield decode(bytes)
  yield decode()
}

/** Streams every record, empty ones included, in batches. */
export async function * readRecords (path: string, delimiter: string): AsyncGenerator<CsvRecord[]> {
  const records: CsvRecord[] = []
  let nextLine = 1

  function addRecord (cells: string[]): void {
    const line = nextLine++
    for (const cell of cells) {
      if (!cell.includes('\n') && !cell.includes('\r')) continue
      // A stray opening quote swallows the rows up to the next quote, and stays at the start of its cell.
      if (cell.startsWith('"')) parser.destroy(new Error(unclosedQuote(line)))
      nextLine += cell.split(LINE_BREAK).length - 1
    }
    records.push({ line, cells })
  }

  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_ROW_BYTES,
    ltrim: true,
    relax_column_count: true,
    // For a title such as 12" Mix, typed without quotes around it.
    relax_quotes: true,
  }).on('data', addRecord)
  const ended = new Promise<Error | undefined>(resolve => parser.on('error', resolve).on('end', resolve))

  for await (const text of textOf(path)) {
    parser.write(text)
    if (parser.errored) break
    yield records.splice(0)
  }
  parser.end()
  const cause = await ended
  if (cause instanceof CsvError) {
    const orTooLarge = cause.code === 'CSV_MAX_RECORD_SIZE' ? ', or the row is larger than 1 MB' : ''
    throw new Error(unclosedQuote(nextLine) + orTooLarge, { cause })
  }
  if (cause) throw cause
  yield records
}
