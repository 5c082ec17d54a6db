import { readLyrics } from '@/core/localLibrary/playing'
import { playList } from '@/core/playback/list'
import { queueNext } from '@/core/playback/queue'
import { playNext } from '@/core/playback/transport'
import { lineAt, parseLyrics } from '@/utils/lyrics'
import { alac, describedFrame, timedLyricsFrame, userFrame } from '../../support/audioFiles'
import { pickable } from '../../support/files'
import { createUnlockedWorld, openLibrary, tagged } from '../../support/localLibrary'

const ALBUM = { kind: 'localAlbum', id: 'one', name: 'One' }
const QUARTER_POWER = ' 000007D0 00000FA0 00002AF8'

let world, app

const importWith = (...extraFrames) => app.import(tagged('A', { extraFrames }))
const trackGain = text => userFrame('REPLAYGAIN_TRACK_GAIN', text)
const albumGain = text => userFrame('replaygain_album_gain', text)
const heardDb = () => Math.round(20 * Math.log10(app.player.sounding.source.volume))

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  app = await openLibrary(world)
})

describe('loudness', () => {
  it.each([
    ['ReplayGain', [trackGain('-12.00 dB')], -12],
    ['ReplayGain as other tools spell it', [trackGain('-7,9dB')], -8],
    ['an album gain alone', [albumGain('-3 dB')], -3],
    ["Sound Check's louder channel", [describedFrame('COMM', 'iTunNORM', QUARTER_POWER)], -6],
    ['ReplayGain before Sound Check', [userFrame('iTunNORM', QUARTER_POWER), trackGain('-9 dB')], -9],
    ['a quiet track, up to full volume', [trackGain('+4 dB')], 0],
    ['no tag', [], 0],
    ['damaged tags', [trackGain('-900 dB'), albumGain('loud'), userFrame('iTunNORM', '0 0')], 0],
  ])('follows %s', async (_, frames, db) => {
    await importWith(...frames)
    await app.play('A')
    expect(heardDb()).toBe(db)
  })

  it("is the album's only while the album plays in order", async () => {
    const extraFrames = [trackGain('-12 dB'), albumGain('-6 dB')]
    await app.import(tagged('A', { extraFrames }), tagged('Guest', { extraFrames }))
    await app.run(playList(ALBUM, app.songs('A')))
    expect(heardDb()).toBe(-6)

    await app.run(queueNext(app.songs('Guest')))
    await app.run(playNext())
    expect([app.heard(), heardDb()]).toEqual(['Guest', -12])

    await app.run(playList(ALBUM, app.songs('A'), 'shuffle'))
    expect(heardDb()).toBe(-12)
  })
})

test('a track that fails names a codec that the device may lack, or its missing file', async () => {
  await app.import(pickable('A.m4a', alac()))
  world.sources.isBroken = () => true
  await app.play('A')
  expect(app.notices.at(-1)).toContain("can't play ALAC")

  world.files.contents.clear()
  await app.play('A')
  expect(app.notices.at(-1)).toContain('File missing')
})

describe('lyrics', () => {
  const PLAIN = [{ text: 'One' }, { text: '' }, { text: 'दो' }]
  const TIMED = [{ text: 'Night tram', startMs: 1500 }, { text: 'Home', startMs: 61_000 }]
  const LRC = '[00:01.50]Night tram\n[01:01.00]Home'

  it.each([
    ['a lyrics frame', [describedFrame('USLT', '', 'One\r\n\r\nदो')], PLAIN],
    ["ffmpeg's frame", [userFrame('USLT', LRC)], TIMED],
    ["ffmpeg's frame with a language", [userFrame('lyrics-eng', LRC)], TIMED],
    ["foobar2000's frame", [userFrame('UNSYNCED LYRICS', 'One\r\rदो')], PLAIN],
    ['timed lines', [timedLyricsFrame([['Night tram', 1500], ['Home', 61_000]])], TIMED],
    ['timed syllables', [timedLyricsFrame([['Night', 1500], [' tram', 2000], ['\nHome', 61_000]])], TIMED],
    ['the timed one of two versions', [describedFrame('USLT', '', 'One'), userFrame('LYRICS', LRC)], TIMED],
    ['nowhere else', [userFrame('LYRICIST', 'Ira'), describedFrame('COMM', '', 'Nice')], []],
  ])('come from %s', async (_, frames, lines) => {
    await importWith(...frames)
    expect(await app.run(readLyrics(app.track('A').id))).toEqual(lines)
  })

  it('are neither stored nor read until they are shown, and a .lrc file is unsupported', async () => {
    await importWith(userFrame('USLT', LRC))
    const open = jest.spyOn(world.files, 'open')
    app = await openLibrary(world)
    await app.play('A')
    expect(open).not.toHaveBeenCalled()
    expect([...world.disk.values.values()].join()).not.toContain('Night tram')
    expect(await app.import(pickable('A.lrc', LRC))).toEqual(['unsupported'])
  })

  it.each([
    ['[0:01]a\n[00:02.5]b\n[00:03.05]c\n[00:04.005]d\n[00:05:25]e', '1000 a|2500 b|3050 c|4005 d|5250 e'],
    ['[ti:Song]\n[offset:+500]\n[00:09.00][00:01.00]Chorus\n[00:05.00]Verse', '500 Chorus|4500 Verse|8500 Chorus'],
    ['[00:01.00]<00:01.00> Word <00:01.50> times\n[00:02.00]', '1000 Word times|2000 '],
    ['[00:01.00]아침\n[00:01.00]Morning', '1000 아침\nMorning'],
    ['[Verse]\nWords\n[1:20] Solo', ' [Verse]| Words| [1:20] Solo'],
  ])('written as %j are read', (lrc, expected) => {
    expect(parseLyrics(lrc).map(({ startMs = '', text }) => `${startMs} ${text}`).join('|')).toBe(expected)
  })

  it('have a line being sung only where they are timed', () => {
    expect([0, 1500, 60_999, 90_000].map(ms => lineAt(TIMED, ms))).toEqual([-1, 0, 0, 1])
    expect(lineAt(PLAIN, 90_000)).toBe(-1)
  })
})
