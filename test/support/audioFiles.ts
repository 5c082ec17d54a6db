// Small playable files, built byte by byte.

type Part = string | readonly number[] | Uint8Array
type Frame = [name: string, value: string | Buffer]

const FIELDS = ['title', 'artist', 'album', 'albumArtist', 'track', 'disc', 'genre', 'date', 'isrc'] as const

type ByField<Value> = Partial<Record<typeof FIELDS[number], Value>>
type Options = ByField<string | string[]> & { seconds?: number, cover?: Uint8Array }

const bytes = (...parts: Part[]) =>
  Buffer.concat(parts.map(part => typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part)))
const zeros = (length: number) => Buffer.alloc(length)
const be = (value: number, length = 4) => Buffer.from(value.toString(16).padStart(length * 2, '0'), 'hex')
const le = (value: number, length = 4) => be(value, length).reverse()

/** Pairs each name with its tag's value, or with each of its values. */
const named = (names: ByField<string>, tags: Options) => FIELDS.flatMap(field => {
  const name = names[field]
  return name ? [tags[field] ?? []].flat().map((value): [string, string] => [name, value]) : []
})

/** A PNG of one pink pixel. */
export const COVER = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12P4rzcZAAPwAcEVU5HOAAAAAElFTkSuQmCC',
  'base64',
)

export const PDF = bytes('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n')

/** An ID3v2.3 tag from `[frame name, text or raw body]` pairs. */
export function id3 (frames: Frame[]) {
  const body = bytes(...frames.map(([name, value]) => {
    const content = typeof value === 'string' ? bytes([1], Buffer.from(`\ufeff${value}`, 'utf16le')) : value
    return bytes(name, be(content.length), zeros(2), content)
  }))
  return bytes('ID3', [3, 0, 0], [21, 14, 7, 0].map(shift => body.length >> shift & 0x7f), body)
}

export const pictureFrame = (image: Uint8Array, pictureType = 3): Frame =>
  ['APIC', bytes([0], 'image/png\0', [pictureType, 0], image)]

/** Text under a name that ID3 has no frame for. */
export const userFrame = (name: string, text: string): Frame => ['TXXX', bytes([0], `${name}\0`, Buffer.from(text))]

/** A comment (COMM) or lyrics (USLT). */
export const describedFrame = (frame: string, description: string, text: string): Frame =>
  [frame, bytes([0], `eng${description}\0`, Buffer.from(text))]

export const timedLyricsFrame = (parts: Array<[text: string, ms: number]>): Frame =>
  ['SYLT', bytes([0], 'eng', [2, 1, 0], ...parts.map(([text, ms]) => bytes(`${text}\0`, be(ms))))]

const KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]

/** Silence at 48 kHz, 24 ms a frame, with no length header. */
export function mpegFrames (seconds: number, kbps = 64) {
  const frame = bytes([0xff, 0xfb, KBPS.indexOf(kbps) << 4 | 0x04, 0xc0], zeros(kbps * 3 - 4))
  return Buffer.alloc(frame.length * Math.round(seconds / 0.024), frame)
}

const ID3_NAMES = {
  title: 'TIT2',
  artist: 'TPE1',
  album: 'TALB',
  albumArtist: 'TPE2',
  track: 'TRCK',
  disc: 'TPOS',
  genre: 'TCON',
  date: 'TYER',
  isrc: 'TSRC',
}

export function mp3 ({ seconds = 3, cover, extraFrames = [], ...tags }: Options & { extraFrames?: Frame[] } = {}) {
  const frames = [...named(ID3_NAMES, tags), ...extraFrames]
  if (cover) frames.push(pictureFrame(cover))
  return bytes(frames.length > 0 ? id3(frames) : [], mpegFrames(seconds))
}

const chunk = (name: string, body: Uint8Array) => bytes(name, le(body.length), body, zeros(body.length % 2))

/** A tone at 8 kHz, with its tags in an INFO list. */
export function wav (options: Options & { encoding?: BufferEncoding } = {}) {
  const { seconds = 3, cover, encoding = 'utf8', ...tags } = options
  const sample = (_: unknown, index: number) => 128 + 32 * Math.sin(2 * Math.PI * 440 * index / 8000)
  const info = named({ title: 'INAM', artist: 'IART', album: 'IPRD', genre: 'IGNR', date: 'ICRD' }, tags)
  return chunk('RIFF', bytes(
    'WAVE',
    chunk('fmt ', bytes(le(1, 2), le(1, 2), le(8000), le(8000), le(1, 2), le(8, 2))),
    chunk('LIST', bytes('INFO', ...info.map(([name, text]) => chunk(name, Buffer.from(`${text}\0`, encoding))))),
    chunk('data', Uint8Array.from({ length: seconds * 8000 }, sample)),
    cover ? chunk('id3 ', id3([pictureFrame(cover)])) : [],
  ))
}

const box = (name: string, ...parts: Part[]) => bytes(be(8 + bytes(...parts).length), name, ...parts)
const fullBox = (name: string, ...parts: Part[]) => box(name, zeros(4), ...parts)
const handler = (kind: string) => fullBox('hdlr', zeros(4), kind, zeros(13))
const item = (name: string, type: number, value: Uint8Array) => box(name, box('data', be(type), zeros(4), value))

const SILENT_AAC = [0x01, 0x18, 0x20, 0x07]
const MATRIX = bytes(be(0x10000), zeros(12), be(0x10000), zeros(12), be(0x40000000))

/** Silent AAC at 16 kHz, 64 ms a frame. `trackMeta` gives the track a `meta` box of its own, as QuickTime does. */
export function m4a (options: Options & { brand?: string, trackMeta?: boolean } = {}) {
  const { seconds = 3.2, cover, brand = 'M4A ', trackMeta, ...tags } = options
  const frames = Math.round(seconds / 0.064)
  const length = bytes(zeros(8), be(16000), be(frames * 1024))
  const fileType = box('ftyp', brand, zeros(4), brand, 'isom')
  const decoder = fullBox('esds', [3, 25, 0, 1, 0], [4, 17, 0x40, 0x15], zeros(11), [5, 2, 0x14, 0x08], [6, 1, 2])
  const sound = bytes(be(1, 2), be(16, 2), zeros(4), be(16000, 2), zeros(2))
  const tables = box(
    'stbl',
    fullBox('stsd', be(1), box('mp4a', zeros(6), be(1, 2), zeros(8), sound, decoder)),
    fullBox('stts', be(1), be(frames), be(1024)),
    fullBox('stsc', be(1), be(1), be(frames), be(1)),
    fullBox('stsz', zeros(4), be(frames), Buffer.alloc(4 * frames, be(SILENT_AAC.length))),
    fullBox('stco', be(1), be(fileType.length + 8)),
  )
  const media = box('minf', fullBox('smhd', zeros(4)), box('dinf', fullBox('dref', be(1), box('url ', be(1)))), tables)
  const track = box(
    'trak',
    box('tkhd', be(3), zeros(8), be(1), zeros(4), be(frames * 1024), zeros(12), be(0x1000000), MATRIX, zeros(8)),
    box('mdia', fullBox('mdhd', length, zeros(4)), handler('soun'), media),
    trackMeta ? box('meta', handler('mdta')) : [],
  )
  const items = named({ title: '©nam', artist: '©ART', album: '©alb', genre: '©gen', date: '©day' }, tags)
    .map(([name, text]) => item(name, 1, Buffer.from(text)))
  if (cover) items.push(item('covr', 14, cover))
  const userData = box('udta', fullBox('meta', handler('mdir'), box('ilst', ...items)))
  const header = fullBox('mvhd', length, be(0x10000), be(0x100, 2), zeros(10), MATRIX, zeros(24), be(2))
  const silence = Buffer.alloc(frames * SILENT_AAC.length, bytes(SILENT_AAC))
  return bytes(fileType, box('mdat', silence), box('moov', header, track, userData))
}

/** An M4A that says it holds Apple Lossless. */
export const alac = () => bytes(m4a().toString('latin1').replace('mp4a', 'alac').replace('esds', 'free'))
