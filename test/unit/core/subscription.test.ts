import { connect } from '@/core/auth'
import { finishOnboarding } from '@/core/boot'
import { playList } from '@/core/playback/list'
import { pause } from '@/core/playback/transport'
import { t } from '@/lang'
import { selectAccess } from '@/store/auth/selectors'
import { MusicError } from '@/types/music'
import { delay } from '@/utils/time'
import { createWorld, settle, song, SUBSCRIBER } from '../../support/core'

let world

const playOne = number => playList({ kind: 'library' }, [song(number)])
const playing = app => [app.state().player.mode, app.player.sounding?.source.url]

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
  world.music.auth = SUBSCRIBER
})

it.each([
  ['subscriber', SUBSCRIBER, 'full'],
  ['noSubscription', { ...SUBSCRIBER, canPlayCatalog: false }, 'preview'],
  ['denied', { ...SUBSCRIBER, status: 'denied' }, 'preview'],
  ['restricted', { ...SUBSCRIBER, status: 'restricted' }, 'preview'],
  ['notDetermined', { ...SUBSCRIBER, status: 'notDetermined' }, 'preview'],
])('plays the right version when access is %s', async (access, auth, mode) => {
  world.music.auth = auth
  const app = await world.launch()

  expect(selectAccess(app.state())).toBe(access)
  expect(playing(app)).toEqual([mode, expect.stringContaining(mode)])
})

it('prompts on Allow and not on Not now, and says so if connecting fails', async () => {
  world.music.authorize = jest.fn().mockRejectedValue(new Error('No service'))
  const app = await world.launch({ onboarding: 'notNow' })
  expect(world.music.authorize).not.toHaveBeenCalled()

  await app.run(connect())
  expect(app.notices).toEqual([t.notices.couldNotConnect])
})

it('silences the old song at once, and the newest request wins over a slower stream', async () => {
  const app = await world.launch()
  world.music.beforeAnswer = (_, { id }) => delay(id === 'song-101' ? 2000 : 1000)
  await app.run(playOne(101))
  expect(app.heard()).toBeUndefined()

  await app.run(playOne(102))
  await jest.advanceTimersByTimeAsync(3000)
  expect(app.player.loads.map(load => load.title)).toEqual(['Song 1', 'Song 102'])
})

it('keeps a pause that came while the stream was opening', async () => {
  const app = await world.launch()
  world.music.beforeAnswer = () => delay(1000)
  await app.run(playOne(101))
  await app.run(pause())
  await jest.advanceTimersByTimeAsync(1000)

  expect([app.heard(), app.state().player.status]).toEqual([undefined, 'cued'])
})

it('drops to previews with one notice when a stream is refused', async () => {
  const app = await world.launch()
  world.music.auth = { ...SUBSCRIBER, canPlayCatalog: false }
  await app.run(playOne(101))
  expect(playing(app)).toEqual(['preview', song(101).previewUrl])

  await app.swipe('like', 3)
  expect(app.notices).toEqual([t.notices.subscriptionLapsed])
})

it('plays the preview, as a preview, where a song has no full stream', async () => {
  world.music.play = async () => { throw new MusicError('failed') }
  const app = await world.launch()
  expect(playing(app)).toEqual(['preview', song(1).previewUrl])

  await app.swipe('skip')
  expect([...playing(app), app.notices]).toEqual(['preview', `cached:${song(2).previewUrl}`, []])
})

it('gives up on a song whose stream is refused and whose preview is broken', async () => {
  const app = await world.launch()
  world.music.play = () => delay(100).then(() => { throw new MusicError('refused') })
  world.sources.isBroken = () => true
  await app.run(playOne(101))
  await jest.advanceTimersByTimeAsync(5000)

  expect(app.state().player.status).toBe('failed')
  expect(app.player.loads.filter(load => load.title === 'Song 101')).toHaveLength(2)
})

it('is not disconnected by a slow answer from before the listener allowed it', async () => {
  world.music.auth = { ...SUBSCRIBER, status: 'notDetermined' }
  world.music.readAuth = (auth = world.music.auth) => delay(5000).then(() => auth)
  const app = await world.launch()
  await jest.advanceTimersByTimeAsync(1000)
  world.music.auth = SUBSCRIBER
  await app.run(finishOnboarding('allow'))
  await jest.advanceTimersByTimeAsync(15_000)

  expect([selectAccess(app.state()), app.notices]).toEqual(['subscriber', []])
})

it('notices a lapse on return to the foreground', async () => {
  const app = await world.launch()
  app.device.setForeground(false)
  world.music.auth = { ...SUBSCRIBER, canPlayCatalog: false }
  app.device.setForeground(true)
  await settle()

  expect([...playing(app), app.notices]).toEqual(['preview', song(1).previewUrl, [t.notices.subscriptionLapsed]])
})

it('launches on the last known state when the service does not answer', async () => {
  await world.launch()
  world.music.readAuth = () => new Promise(() => {})
  const app = await world.launch()
  await jest.advanceTimersByTimeAsync(300)

  expect(playing(app)).toEqual(['full', 'https://catalog.test/full/song-1'])
})
