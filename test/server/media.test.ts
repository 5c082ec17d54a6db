import { readdir, rename, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { folderSource } from '../../server/import/folderSource'
import { COVER, m4a, mp3, PDF, wav } from '../support/audioFiles'
import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const importFolder = () => catalog.import(folderSource(catalog.folder))
const bytesOf = async response => Buffer.from(await response.arrayBuffer())

describe('a folder', () => {
  test('puts each clip in All New with its tags, cover and sound', async () => {
    const clips = [
      mp3({ title: 'Harbour', artist: 'Mira Vale', album: 'Tides', genre: 'Dance', date: '2024', isrc: 'AU-ABC-24-00001', cover: COVER }),
      m4a({ title: '아침', artist: '하늘', date: '2023-05-02' }),
      wav(),
    ]
    await Promise.all(['a.MP3', 'deep/er/b.m4a', 'सुबह 100%.wav'].map((name, index) => catalog.write(name, clips[index])))
    await catalog.write('notes.txt', 'text')
    await catalog.write('._a.MP3', 'resource fork')

    expect(await importFolder()).toMatchObject({ songs: 3, notes: [expect.stringMatching(/: notes\.txt$/)] })
    const songs = await catalog.feed()
    expect(songs).toMatchObject([
      { title: 'Harbour', artist: 'Mira Vale', album: 'Tides', genre: 'Dance', isrc: 'AUABC2400001', durationMs: 3000 },
      { title: '아침', artist: '하늘' },
      { title: 'सुबह 100%', artist: 'Unknown artist', artworkUrl: undefined },
    ])
    const previews = await Promise.all(songs.map(song => fetch(song.previewUrl)))
    expect(previews.map(response => response.headers.get('content-type'))).toEqual(['audio/mpeg', 'audio/mp4', 'audio/wav'])
    for (const [index, preview] of previews.entries()) expect(clips[index].equals(await bytesOf(preview))).toBe(true)
    expect(await bytesOf(await fetch(songs[0].artworkUrl))).toEqual(COVER)
  })

  test('keeps untagged clips of one name apart, and adds none twice when repeated after a move', async () => {
    const path = await catalog.write('one/track.wav', wav({ seconds: 1 }))
    await catalog.write('two/track.wav', wav({ seconds: 2 }))
    expect(await importFolder()).toMatchObject({ added: 2 })
    await rename(path, join(catalog.folder, 'track.wav'))
    expect(await importFolder()).toMatchObject({ added: 0, total: 2 })
  })

  test("with a file that isn't what its name says is refused, and leaves nothing behind", async () => {
    await Promise.all([catalog.write('a.mp3', mp3({ cover: COVER })), catalog.write('b.mp3', PDF), catalog.write('c.wav', '')])
    await expect(importFolder()).rejects.toThrow('b.mp3: is not MP3, M4A or WAV audio\nc.wav: is not MP3')
    expect(await catalog.feed()).toEqual([])
    expect(await readdir(catalog.settings.mediaDir)).toEqual([])
  })
})

describe("a CSV file's media", () => {
  test('is copied from paths relative to the file, with either kind of slash', async () => {
    const clip = mp3()
    await Promise.all([catalog.write('clips/a  b.mp3', clip), catalog.write('covers/a.jpg', COVER)])
    await catalog.importCsv(['title,artist,preview,artwork', 'Harbour,Kai,clips\\a  b.mp3,./covers/a.jpg'])
    const [song] = await catalog.feed()
    expect(clip.equals(await bytesOf(await fetch(song.previewUrl)))).toBe(true)
    expect((await fetch(song.artworkUrl, { method: 'HEAD' })).headers.get('content-type')).toBe('image/png')
  })

  test.each([
    ['preview', 'missing.mp3', 'was not found'],
    ['preview', '../private.mp3', "is outside the CSV file's folder"],
    ['preview', 'link.mp3', "is outside the CSV file's folder"],
    ['preview', '.', 'is not a file'],
    ['preview', 'songs.csv', 'is not MP3, M4A or WAV audio'],
    ['preview', 'file:///a.mp3', 'is neither an http(s) URL nor a relative path'],
    ['preview', 'https://me:secret@media.example/a.mp3', 'holds a sign-in'],
    ['artwork', 'songs.csv', 'is not a JPEG'],
  ])('%s %s is refused', async (column, cell, cause) => {
    await catalog.write('songs.csv', '')
    await symlink(await catalog.write('../private.mp3', mp3()), join(catalog.folder, 'link.mp3'))
    await expect(catalog.importCsv([`title,artist,${column}`, `Harbour,Kai,${cell}`])).rejects.toThrow(`line 2: ${column} "${cell}" ${cause}`)
  })
})

describe('the media route', () => {
  test('serves ranges, and lets caches keep a file for good', async () => {
    const clip = mp3()
    await catalog.write('a.mp3', clip)
    await importFolder()
    const [{ previewUrl }] = await catalog.feed()

    const part = await fetch(previewUrl, { headers: { range: 'bytes=190-199' } })
    expect(part.status).toBe(206)
    expect(part.headers.get('content-range')).toBe(`bytes 190-199/${clip.length}`)
    expect(part.headers.get('cache-control')).toBe('public, max-age=31536000, immutable')
    expect(await bytesOf(part)).toEqual(clip.subarray(190, 200))

    const beyond = await fetch(previewUrl, { headers: { range: `bytes=${clip.length}-` } })
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${clip.length}`])
  })

  test('serves only imported files', async () => {
    await writeFile(join(catalog.settings.mediaDir, 'stray.mp3'), mp3())
    await catalog.write('a.mp3', mp3())
    for (const name of ['stray.mp3', '..%2Ffiles%2Fa.mp3', '', `${'0'.repeat(64)}.mp3`]) expect((await catalog.get(`/v1/media/${name}`)).status).toBe(404)
  })
})
