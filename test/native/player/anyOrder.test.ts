// The real core and the real player plugin, over each platform's native double.
import fc from 'fast-check'
import { DeviceEventEmitter } from 'react-native'
import { SWIPES_PER_AD } from '@/config/limits'
import { showInterstitialIfDue } from '@/core/ads'
import { refreshAuth } from '@/core/auth'
import { tapCard } from '@/core/deck/play'
import { swipe } from '@/core/deck/swipe'
import { cycleRepeat, playList, toggleShuffle } from '@/core/playback/list'
import { dropFromQueue, moveInQueue, queueNext, removeFromQueue } from '@/core/playback/queue'
import { pause, playNext, playPrevious, resume, seek } from '@/core/playback/transport'
import { like } from '@/core/reactions/react'
import { adCountsChanged } from '@/store/ads/slice'
import { selectWantsSound } from '@/store/player/selectors'
import { selectCurrentEntry } from '@/store/queue/selectors'
import { delay } from '@/utils/time'
import { createWorld, song, songs, SUBSCRIBER } from '../../support/core'
import { engine } from '../../support/native/trackPlayerEngine'
import { platforms, runOnPhone, settle } from '../../support/native/trackPlayerPhone'
import { watchPlayer } from './watchPlayer'

const CATALOG = songs(1, 60).map((each, index) => index % 9 === 4 ? { ...each, previewUrl: undefined } : each)
const TICK_MS = 500

const songIdAt = url => `song-${/(\d+)(\.m4a)?$/.exec(url)[1]}`

async function wait (ms) {
  for (let passed = 0; passed < ms; passed += TICK_MS) {
    engine.playFor(TICK_MS / 1000)
    await settle(TICK_MS)
  }
}

/** What the listener does to ask for sound. */
const requests = {
  swipe: ({ app }, choice) => app.cards()[0] && app.dispatch(swipe(app.cards()[0].id, choice % 2 ? 'like' : 'skip')),
  skipAround: ({ app }, choice) => app.dispatch(choice % 3 ? playNext() : playPrevious()),
  playList: ({ app }, choice) => app.dispatch(playList({ kind: 'liked' }, CATALOG.slice(20, 32), choice)),
  tapCard: ({ app }) => app.dispatch(tapCard()),
  resume: ({ app }) => app.dispatch(resume()),
}

/** Everything else. None of it may end a pause. */
const happenings = {
  pause (run) {
    run.app.dispatch(pause())
    run.isPaused = true
  },
  seek: ({ app }, choice) => app.dispatch(seek(choice * 2000)),
  heartTopCard ({ app }) { if (app.cards()[0]) app.dispatch(like(app.cards()[0])) },
  editQueue ({ app }, choice) {
    const current = app.state().player.song
    const edits = [
      toggleShuffle(), cycleRepeat(), removeFromQueue(choice), moveInQueue(choice, 2),
      queueNext([song(40 + choice)]), dropFromQueue([current?.id]),
    ]
    if (current) app.dispatch(edits[choice % edits.length])
  },
  finishSong: () => engine.playFor(30),
  breakSource: () => engine.track && engine.fail(),
  delayEvents () { engine.lateEvents ??= [] },
  deliverEvents () {
    engine.lateEvents?.reverse()
    if (engine.lateEvents) engine.deliverLateEvents()
  },
  call: (_, choice) => engine.isInCall ? engine.endCall({ mayResume: choice > 2 }) : engine.beginCall(),
  unplug: () => engine.unplug(),
  showAd ({ app }) {
    app.dispatch(adCountsChanged({ swipesSinceAd: SWIPES_PER_AD }))
    app.dispatch(showInterstitialIfDue(() => {}))
  },
  closeAd (run) {
    run.isBehindAd = false
    run.closeAd?.()
  },
  leaveOrReturn: ({ app }) => app.device.setForeground(!app.device.isForeground()),
  changeNetwork ({ world, app }, choice) {
    const isCut = choice % 3 === 0
    world.music.failure = isCut ? 'unreachable' : undefined
    world.music.beforeAnswer = async () => choice % 3 === 1 && delay(700)
    world.music.auth = { ...SUBSCRIBER, canPlayCatalog: choice > 7 }
    world.sources.isBroken = () => isCut
    engine.sources = { get: url => isCut && !url.startsWith('cached:') ? 'missing' : undefined }
    app.dispatch(refreshAuth())
    app.device.setConnected(!isCut)
  },
  wait: (_, choice) => wait([500, 2500, 16_000][choice % 3]),
  /** Once the player's news has all arrived, the button must agree with it. */
  async catchUp ({ app }) {
    happenings.deliverEvents()
    await wait(2500)
    const { status, isHeld } = app.state().player
    const isOnItsWay = status === 'opening' || engine.state === 'loading' || isHeld || engine.isInCall
    if (engine.heard || !isOnItsWay) expect(selectWantsSound(app.state())).toBe(engine.heard !== undefined)
  },
}

async function start () {
  jest.clearAllTimers()
  DeviceEventEmitter.removeAllListeners()
  engine.reset()
  const run = { isPaused: false, isBehindAd: false }
  const showInterstitial = onShown => new Promise(resolve => {
    Object.assign(run, { isBehindAd: true, closeAd: resolve })
    onShown()
  })
  run.world = createWorld({ player: watchPlayer().plugin, ads: { showInterstitial } })
  run.world.music.songs = CATALOG
  run.app = await run.world.launch()
  await settle()
  return run
}

function checkSound ({ app, isPaused, isBehindAd }) {
  if (!engine.heard) return
  const due = selectCurrentEntry(app.state())?.song ?? app.cards()[0]
  expect([songIdAt(engine.heard), app.state().player.song.id]).toEqual([due.id, due.id])
  expect({ isPaused, isBehindAd }).toEqual({ isPaused: false, isBehindAd: false })
}

describe.each(platforms)('taps, late events, calls, ads and network changes in any order on %s', platform => {
  runOnPhone(platform)

  it('sounds only the current song, never undoes a pause, and keeps the button true to the sound', async () => {
    const steps = { ...requests, ...happenings }
    const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(11), fc.constantFrom(0, 50))

    await fc.assert(fc.asyncProperty(fc.array(fc.noBias(step), { maxLength: 50, size: 'max' }), async script => {
      const run = await start()
      for (const [name, choice, gapMs] of [...script, ['catchUp']]) {
        // A headset can ask for sound even behind an ad.
        if (name in requests) Object.assign(run, { isPaused: false, isBehindAd: false })
        await steps[name](run, choice)
        await settle(gapMs)
        checkSound(run)
      }
      expect(await run.app.logged()).toEqual([])
    }), { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 80) })
  }, 300_000)
})
