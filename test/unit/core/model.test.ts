import fc from 'fast-check'
import { FOR_YOU } from '@/config/feeds'
import { refreshAuth } from '@/core/auth'
import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { tapCard } from '@/core/deck/play'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { hideArtist } from '@/core/reactions/hiddenArtists'
import { playList } from '@/core/playback/list'
import { pause, playNext, playPrevious } from '@/core/playback/transport'
import { unlike } from '@/core/reactions/react'
import { selectDeckStatus } from '@/store/feeds/selectors'
import { selectNeedsConnection, selectWantsSound } from '@/store/player/selectors'
import { selectCurrentEntry } from '@/store/queue/selectors'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, SUBSCRIBER, titles } from '../../support/core'
import { indexAndRebuilt, storedReactions } from '../../support/core/history'

// Songs 201 to 230 are songs 1 to 30 again under other ids, so here a title names a recording.
const TWINS = songs(1, 30).map(({ title, artist }, index) => song(201 + index, { title, artist }))
const CATALOG = songs(1, 90).map((each, index) => index % 11 === 7 ? { ...each, previewUrl: undefined } : each)
const FEEDS = { 'chart-global': [...TWINS].reverse(), 'genre-pop': [...CATALOG.slice(20), ...TWINS] }

/** The reactions that stand after these changes, oldest first. */
function standing (changes) {
  const reactions = new Map()
  for (const { song, kind } of changes) {
    reactions.delete(song.id)
    if (kind) reactions.set(song.id, { song, kind })
  }
  return [...reactions.values()]
}

const likesAfter = changes => standing(changes).filter(({ kind }) => kind === 'like').map(({ song }) => song)
const rowsAfter = changes => standing(changes).map(({ song, kind }) => `${kind}:${song.id}`).sort().join()

const steps = {
  swipe (run, choice) {
    const [top] = run.app.cards()
    if (!top) return
    const kind = choice % 2 ? 'like' : 'skip'
    if (kind === 'like' || !selectNeedsConnection(run.app.state(), top)) run.changes.push({ song: top, kind })
    run.app.dispatch(swipe(top.id, kind))
  },
  undo (run) {
    const { lastSwipe, undoUntil } = run.app.state().reactions
    if (lastSwipe && Date.now() <= undoUntil) run.changes.push({ song: run.changes.at(-1).song })
    run.app.dispatch(undoSwipe())
  },
  unlike (run, choice) {
    const likes = likesAfter(run.changes)
    if (likes.length === 0) return
    run.changes.push({ song: likes[choice % likes.length] })
    run.app.dispatch(unlike(run.changes.at(-1).song))
  },
  changeFeed: ({ app }, choice) =>
    app.dispatch(chooseFeed(['fresh-all', FOR_YOU.id, ...Object.keys(FEEDS)][choice % 4])),
  control ({ app }, choice) { app.dispatch([playNext, playPrevious, tapCard, retryFeed][choice % 4]()) },
  playList ({ app }, choice) { app.dispatch(playList({ kind: 'search' }, CATALOG, choice)) },
  hideArtist ({ app }) { app.cards().slice(0, 1).forEach(top => app.dispatch(hideArtist(top))) },
  pause (run) {
    run.app.dispatch(pause())
    run.isPaused = true
  },
  finishSong: ({ app }) => app.player.sounding && app.player.finish(),
  lookAway ({ app }, choice) {
    if (choice % 4 < 2) app.device.setForeground(choice % 2 === 0)
    else app.dispatch(showScreen(choice % 2 ? 'Liked' : 'Discover'))
  },
  wait: (_, choice) => jest.advanceTimersByTimeAsync([30, 700, 6000, 20_000][choice % 4]),
  jumpClock: (_, choice) => jest.setSystemTime(Date.now() + (choice % 2 ? 1 : -1) * 25 * 3_600_000),
  changeDisk ({ world: { disk } }, choice) {
    disk.isFull = choice % 6 === 0
    disk.failsReads = choice % 6 === 1
    disk.latency = async () => choice % 6 === 2 && delay(20 + disk.calls.length % 3 * 90)
  },
  changeNetwork ({ world: { music, sources }, app }, choice) {
    music.failure = ['unreachable', 'failed'][choice % 6]
    music.beforeAnswer = sources.latency = async () => choice % 6 === 2 && delay(400)
    sources.isBroken = url => choice % 6 === 0 || (choice % 6 === 3 && url.includes('3'))
    music.auth = { ...SUBSCRIBER, canPlayCatalog: choice > 5 }
    app.dispatch(refreshAuth())
    app.device.setConnected(choice % 6 !== 0)
  },
  async letDiskCatchUp (run) {
    steps.changeDisk(run, 5)
    await jest.advanceTimersByTimeAsync(31_000)
    run.saved = run.changes.length
  },
  /** Once every fault is over, nothing may be left waiting. */
  async recover (run) {
    steps.changeNetwork(run, 5)
    await steps.letDiskCatchUp(run)
    const { app } = run
    expect(selectDeckStatus(app.state())).not.toMatch(/loading|offline/)
    expect(selectWantsSound(app.state())).toBe(app.heard() !== undefined)
    expect(app.cards().length > 0 && !app.state().player.song).toBe(false)
  },
  async kill (run) {
    steps.changeDisk(run, 5)
    jest.clearAllTimers()
    run.app = await run.world.launch()

    // The disk must hold the listener's actions up to some point, no earlier than the last one known to be saved.
    const stored = ['like', 'skip'].flatMap(kind => storedReactions(run.world.disk, kind))
    const rows = stored.map(({ kind, songId }) => `${kind}:${songId}`).sort().join()
    const likes = (await run.app.likes()).reverse().join()
    const matches = () => rowsAfter(run.changes) === rows && titles(likesAfter(run.changes)).join() === likes
    while (run.changes.length > run.saved && !matches()) run.changes.pop()
    expect(matches()).toBe(true)
    run.saved = run.changes.length
  },
}

const ASK_FOR_SOUND = ['swipe', 'undo', 'changeFeed', 'control', 'playList', 'kill']

function checkInvariants ({ app, changes, isPaused }) {
  const reacted = standing(changes).map(({ song }) => song.title)
  const onScreen = app.cards().map(({ title }) => title)
  expect(onScreen.filter(title => reacted.includes(title))).toEqual([])
  expect(new Set(onScreen).size).toBe(onScreen.length)

  if (app.heard() === undefined) return
  expect(isPaused).toBe(false)
  const due = selectCurrentEntry(app.state())?.song.title ?? onScreen[0]
  expect([app.state().player.song.title, due, selectWantsSound(app.state())]).toEqual([app.heard(), app.heard(), true])
}

it('never brings back a reacted song, loses a like, sounds the wrong song, undoes a pause or gets stuck', async () => {
  const name = fc.oneof(fc.constant('swipe'), { weight: 2, arbitrary: fc.constantFrom(...Object.keys(steps)) })
  const script = fc.array(fc.tuple(name, fc.noBias(fc.nat(11))), { maxLength: 90, size: 'max' })

  await fc.assert(fc.asyncProperty(script, async actions => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0) })
    const world = createWorld()
    Object.assign(world.music, { songs: CATALOG, feeds: FEEDS })
    const run = { world, app: await world.launch(), changes: [], saved: 0, isPaused: false }

    for (const [step, choice] of [...actions, ['recover'], ['kill']]) {
      if (ASK_FOR_SOUND.includes(step)) run.isPaused = false
      await steps[step](run, choice)
      await settle()
      checkInvariants(run)
    }
    const [index, rebuilt] = await indexAndRebuilt(world.disk)
    expect(index).toEqual(rebuilt)
  }), { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 200) })
})
