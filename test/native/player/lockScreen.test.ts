import { Platform } from 'react-native'
import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

describe.each(platforms)('the lock screen on %s', platform => {
  runOnPhone(platform)

  test.each([
    ['a file', 'file:///app/Caches/clips/second.jpg'],
    ['on the web', 'https://catalog.example/second.jpg'],
    ['missing', undefined],
  ])("shows the current song's cover when it is %s, although the last one's arrives late", async (_, artworkUrl) => {
    const player = watchPlayer()
    player.load('first', { source: { url: 'first', artworkUrl: 'https://catalog.example/slow.jpg' } })
    await settle()
    player.load('second', { title: 'Second', source: { url: 'second', artworkUrl } })
    await settle(2000)

    expect(engine.lockScreen).toEqual({ title: 'Second', cover: artworkUrl })
  })
})

describe("Android's notification", () => {
  runOnPhone('android')

  test.each([
    [24, 'forward', 'remote-jump-forward'],
    [32, 'forward', 'remote-jump-forward'],
    [33, 'next', 'remote-next'],
  ])('has one button for the next song at API level %d', async (level, button, event) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level)
    const player = watchPlayer()
    player.load('first')
    await settle()
    expect(engine.notificationButtons).toEqual(['play', 'pause', 'previous', button])
    expect(engine.options.capabilities).toContain('next')

    engine.emit(event)
    await settle()
    expect(player.events.at(-1)).toEqual({ type: 'remote', command: 'next' })
  })
})
