import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

describe.each(platforms)('loading songs on %s', platform => {
  let player
  runOnPhone(platform)
  beforeEach(async () => {
    player = watchPlayer()
    player.load('first')
    await settle()
  })

  test.each([3, 90])('a clip of %i s has its real length before the first tick, and ends', async seconds => {
    engine.sources.set('clip', seconds)
    player.load('clip')
    await settle()
    expect(player.progress().at(-1)).toEqual([0, seconds * 1000])

    engine.playFor(0.5)
    await settle()
    expect(player.progress().at(-1)).toEqual([500, seconds * 1000])

    engine.playFor(seconds)
    await settle()
    player.pause()
    await settle()
    expect(player.statuses()).toEqual(['loading', 'playing', 'ended'])
  })

  test('a load reaches the native player, and silences the old song, before it returns', () => {
    const headers = { Authorization: 'Bearer 1' }
    player.load('second', { source: { url: 'second', headers } })
    expect(engine.heard).toBeUndefined()
    expect(engine.track).toEqual({ url: 'second', title: 'Night Tram', artist: 'Odessa Vale', headers })
  })

  test('a stalled load holds up neither a pause nor the next song', async () => {
    engine.sources.set('slow', 'stalled')
    player.load('slow')
    await settle()
    player.pause()
    await settle()
    expect(player.statuses()).toEqual(['loading', 'paused'])
    expect(engine.playWhenReady).toBe(false)

    player.load('next')
    await settle()
    expect(engine.heard).toBe('next')
  })

  test('each song has its own volume', async () => {
    player.load('quiet', { source: { url: 'quiet', volume: 0.25 } })
    expect(engine.volume).toBe(0.25)
    player.load('plain')
    expect(engine.volume).toBe(1)
  })

  test('a missing clip is one error', async () => {
    engine.sources.set('gone', 'missing')
    player.load('gone')
    await settle()
    expect(player.statuses()).toEqual(['loading', 'error'])
  })

  test.each([undefined, '', ' '])('artwork of %p is left out', async artworkUrl => {
    player.load('plain', { source: { url: 'plain', artworkUrl } })
    await settle()
    expect(engine.heard).toBe('plain')
    expect(engine.lockScreen).toEqual({ title: 'Night Tram' })
  })

  test('an empty address is an error, and never reaches the native player', async () => {
    engine.sources.set('about:blank', 'missing')
    player.load('')
    await settle()
    expect(player.statuses().at(-1)).toBe('error')
    expect(engine.track.url).toBe('about:blank')
    expect(engine.heard).toBeUndefined()
  })

  test.each([
    ['progress', () => engine.playFor(20)],
    ['end', () => engine.playFor(30)],
    ['error', () => engine.fail()],
  ])("the old song's late %s is not taken for the new one's", async (_, happen) => {
    engine.lateEvents = []
    happen()
    engine.sources.set('second', 'stalled')
    player.load('second')
    await settle()
    engine.deliverLateEvents()
    await settle()
    expect(player.statuses()).toEqual(['loading'])
    expect(new Set(player.progress().flat())).toEqual(new Set([0]))

    engine.finishBuffering(30)
    expect(engine.starts.at(-1)).toEqual({ url: 'second', position: 0 })
  })

  test('a song loaded paused makes no sound, and keeps its position', async () => {
    player.load('resumed', { autoplay: false, positionMs: 12000 })
    await settle()
    expect(player.statuses()).toEqual(['paused'])
    expect(new Set(player.progress().map(([positionMs]) => positionMs))).toEqual(new Set([12000]))
    expect(player.progress().at(-1)).toEqual([12000, 30000])

    player.play()
    await settle()
    expect(engine.starts.slice(1)).toEqual([{ url: 'resumed', position: 12 }])
  })

  test('a position is not handed on to the next song', async () => {
    engine.sources.set('slow', 'stalled')
    player.load('slow', { positionMs: 12000 })
    await settle()
    player.load('passed over')
    player.load('next')
    await settle()
    expect(engine.starts.slice(1)).toEqual([{ url: 'next', position: 0 }])
  })

  test('a seek is reported at once, and progress goes on from there', async () => {
    player.seek(20000)
    await settle(0)
    expect(player.progress().at(-1)).toEqual([20000, 30000])
    engine.playFor(0.5)
    await settle()
    expect(player.progress().at(-1)).toEqual([20500, 30000])
    expect(player.statuses()).toEqual(['loading', 'playing'])
  })

  test('stop unloads the song and says no more of it', async () => {
    const eventCount = player.events.length
    player.stop()
    player.play()
    await settle(5000)
    expect(engine.track).toBeUndefined()
    expect(player.events).toHaveLength(eventCount)
  })

  test('a song loaded straight after stop survives the reset, and waits for only one', async () => {
    player.stop()
    player.stop()
    player.load('second')
    await settle(500)
    expect(engine.heard).toBe('second')
  })
})
