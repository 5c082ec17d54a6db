import { chooseFeed } from '@/core/deck/feeds'
import { undoSwipe } from '@/core/deck/undo'
import { selectShowsAds } from '@/store/ads/selectors'
import { delay } from '@/utils/time'
import { createWorld, PAGE_SIZE, settle, song, songs } from '../../support/core'

const MINUTE = 60_000

let world
let ads

function createAdsDouble () {
  let onClosed
  return {
    shown: 0,
    hasNone: false,
    async showInterstitial (onShown) {
      if (ads.hasNone) throw new Error('No fill')
      ads.shown++
      onShown()
      await new Promise(resolve => { onClosed = resolve })
    },
    async close () {
      onClosed()
      await settle()
    },
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  ads = createAdsDouble()
  world = createWorld({ ads })
  world.music.songs = songs(1, 200)
})

it('shows the first interstitial on the 25th swipe, across a relaunch and not counting an undone one', async () => {
  await (await world.launch()).swipe('skip', 20)
  const app = await world.launch()
  await app.swipe('like', 4)
  await app.run(undoSwipe())
  await app.swipe('like')
  expect(ads.shown).toBe(0)

  await app.swipe('like')
  expect(ads.shown).toBe(1)
})

it('needs both 25 swipes and 5 minutes for the next', async () => {
  const app = await world.launch()
  await app.swipe('skip', 25)
  await ads.close()

  await jest.advanceTimersByTimeAsync(5 * MINUTE - 1)
  await app.swipe('skip', 30)
  expect(ads.shown).toBe(1)
  await jest.advanceTimersByTimeAsync(1)
  await app.swipe('skip')
  expect(ads.shown).toBe(2)

  await ads.close()
  await jest.advanceTimersByTimeAsync(60 * MINUTE)
  await app.swipe('skip', 24)
  expect(ads.shown).toBe(2)
})

it('pauses the music and the undo clock, and resumes both', async () => {
  const app = await world.launch()
  await app.swipe('skip', 25)
  await jest.advanceTimersByTimeAsync(MINUTE)
  expect(app.heard()).toBeUndefined()

  await ads.close()
  expect(app.heard()).toBe('Song 26')
  await jest.advanceTimersByTimeAsync(4000)
  await app.run(undoSwipe())
  expect(app.heard()).toBe('Song 25')
})

it('does not resume a listener who paused during the ad', async () => {
  const app = await world.launch()
  await app.swipe('skip', 25)
  app.player.emit({ type: 'remote', command: 'pause' })
  await ads.close()

  expect(app.heard()).toBeUndefined()
})

it('does not undo a pause that came while the ad was loading', async () => {
  const { showInterstitial } = ads
  ads.showInterstitial = onShown => delay(1000).then(() => showInterstitial(onShown))
  world.music.songs[25].previewUrl = undefined
  const app = await world.launch()
  await app.swipe('skip', 25)
  app.player.emit({ type: 'remote', command: 'pause' })
  await jest.advanceTimersByTimeAsync(1000)
  await ads.close()
  await jest.advanceTimersByTimeAsync(MINUTE)

  expect(app.heard()).toBeUndefined()
})

it('does not let an unavailable card move on behind the ad', async () => {
  world.music.songs[25].previewUrl = undefined
  const app = await world.launch()
  await app.swipe('skip', 25)
  await jest.advanceTimersByTimeAsync(MINUTE)
  expect(app.heard()).toBeUndefined()

  await ads.close()
  await jest.advanceTimersByTimeAsync(2000)
  expect(app.heard()).toBe('Song 27')
})

it.each([
  ['its source broke behind the ad', app => app.player.emit({ type: 'error' })],
  ['the ad closed before the app was back in front', app => app.device.setForeground(false)],
])('resumes the song although %s', async (_, happen) => {
  const app = await world.launch()
  await app.swipe('skip', 25)
  happen(app)
  await ads.close()
  expect(app.heard()).toBe(app.device.isForeground() ? 'Song 26' : undefined)

  app.device.setForeground(true)
  expect(app.heard()).toBe('Song 26')
})

it('holds back a card that arrives behind the ad, and plays it afterwards', async () => {
  const app = await world.launch()
  await app.swipe('skip', 24)
  world.music.feeds['chart-global'] = [song(101), ...Array(PAGE_SIZE - 1).fill(null), ...songs(102, 120)]
  world.music.beforeAnswer = async (_method, _feed, offset) => offset > 0 && delay(1000)
  await app.run(chooseFeed('chart-global'))
  await app.swipe('skip')
  await jest.advanceTimersByTimeAsync(1000)
  expect([ads.shown, app.cards().length, app.heard()]).toEqual([1, 3, undefined])

  await ads.close()
  expect(app.heard()).toBe('Song 102')
})

it('goes on playing when an ad fails, and keeps the count', async () => {
  ads.hasNone = true
  const app = await world.launch()
  await app.swipe('skip', 26)
  expect([app.heard(), app.state().ads.counts]).toEqual(['Song 27', { swipesSinceAd: 26 }])

  ads.hasNone = false
  await app.swipe('skip')
  expect(ads.shown).toBe(1)
})

it('shows a buyer no ad, not even while a slow launch reads the cache with the store out of reach', async () => {
  world.billing = {
    getProducts: async () => [],
    readEntitlements: async () => ({ offlineLibrary: false, removeAds: true }),
  }
  await world.launch()
  world.billing.readEntitlements = () => Promise.reject(new Error('Offline'))
  world.disk.latency = () => delay(50)
  const app = await world.launch()
  const seen = new Set([selectShowsAds(app.state())])
  app.store.subscribe(() => seen.add(selectShowsAds(app.state())))
  world.disk.latency = async () => {}
  await jest.advanceTimersByTimeAsync(50)
  await app.swipe('skip', 30)

  expect([[...seen], ads.shown]).toEqual([[false], 0])
})
