import { MISSES_TO_STOP, REQUEST_TIMEOUT_MS } from '@/config/limits'
import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, setAppState, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

describe.each(platforms)('setting the player up on %s', platform => {
  runOnPhone(platform)

  test('happens once, at the first load, with the lock-screen controls', async () => {
    const player = watchPlayer()
    player.play()
    player.stop()
    await settle()
    expect(engine.setupCount).toBe(0)

    player.load('a')
    player.load('b')
    await settle()
    expect(engine.setupCount).toBe(1)
    expect(engine.options.capabilities).toEqual(['play', 'pause', 'previous', 'next', 'seek'])
    expect(engine.starts).toEqual([{ url: 'b', position: 0 }])
  })

  test('can happen ahead, so that the first song goes straight to the native player', async () => {
    const player = watchPlayer()
    player.prepare()
    await settle()
    player.load('a')

    expect([engine.setupCount, engine.track.url, engine.playWhenReady]).toEqual([1, 'a', true])
  })

  test('waits for the foreground', async () => {
    const player = watchPlayer()
    setAppState('background')
    player.load('a')
    await settle(5000)
    expect(engine.setupCount).toBe(0)

    setAppState('active')
    await settle()
    expect(player.statuses()).toEqual(['loading', 'playing'])
  })

  test('fails the load when it fails, and is tried again by the next', async () => {
    const player = watchPlayer()
    engine.setupFailures = ['runtime_exception']
    player.load('a')
    await settle()
    expect(player.statuses()).toEqual(['loading', 'error'])

    player.load('a')
    await settle()
    expect(engine.heard).toBe('a')
  })

  test('takes over a native player that outlived a reload', async () => {
    engine.playerOptions = {}
    watchPlayer().load('a')
    await settle()
    expect(engine.heard).toBe('a')
  })
})

describe('the Android service', () => {
  runOnPhone('android')

  test('is registered before any load', () => {
    expect(watchPlayer().registerTask.mock.calls).toEqual([['TrackPlayer', expect.any(Function)]])
  })

  test('never finishes, since timers stop in the background once it has', async () => {
    const [[, findTask]] = watchPlayer().registerTask.mock.calls
    const finished = jest.fn()
    findTask()().then(finished)
    await settle(3_600_000)

    expect(finished).not.toHaveBeenCalled()
  })

  test('stays in the foreground through five songs that each stall, are looked up and stall again', async () => {
    watchPlayer().load('a')
    await settle()

    expect(engine.options.android.stopForegroundGracePeriod * 1000)
      .toBeGreaterThan(MISSES_TO_STOP * 3 * REQUEST_TIMEOUT_MS)
  })

  test('starts although the library is late to see the foreground', async () => {
    const player = watchPlayer()
    engine.setupFailures = Array(2).fill('android_cannot_setup_player_in_background')
    player.load('a')
    await settle(500)
    expect(player.statuses()).toEqual(['loading', 'playing'])
  })

  test('leaves the process alive when the app is swiped away', async () => {
    watchPlayer().load('a')
    await settle()
    expect(engine.options.android.appKilledPlaybackBehavior).toBe('pause-playback')
  })
})
