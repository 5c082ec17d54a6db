import { readdir, rename, rm, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { folderSource } from '../../server/import/folderSource'
import { audioFile, download, listenTo, picture, sizeOfPicture, tone } from '../support/songs'
import { idsOf, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const importFolder = () => catalog.import(folderSource(catalog.folder))
const storedFiles = () => readdir(catalog.settings.mediaDir)

let hertz = 300
/** A short file that sounds like no other. */
function writeClip (name, options = {}) {
  hertz += 10
  return catalog.write(name, audioFile(tone(1, hertz), name.split('.').at(-1).toLowerCase(), options))
}

describe('a folder', () => {
  test('gives a song for each kind of audio file', async () => {
    const names = ['a.MP3', 'b.m4a', 'c.wav', 'd.flac', 'deep/er/e.ogg', 'f.opus', 'g.aiff', 'h.m4a']
    for (const title of names) {
      await writeClip(title, { tags: { title }, args: title === 'h.m4a' ? ['-c:a', 'alac'] : [] })
    }
    await writeClip('सुबह: 100%.wav')
    await catalog.write('notes.txt', 'text')

    expect(await importFolder()).toMatchObject({ notes: [expect.stringMatching(/: notes\.txt$/)] })
    const songs = await catalog.feed()
    expect(songs.map(song => song.title)).toEqual([...names, 'सुबह: 100%'])
    for (const { artist, previewUrl } of songs) {
      expect([artist, listenTo(await download(previewUrl)).seconds]).toEqual(['Unknown artist', expect.closeTo(1, 0)])
    }
  })

  test.each([
    ['every field', { title: '아침', artist: '하늘', album: 'Tides', genre: 'Dance', TSRC: 'AU-ABC-24-00001' },
      { title: '아침', artist: '하늘', album: 'Tides', genre: 'Dance', isrc: 'AUABC2400001' }],
    ['an album artist alone', { album_artist: 'Mira Vale' }, { artist: 'Mira Vale' }],
    ['a credit beside its members', { album_artist: 'Ira, Jass', DISCOGS_ALBUM_ARTISTS: 'Ira/Jass' },
      { artist: 'Ira, Jass', artists: ['Ira', 'Jass'] }],
    ['a date in two frames', { date: '2023-12-24' }, { releaseDate: '2023-12-24' }],
    ['entities', { artist: 'Ana &quot;Q&quot;', title: 'It&#39;s R&B', album: 'Cut&copy' },
      { artist: 'Ana "Q"', title: "It's R&B", album: 'Cut&copy' }],
    ['a list of artists', { artist: 'Ira & Jass', ARTISTS: 'Ira; Jass' }, { artists: ['Ira', 'Jass'] }],
  ])('reads %s from ID3v2.3 tags', async (_kind, tags, song) => {
    await writeClip('a.mp3', { tags, args: ['-id3v2_version', '3'] })
    await importFolder()
    expect(await catalog.feed()).toMatchObject([song])
  })

  test("takes a song's link from the first web tag that holds an http(s) address", async () => {
    const tags = { WEBSITE: 'https://kai.example', WWWAUDIOFILE: 'javascript:1', URL: 'https://kai.example/a' }
    await writeClip('a.flac', { tags })
    await importFolder()
    expect(await catalog.feed()).toMatchObject([{ link: tags.URL }])
  })

  test('follows linked folders once, and leaves hidden and system files alone', async () => {
    await writeClip('../elsewhere/Linked.mp3')
    await writeClip('...And More/Dotted.mp3')
    await symlink('../elsewhere', join(catalog.folder, 'link.mp3'))
    await symlink('.', join(catalog.folder, 'circle'))
    for (const name of ['._a.mp3', '.trash/a.mp3', 'Thumbs.db', '@eaDir/a.mp3', '$RECYCLE.BIN/a.mp3']) {
      await catalog.write(name, 'not audio')
    }
    expect(await importFolder()).toMatchObject({ rows: 2, notes: [] })
    expect(await catalog.feed()).toMatchObject([{ title: 'Dotted' }, { title: 'Linked' }])
  })

  test.each(['mp3', 'm4a', 'flac', 'opus'])('keeps the id of a %s file that is retagged and moved', async extension => {
    const file = audioFile(tone(1), extension, { tags: { title: 'Harbor', artist: 'Kai', genre: 'Jazz' } })
    const path = await catalog.write(`a.${extension}`, file)
    await importFolder()
    const [{ id, previewUrl }] = await catalog.feed()

    await rm(path)
    const tags = { title: 'Lights', artist: 'Mira', genre: 'Country' }
    await catalog.write(`new/b.${extension}`, audioFile(file, extension, { tags }))
    await importFolder()
    expect(await catalog.feed()).toMatchObject([{ id, previewUrl, ...tags }])
  })

  test('leaves a song the genre that its file has no tag for', async () => {
    await writeClip('a.mp3')
    await catalog.importCsv(['title,artist,genre,preview', 'Harbour,Kai,Jazz,a.mp3'])
    await importFolder()
    expect(await catalog.feed()).toMatchObject([{ genre: 'Jazz' }])
  })

  test('keeps untagged files of one name apart, and adds none twice after a move', async () => {
    const path = await writeClip('one/track.wav')
    await writeClip('two/track.wav')
    expect(await importFolder()).toMatchObject({ added: 2 })
    await rename(path, join(catalog.folder, 'track.wav'))
    expect(await importFolder()).toMatchObject({ added: 0, total: 2 })
  })

  test.each([
    ['a document', '%PDF-1.7\n'.repeat(200)],
    ['a concat script', 'ffconcat version 1.0\nfile a.mp3\n'],
    ['a playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\na.mp3\n#EXT-X-ENDLIST\n'],
  ])('with %s named as audio is refused', async (_kind, content) => {
    await writeClip('a.mp3')
    await catalog.write('b.mp3', content)
    await catalog.write('c.wav', '')
    const { message } = await importFolder().catch(error => error)
    expect(message.split('\n').sort()).toEqual([expect.stringMatching(/^b.mp3: is not MP3/), 'c.wav: is empty'])
    expect([await catalog.feed(), await storedFiles()]).toEqual([[], []])
  })
})

describe('covers', () => {
  const sizesOf = async ({ artworkUrl, thumbnailUrl }) =>
    [sizeOfPicture(await download(artworkUrl)), sizeOfPicture(await download(thumbnailUrl))]

  test('of any size are scaled for a card and a row, and stored once', async () => {
    const cover = picture('2400x1600', 'png')
    expect(cover.length).toBeGreaterThan(4_700_000)
    await writeClip('a.mp3', { cover })
    await writeClip('b.flac', { cover })
    await importFolder()
    expect(await sizesOf((await catalog.feed())[0])).toEqual(['800x800', '160x160'])
    expect((await storedFiles()).filter(name => name.endsWith('.jpg'))).toHaveLength(2)
  })

  test("come from the file, else from beside it, else from above a disc's folder", async () => {
    await writeClip('a/1.mp3', { cover: picture('100x100') })
    await Promise.all(['a/2.mp3', 'a/3.mp3', 'a/CD 1/4.ogg', 'b/5.mp3'].map(name => writeClip(name)))
    await catalog.write('a/Cover.JPG', picture('300x300'))
    await catalog.write('a/3.gif', picture('200x200', 'gif'))
    await catalog.write('b/holiday.jpg', picture('400x400'))

    expect(await importFolder()).toMatchObject({ notes: [expect.stringMatching(/: b.holiday\.jpg$/)] })
    const songs = await catalog.feed()
    const sizes = await Promise.all(songs.map(async song => song.artworkUrl && (await sizesOf(song))[0]))
    expect(sizes).toEqual(['100x100', '300x300', '200x200', '300x300', undefined])
  })

  test('that are damaged are named, and cost the song nothing more', async () => {
    await writeClip('a.mp3')
    await catalog.write('folder.png', picture('100x100', 'png').subarray(0, 50))
    expect(await importFolder()).toMatchObject({ added: 1, notes: [expect.stringMatching(/folder.png, .* damaged/)] })
  })
})

describe("a CSV file's media", () => {
  test('comes from paths relative to the file, with either kind of slash', async () => {
    await writeClip('clips/a  b.mp3')
    await catalog.write('covers/a.jpg', picture('64x64', 'bmp'))
    await catalog.importCsv(['title,artist,preview,artwork', 'Harbour,Kai,clips\\a  b.mp3,./covers/a.jpg'])
    const [song] = await catalog.feed()
    expect(listenTo(await download(song.previewUrl)).seconds).toBeCloseTo(1, 0)
    expect(sizeOfPicture(await download(song.artworkUrl))).toBe('64x64')
    // A clip's length is not its song's.
    expect(song.durationMs).toBeUndefined()
  })

  test('may be one file for several songs', async () => {
    await writeClip('a.mp3')
    await catalog.importCsv(['id,title,artist,preview', 'a,Harbour,Kai,a.mp3', 'b,Lights,Kai,a.mp3'])
    await catalog.remove(['a'])
    const songs = await catalog.feed()
    expect([idsOf(songs), (await fetch(songs[0].previewUrl)).status]).toEqual([['b'], 200])
  })

  test.each([
    ['missing.mp3', 'was not found'],
    ['../private.mp3', "is outside the CSV file's folder"],
    ['link.mp3', "is outside the CSV file's folder"],
    ['.', 'is not a file'],
    ['songs.csv', 'is not MP3'],
    ['file:///a.mp3', 'is not an http(s) URL'],
    ['https://me:secret@media.example/a.mp3', 'holds a sign-in'],
  ])('is refused if it is %s', async (cell, cause) => {
    await catalog.write('songs.csv', '')
    await symlink(await catalog.write('../private.mp3', 'private'), join(catalog.folder, 'link.mp3'))
    await expect(catalog.importCsv(['title,artist,preview', `Harbour,Kai,${cell}`]))
      .rejects.toThrow(`line 2: preview "${cell}" ${cause}`)
  })
})

describe('the media route', () => {
  test('serves ranges, and lets caches keep a file', async () => {
    await writeClip('a.mp3')
    await importFolder()
    const [{ previewUrl }] = await catalog.feed()
    const whole = await download(previewUrl)

    const part = await fetch(previewUrl, { headers: { range: 'bytes=190-199' } })
    expect([part.status, part.headers.get('content-type')]).toEqual([206, 'audio/mpeg'])
    expect(part.headers.get('content-range')).toBe(`bytes 190-199/${whole.length}`)
    expect(part.headers.get('cache-control')).toMatch(/^public, .*immutable/)
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(190, 200))

    const beyond = await fetch(previewUrl, { headers: { range: `bytes=${whole.length}-` } })
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${whole.length}`])
  })

  test('serves only imported files', async () => {
    await writeFile(join(catalog.settings.mediaDir, 'stray.mp3'), 'private')
    await catalog.write('a.mp3', 'private')
    for (const name of ['stray.mp3', '..%2Ffiles%2Fa.mp3', '', `${'0'.repeat(64)}.mp3`]) {
      expect((await catalog.get(`/v1/media/${name}`)).status).toBe(404)
    }
  })
})
