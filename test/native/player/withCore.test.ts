import NetInfo from '@react-native-community/netinfo'
import { swipe } from '@/core/deck/swipe'
import { togglePlayback } from '@/core/playback/transport'
import { createCacheFolder } from '@/plugins/cacheFolder'
import { createDevice } from '@/plugins/device'
import { selectIsOffline } from '@/store/network/selectors'
import { createWorld, song, titles } from '../../support/core'
import { disk } from '../../support/native/fs'
import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, setAppState, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

describe.each(platforms)('the core with the real plugins on %s', platform => {
  let app
  runOnPhone(platform)
  beforeEach(async () => {
    disk.reset()
    const plugins = { player: watchPlayer().plugin, device: createDevice(), cacheFolder: createCacheFolder() }
    app = await createWorld(plugins).launch({ onboarding: 'notNow' })
    await settle()
    engine.playFor(1)
    await settle()
  })

  const now = () => ({ title: app.state().player.song.title, status: app.state().player.status, heard: engine.heard })
  const playing = number => ({ title: song(number).title, status: 'playing', heard: song(number).previewUrl })
  const silent = (number, status = 'paused') => ({ title: song(number).title, status, heard: undefined })

  async function after (happen, ms?) {
    happen()
    await settle(ms)
    return now()
  }

  const like = () => app.dispatch(swipe(app.cards()[0].id, 'like'))

  test('after 50 swipes in 5 s with late events, the card, the sound and the record agree', async () => {
    const seen = []
    engine.lateEvents = []
    for (let count = 1; count <= 50; count++) {
      seen.unshift(app.cards()[0])
      if (count % 3 === 0) engine.fail()
      else engine.playFor(count)
      const stale = engine.lateEvents.splice(0)
      await after(like, 5)
      await after(() => stale.forEach(deliver => deliver()), 95)
    }
    expect(await after(engine.deliverLateEvents)).toEqual(playing(51))
    expect(app.cards()[0].title).toBe('Song 51')
    expect(await app.likes()).toEqual(titles(seen))
    expect(engine.starts)
      .toEqual(Array.from({ length: 51 }, (_, index) => ({ url: song(index + 1).previewUrl, position: 0 })))
  })

  test('the next card plays from the file fetched ahead', async () => {
    const download = disk.downloads.find(({ options }) => options.fromUrl === song(2).previewUrl)
    await after(() => download.respond('ID3 and a tune'))
    expect(await after(like)).toEqual({ ...playing(2), heard: expect.stringMatching(/^file:.*\.mp3$/) })
  })

  test.each([
    ['missing', 1000],
    ['stalled', 31000],
  ])('a preview that is %s fails, and the next swipe plays', async (fault, ms) => {
    engine.sources.set(song(2).previewUrl, fault)
    expect(await after(like, ms)).toEqual(silent(2, 'failed'))
    expect(await after(like)).toEqual(playing(3))
  })

  test('the button matches the sound through a long call', async () => {
    expect(await after(engine.beginCall, 60000)).toEqual(silent(1, 'interrupted'))
    expect(await after(engine.endCall)).toEqual(playing(1))
  })

  test('a call never undoes a pause', async () => {
    await after(() => app.dispatch(togglePlayback()))
    await after(engine.beginCall)
    expect(await after(engine.endCall)).toEqual(silent(1))
  })

  test('an unplug pauses, and the headset button then toggles', async () => {
    expect(await after(engine.unplug, 60000)).toEqual(silent(1, 'interrupted'))
    expect(await after(engine.pressHeadsetButton)).toEqual(playing(1))
    expect(await after(engine.pressHeadsetButton)).toEqual(silent(1))
  })

  test('with no screen, Next, Previous and the end of a song move on and record no reaction', async () => {
    setAppState('background')
    expect(await after(() => engine.emit('remote-next'))).toEqual(playing(2))
    expect(await after(() => engine.playFor(30))).toEqual(playing(3))
    expect(await after(() => engine.emit('remote-previous'))).toEqual(playing(2))
    expect(await app.likes()).toEqual([])
  })

  test('the headset button replays a card that has ended', async () => {
    expect(await after(() => engine.playFor(30))).toEqual(silent(1, 'ended'))
    expect(await after(engine.pressHeadsetButton)).toEqual(playing(1))
    expect(engine.position).toBe(0)
  })

  test('an unknown network raises no banner', async () => {
    const [report] = NetInfo.addEventListener.mock.lastCall
    report({ type: 'unknown', isConnected: false })
    expect(selectIsOffline(app.state())).toBe(false)
    expect(await after(like)).toEqual(playing(2))
  })
})
