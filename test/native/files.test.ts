import { Platform } from 'react-native'
import { dialogs } from '@/plugins/dialogs'
import { files } from '@/plugins/files'
import { DiskFullError } from '@/types/files'
import { disk } from '../support/native/fs'
import { picker, types } from '../support/native/picker'

jest.mock('@dr.pogodin/react-native-fs', () => require('../support/native/fs'))
jest.mock('@react-native-documents/picker', () => require('../support/native/picker'))

async function pick (name, content = 'sound', reported = {}) {
  picker.answer = [{ name, content, reported }]
  return (await dialogs.pickAudio())[0]
}

const text = bytes => Buffer.from(bytes).toString()
const outsideDocuments = () => [...disk.files.keys()].filter(path => !path.startsWith('/app/Documents/'))

beforeEach(disk.reset)
afterEach(() => jest.restoreAllMocks())

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os))

  test('the picker asks for several audio files, and a cancelled one picks nothing', async () => {
    expect(await dialogs.pickAudio()).toEqual([])
    expect(picker.lastOptions).toEqual({ mode: 'import', type: types.audio, allowMultiSelection: true })
    expect(await dialogs.pickDocument()).toBeUndefined()
  })

  test('a picker that fails says so', async () => {
    picker.answer = Object.assign(new Error('No picker'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' })
    await expect(dialogs.pickAudio()).rejects.toThrow('No picker')
  })

  test.each(['100% #1?.mp3', 'a%20b.mp3', 'सुबह का गीत.mp3'])('%s is copied in and measured', async name => {
    const file = await pick(name, 'sound', { name: undefined, size: undefined })
    expect(file).toMatchObject({ name: null, size: null })
    expect(await files.copyIn(file, 'tracks/a.mp3')).toBe(5)
    expect(text(disk.files.get('/app/Documents/tracks/a.mp3'))).toBe('sound')
  })

  test("releasing deletes the system's copies and never the listener's own files", async () => {
    const [imported, rejected] = [await pick('a b.mp3'), await pick('c d.pdf')]
    await files.copyIn(imported, 'tracks/a.mp3')
    await Promise.all([imported, rejected].map(dialogs.release))
    expect(outsideDocuments()).toHaveLength(os === 'ios' ? 0 : 2)
    expect(await files.list('tracks')).toEqual(['a.mp3'])
  })

  test('a disk that fills mid-copy is named, and nothing is left', async () => {
    const file = await pick('a.mp3')
    disk.freeBytes = 2
    await expect(files.copyIn(file, 'tracks/a.mp3')).rejects.toBeInstanceOf(DiskFullError)
    expect(await files.list('tracks')).toEqual([])
    await expect(files.append('notes/a.txt', 'text')).rejects.toBeInstanceOf(DiskFullError)
  })

  test('a read gives just its range, also when empty or at the end', async () => {
    await files.append('notes/a.txt', 'é1')
    await files.append('notes/a.txt', Uint8Array.of(50, 51))
    const { size, read } = await files.open('notes/a.txt')
    expect(size).toBe(5)
    const ranges = await Promise.all([read(0, 3), read(3, 99), read(2, 0), read(5, 1), read(9, 1)])
    expect(ranges.map(text)).toEqual(['é1', '23', '', '', ''])
  })

  test('a missing file or folder is no error, except to open', async () => {
    await files.remove('tracks/gone.mp3')
    expect(await files.locate('tracks/gone.mp3')).toBeUndefined()
    expect(await files.list('tracks')).toEqual([])
    await expect(files.open('tracks/gone.mp3')).rejects.toThrow('ENOENT')
  })

  test('a renamed file is found after the documents folder moves', async () => {
    await files.copyIn(await pick('a.wav'), 'tracks/a.wav')
    await files.move('tracks/a.wav', 'tracks/a.mp3')
    disk.moveDocuments('/new app/Documents')
    expect(await files.locate('tracks/a.mp3')).toBe('file:///new%20app/Documents/tracks/a.mp3')
  })

  test('saving tells saved, cancelled and failed apart, and leaves our file', async () => {
    await files.append('exports/My likes.csv', 'a,b')
    const save = () => dialogs.save('exports/My likes.csv', 'text/csv')
    expect(await save()).toBe(false)
    picker.answer = {}
    expect(await save()).toBe(true)
    expect([picker.lastOptions.fileName, text(picker.saved)]).toEqual(['My likes.csv', 'a,b'])
    picker.answer = { error: 'No output stream' }
    await expect(save()).rejects.toThrow('No output stream')
    expect(await files.list('exports')).toEqual(['My likes.csv'])
  })
})

test('iOS leaves imports out of its backups', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  await files.copyIn(await pick('a.mp3'), 'tracks/a.mp3')
  expect([...disk.excludedFromBackup]).toEqual(['/app/Documents/tracks'])
})

test("an Android file manager's file:// address is copied, and the original stays", async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  disk.files.set('/sdcard/My Song.mp3', Buffer.from('sound'))
  const file = { uri: 'file:///sdcard/My%20Song.mp3', name: 'My Song.mp3', size: 5 }
  expect(await files.copyIn(file, 'tracks/a.mp3')).toBe(5)
  await dialogs.release(file)
  expect(outsideDocuments()).toEqual(['/sdcard/My Song.mp3'])
})
