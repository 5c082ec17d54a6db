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
