import { chooseFeed } from '@/core/deck/feeds'
import { tapCard } from '@/core/deck/play'
import { hideArtist } from '@/core/reactions/hiddenArtists'
import { playList } from '@/core/playback/list'
import { pause, resume, seek } from '@/core/playback/transport'
import { clearSkips } from '@/core/reactions/bulk'
import { delay } from '@/utils/time'
import { createWorld, song, songs } from '../../support/core'

let world
let app

const miniPlayer = () => [app.state().player.song?.title, app.state().player.status]

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
})

describe('a paused deck', () => {
  it.each([
    ['its artist is hidden', hideArtist(song(2)), 'Song 3'],
    ['skips are cleared', clearSkips(), 'Song 1'],
  ])('cues the new top card when %s', async (_, action, top) => {
    await app.swipe('skip')
    await app.run(tapCard())
    await app.run(action)
    expect([...miniPlayer(), app.heard()]).toEqual([top, 'cued', undefined])

    await app.run(resume())
    expect(app.heard()).toBe(top)
  })

  it('cues a card that it was waiting for', async () => {
    world.music.beforeAnswer = () => delay(1000)
    await app.run(chooseFeed('chart-global'))
    await app.run(pause())
    await jest.advanceTimersByTimeAsync(1000)

    expect([...miniPlayer(), app.heard()]).toEqual(['Song 1', 'cued', undefined])
  })
})

describe("a song's end", () => {
  beforeEach(() => app.run(playList({ kind: 'liked' }, songs(101, 103))))

  it('starts nothing when a paused listener seeks to it', async () => {
    await app.run(pause())
    await app.run(seek(30_000))
    app.player.finish()

    expect(app.heard()).toBeUndefined()
  })

  it('leads on to the next song when only the player paused for it', async () => {
    await app.run(pause())
    await app.run(resume())
    app.player.emit({ type: 'status', status: 'paused' })
    app.player.finish()

    expect(app.heard()).toBe('Song 102')
  })
})

it('shows a call or an unplug as a pause, which only a headset or the listener ends', async () => {
  app.player.pause()
  app.device.setForeground(false)
  app.device.setForeground(true)
  await jest.advanceTimersByTimeAsync(60_000)
  expect([...miniPlayer(), app.heard()]).toEqual(['Song 1', 'interrupted', undefined])

  app.player.emit({ type: 'remote', command: 'play' })
  expect(app.heard()).toBe('Song 1')
})
