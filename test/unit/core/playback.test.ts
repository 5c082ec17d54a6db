import { showScreen } from '@/core/boot'
import { chooseFeed } from '@/core/deck/feeds'
import { playCard, tapCard } from '@/core/deck/play'
import { cycleRepeat, playList, toggleShuffle } from '@/core/playback/list'
import { setSleepTimer } from '@/core/playback/sleepTimer'
import { playNext, playPrevious, resume, seek, togglePlayback } from '@/core/playback/transport'
import { clearSkips } from '@/core/reactions/bulk'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, titles } from '../../support/core'

const LIKED = { kind: 'liked' }

let world
let app

const status = () => app.state().player.status

async function finishSong () {
  app.player.finish()
  await settle()
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
})

describe('the deck', () => {
  it('pauses and resumes on a tap', async () => {
    await app.run(tapCard())
    expect([app.heard(), status()]).toEqual([undefined, 'paused'])
    await app.run(tapCard())
    expect([app.heard(), status(), app.player.loads.length]).toEqual(['Song 1', 'playing', 1])
  })

  it('neither interrupts a list nor undoes a pause when it comes back on screen', async () => {
    await app.run(showScreen('Liked'))
    await app.run(playList(LIKED, songs(101, 103)))
    await app.run(showScreen('Discover'))
    expect(app.heard()).toBe('Song 101')

    await app.run(tapCard())
    expect(app.heard()).toBe('Song 1')

    await app.run(tapCard())
    await app.run(showScreen('Liked'))
    await app.run(showScreen('Discover'))
    expect(app.heard()).toBeUndefined()
  })

  it('keeps the card when its song ends on screen, and a tap replays it', async () => {
    app.player.reach(30_000)
    await finishSong()
    expect([app.cards()[0].title, app.heard()]).toEqual(['Song 1', undefined])

    await app.run(tapCard())
    expect(app.player.sounding).toMatchObject({ title: 'Song 1', positionMs: 0 })
  })

  it('plays on with no reaction when a song ends off screen or on remote Next, and Previous goes back', async () => {
    app.device.setForeground(false)
    await finishSong()
    app.player.emit({ type: 'remote', command: 'next' })
    await settle()
    expect(app.heard()).toBe('Song 3')
    expect([...world.disk.values.keys()].filter(key => /^(like|skip):/.test(key))).toEqual([])

    app.player.emit({ type: 'remote', command: 'previous' })
    expect([app.heard(), ...titles(app.cards())]).toEqual(['Song 2', 'Song 2', 'Song 3', 'Song 4'])
  })

  it('does not start cards that arrive in the background', async () => {
    world.music.beforeAnswer = () => delay(1000)
    await app.run(chooseFeed('chart-global'))
    app.device.setForeground(false)
    await jest.advanceTimersByTimeAsync(1000)
    app.device.setForeground(true)
    await settle()

    expect([app.cards().length, app.heard(), status()]).toEqual([3, undefined, 'cued'])
  })

  it('does not start cards that come back while the listener is in Settings', async () => {
    await app.swipe('skip', 60)
    await app.run(showScreen('Settings'))
    await app.run(clearSkips())

    expect([app.cards().length, app.heard()]).toEqual([3, undefined])
  })

  it('jumps to a card of the visible queue', async () => {
    await app.run(playCard('song-3'))
    expect([app.heard(), app.cards()[0].title]).toEqual(['Song 3', 'Song 3'])
  })
})

describe('a list', () => {
  beforeEach(() => app.run(playList(LIKED, songs(101, 120), 18)))

  it('plays on from the tapped row and stops at its end', async () => {
    await finishSong()
    expect(app.heard()).toBe('Song 120')
    await finishSong()
    expect([app.heard(), status()]).toEqual([undefined, 'ended'])
  })

  it('repeats all, and then one', async () => {
    await app.run(cycleRepeat())
    await finishSong()
    await finishSong()
    expect(app.heard()).toBe('Song 101')

    await app.run(cycleRepeat())
    await finishSong()
    expect(app.heard()).toBe('Song 101')
    await app.run(playNext())
    expect(app.heard()).toBe('Song 102')
  })

  it('goes back on Previous within 3 s, and restarts the song after that', async () => {
    app.player.reach(3001)
    await app.run(playPrevious())
    expect([app.heard(), app.player.seeks]).toEqual(['Song 119', [0]])

    app.player.reach(3000)
    await app.run(playPrevious())
    expect(app.heard()).toBe('Song 118')
  })

  it('shuffles and unshuffles around the song that is playing, across a relaunch too', async () => {
    await app.run(toggleShuffle())
    const order = app.queued()
    expect([order[0], app.player.loads.length]).toEqual(['Song 119', 2])
    expect([...order].sort()).toEqual(titles(songs(101, 120)))

    app = await world.launch()
    expect(app.queued()).toEqual(order)
    await app.run(toggleShuffle())
    await app.run(playNext())
    expect(app.heard()).toBe('Song 120')
  })

  it('is forgotten once the deck takes over', async () => {
    await app.swipe('skip')
    app = await world.launch()

    expect([app.navigator.roots, app.heard()]).toEqual([['Discover'], 'Song 2'])
  })

  it('plays from a place chosen after its end', async () => {
    await finishSong()
    await finishSong()
    await app.run(seek(9000))
    await app.run(resume())

    expect(app.player.sounding).toMatchObject({ title: 'Song 120', positionMs: 9000 })
  })
})

describe('a source that fails', () => {
  it('is looked up afresh and tried once more', async () => {
    world.sources.isBroken = url => url.includes('expired')
    await app.run(playList(LIKED, [song(9, { previewUrl: 'https://catalog.test/expired' })]))

    expect(app.player.sounding.source.url).toBe(song(9).previewUrl)
    expect(world.music.callsTo('fetchSongs')).toContainEqual([['song-9'], 'AU'])
  })

  it('then stays on its card until Retry', async () => {
    world.sources.isBroken = url => url.includes('/2.')
    await app.swipe('like')
    expect([app.cards()[0].title, status(), titles(app.player.loads)])
      .toEqual(['Song 2', 'failed', ['Song 1', 'Song 2', 'Song 2']])

    world.sources.isBroken = () => false
    await app.run(resume())
    expect(app.heard()).toBe('Song 2')
  })

  it('gives way to the next song of a list, until five fail in a row', async () => {
    world.sources.isBroken = url => !url.includes('/103.')
    await app.run(playList(LIKED, songs(101, 120)))
    expect(app.heard()).toBe('Song 103')

    await finishSong()
    expect([app.state().player.song.title, status(), app.notices.at(-1)])
      .toEqual(['Song 108', 'failed', "Couldn't play “Song 108”"])
  })

  it('is passed backwards by Previous, and forwards again at the top of the list', async () => {
    world.sources.isBroken = url => /10[13]\./.test(url)
    await app.run(playList(LIKED, songs(101, 104), 3))
    await app.run(playPrevious())
    expect(app.heard()).toBe('Song 102')

    await app.run(playPrevious())
    expect(app.heard()).toBe('Song 102')
  })

  it('includes one that stalls for 15 s', async () => {
    world.sources.stalls = url => url.includes('/101.')
    await app.run(playList(LIKED, songs(101, 102)))
    await jest.advanceTimersByTimeAsync(29_999)
    expect(status()).toBe('buffering')

    await jest.advanceTimersByTimeAsync(1)
    expect(app.heard()).toBe('Song 102')
  })

  it('never marks the next card with a late error', async () => {
    const { loadId } = app.player.sounding
    await app.swipe('skip')
    app.player.emit({ type: 'error', loadId })
    app.player.emit({ type: 'status', status: 'ended', loadId })
    await settle()

    expect([app.heard(), status(), app.player.loads.length]).toEqual(['Song 2', 'playing', 2])
  })
})

describe('a stored song', () => {
  const OLD_ADDRESS = 'https://old.catalog.test/9.m4a'

  beforeEach(() => {
    world.sources.stalls = url => url === OLD_ADDRESS
    world.music.beforeAnswer = () => delay(300)
  })

  it.each([
    ['its media has moved and the old address hangs', { previewUrl: OLD_ADDRESS }],
    ['its region has opened', { previewUrl: undefined }],
    ['it is back in the catalog', { isRemoved: true }],
  ])('plays after one lookup when %s', async (_, stored) => {
    await app.run(playList(LIKED, [song(9, stored)]))
    await jest.advanceTimersByTimeAsync(300)

    expect([app.player.sounding.source.url, app.notices]).toEqual([song(9).previewUrl, []])
  })

  it('does not wait for the lookup, and takes a correction without starting again', async () => {
    await app.run(playList(LIKED, [song(9, { title: 'Snog 9' })]))
    expect(app.heard()).toBe('Snog 9')

    await jest.advanceTimersByTimeAsync(300)
    expect([app.state().player.song.title, app.queued(), app.player.loads.length]).toEqual(['Song 9', ['Song 9'], 2])
  })
})

it.each([3000, 90_000])('takes a length of %d ms from the player, not from the catalog', async lengthMs => {
  world.sources.lengthMs = lengthMs
  await app.run(playList(LIKED, [song(101, { durationMs: 200_000 })]))

  expect(app.state().player.progress.durationMs).toBe(lengthMs)
})

describe('the sleep timer', () => {
  it('pauses when its time is up', async () => {
    await app.run(setSleepTimer(15))
    await jest.advanceTimersByTimeAsync(15 * 60_000 - 1)
    expect(app.heard()).toBe('Song 1')
    await jest.advanceTimersByTimeAsync(1)
    expect([app.heard(), app.state().player.sleepTimer]).toEqual([undefined, undefined])
  })

  it('pauses on a progress event where timers have stopped', async () => {
    await app.run(setSleepTimer(15))
    jest.setSystemTime(Date.now() + 15 * 60_000)
    app.player.reach(1000)
    expect(app.heard()).toBeUndefined()
  })

  it('does not stop a listener who presses Play after it ran out unnoticed', async () => {
    await app.run(setSleepTimer(15))
    await app.run(togglePlayback())
    jest.setSystemTime(Date.now() + 8 * 3_600_000)
    app.player.emit({ type: 'remote', command: 'play' })
    await settle()
    expect(app.heard()).toBe('Song 1')
  })

  it('can wait for the end of the song, and the rest of the list outlives a relaunch', async () => {
    await app.run(playList(LIKED, songs(101, 102)))
    await app.run(setSleepTimer('endOfSong'))
    await finishSong()
    expect(app.heard()).toBeUndefined()

    app = await world.launch()
    expect([app.navigator.roots, app.heard(), app.queued()]).toEqual([['Liked'], undefined, ['Song 101', 'Song 102']])
  })
})
