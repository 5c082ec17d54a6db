import {
  AbstractRandomAccessTokenizer, EndOfStreamError, type INormalizedReadChunkOptions, type IRandomAccessFileInfo,
} from 'strtok3'
import type { ByteSource } from '@/types/tags'
import { range } from '@/utils/lists'

const BLOCK_BYTES = 64 * 1024
/** Just under 4 MB. */
const MAX_BLOCKS = 60
/** What one large read has to leave for the audio that follows it. */
const SPARE_BLOCKS = 10
/** Read at each end of a stretch that is too large: a tag's text lies on either side of its cover. */
const EDGE_BLOCKS = 2
const MAX_BUFFER_BYTES = 14 * 1024 * 1024

/** Reads a file in blocks, each once, and no more of them than the budget allows. */
export class BudgetTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo
  /** The budget ran out, and the parser was told that the file ends there. */
  endedEarly = false
  /** The middle of a large read was left as zeros. */
  hasGap = false

  private readonly source: ByteSource
  private readonly blocks = new Map<number, Uint8Array>()
  private readFailure?: Error

  constructor (source: ByteSource) {
    super({ maxBufferSize: MAX_BUFFER_BYTES })
    this.source = source
    this.fileInfo = { size: source.size }
  }

  /** Parsers take any error for damage in the file, so a failure of the disk has to be raised again. */
  throwIfUnreadable (): void {
    if (this.readFailure) throw this.readFailure
  }

  protected async readAt (target: Uint8Array, options: INormalizedReadChunkOptions): Promise<number> {
    const { position, length, mayBeLess } = options
    const available = Math.max(0, Math.min(length, this.source.size - position))
    if (available < length && !mayBeLess) throw new EndOfStreamError()
    if (available === 0) return 0

    const end = position + available
    for (const index of this.affordableBlocks(position, end)) {
      const block = this.blocks.get(index) ?? await this.fetchBlock(index)
      const blockStart = index * BLOCK_BYTES
      const from = Math.max(position, blockStart)
      target.set(block.subarray(from - blockStart, end - blockStart), from - position)
    }
    return available
  }

  private affordableBlocks (start: number, end: number): number[] {
    const wanted = range(Math.floor(start / BLOCK_BYTES), Math.ceil(end / BLOCK_BYTES))
    if (wanted.length <= Math.max(2 * EDGE_BLOCKS, MAX_BLOCKS - SPARE_BLOCKS - this.blocks.size)) return wanted
    this.hasGap = true
    return [...wanted.slice(0, EDGE_BLOCKS), ...wanted.slice(-EDGE_BLOCKS)]
  }

  private async fetchBlock (index: number): Promise<Uint8Array> {
    if (this.blocks.size === MAX_BLOCKS) {
      this.endedEarly = true
      throw new EndOfStreamError()
    }
    const block = await this.source.read(index * BLOCK_BYTES, BLOCK_BYTES).catch((cause: unknown) => {
      this.readFailure = new Error('The file could not be read', { cause })
      throw this.readFailure
    })
    this.blocks.set(index, block)
    return block
  }
}
