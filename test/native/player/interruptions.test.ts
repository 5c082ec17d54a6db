import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

describe.each(platforms)('a song that is playing on %s', platform => {
  let player
  runOnPhone(platform)
  beforeEach(async () => {
    player = watchPlayer()
    player.load('song')
    await settle()
    engine.playFor(5)
    await settle()
  })

  async function takeCall (during = () => {}, ending = {}) {
    engine.beginCall()
    await settle(2000)
    expect(player.status()).toBe('paused')
    during()
    await settle()
    engine.endCall(ending)
    await settle()
  }

  test('shows as paused during a call, and goes on after it', async () => {
    await takeCall()
    expect([player.status(), engine.heard]).toEqual(['playing', 'song'])
  })

  test('never shows as paused while its clock runs, even if no tick arrives', async () => {
    engine.lateEvents = []
    for (let second = 0; second < 5; second++) {
      engine.playFor(1)
      await settle(1000)
    }
    expect(player.statuses()).toEqual(['loading', 'playing'])
  })

  test.each([
    ['a pause just before a call', async () => { player.pause(); await takeCall() }],
    ['a pause during a call', () => takeCall(player.pause)],
    ['another app that keeps the sound', () => takeCall(undefined, { mayResume: false })],
    ['an unplug', async () => { engine.unplug(); await settle() }],
    ['an unplug and a later call', async () => { engine.unplug(); await settle(60000); await takeCall() }],
  ])('stays silent after %s', async (_, happen) => {
    await happen()
    expect([player.status(), engine.heard]).toEqual(['paused', undefined])
    expect(engine.starts).toHaveLength(1)
  })

  test('passes remote buttons on, and leaves the sound to whoever hears them', async () => {
    player.events.length = 0
    const commands = ['play', 'pause', 'next', 'previous']
    commands.forEach(command => engine.emit(`remote-${command}`))
    engine.emit('remote-seek', { position: 12.5 })
    engine.emit('remote-seek', { position: -9223372036854776 })
    await settle()
    expect(player.events).toEqual([
      ...commands.map(command => ({ type: 'remote', command })),
      { type: 'remoteSeek', positionMs: 12500 },
    ])
    expect(engine.heard).toBe('song')
  })
})

describe('a call on iOS', () => {
  runOnPhone('ios')

  test('is resumed from when the silence is reported before its cause', async () => {
    const player = watchPlayer()
    player.load('song')
    await settle()
    engine.setPlayWhenReady(false, { keepsState: true })
    await settle(200)
    engine.beginCall()
    await settle(60000)
    engine.endCall()
    await settle()
    expect([player.status(), engine.heard]).toEqual(['playing', 'song'])
  })
})
