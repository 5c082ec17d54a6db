import { MAX_QUEUE_LENGTH } from '@/config/limits'
import { connect } from '@/core/auth'
import { showScreen } from '@/core/boot'
import { loadHistory, removePlay } from '@/core/history'
import { cycleRepeat, playList, toggleShuffle } from '@/core/playback/list'
import { addToQueue, dropFromQueue, moveInQueue, queueNext, removeFromQueue } from '@/core/playback/queue'
import { playNext, playPrevious, resume } from '@/core/playback/transport'
import { clearSkips } from '@/core/reactions/bulk'
import { like, unlike } from '@/core/reactions/react'
import { listChanged } from '@/store/queue/slice'
import { MusicError } from '@/types/music'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, SUBSCRIBER, titles } from '../../support/core'

const LIKED = { kind: 'liked' }
const PLAYLIST = { kind: 'playlist', id: 'road-trip', name: 'Road Trip' }

let world
let app

const numberOf = title => Number(title?.replace('Song ', ''))
const queued = () => app.queued().map(numberOf)
const ids = (...numbers) => numbers.map(number => `song-${number}`)
const keyOf = number => app.state().queue.entries.find(entry => entry.song.id === `song-${number}`).key

/** Lets songs end, and gives the number of each one that follows. */
async function hearNext (count) {
  const heard = []
  while (heard.length < count) {
    app.player.finish()
    await settle()
    heard.push(numberOf(app.heard()))
  }
  return heard
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
})

describe('Play next and Add to queue', () => {
  it('put songs after the current one and at the end, and the current one plays on', async () => {
    await app.run(playList(LIKED, songs(101, 103), 1))
    await app.run(addToQueue([song(201)]))
    await app.run(queueNext(songs(202, 203)))

    expect([app.heard(), app.notices]).toEqual(['Song 102', ['Added to queue', '2 songs will play next']])
    expect(await hearNext(4)).toEqual([202, 203, 103, 201])
  })

  it('keep a song next through Shuffle and back, and the list then goes on from where it was', async () => {
    await app.run(playList(LIKED, songs(101, 140), 5))
    await app.run(queueNext(songs(201, 202)))
    await app.run(toggleShuffle())
    expect(await hearNext(1)).toEqual([201])

    await app.run(toggleShuffle())
    expect(await hearNext(2)).toEqual([202, 107])
  })

  it('come before the next card, outlast a swipe and a relaunch, and then give way to the deck', async () => {
    await app.run(addToQueue(songs(201, 202)))
    await app.swipe('skip')
    app = await world.launch()
    expect(app.heard()).toBe('Song 2')

    await app.run(playNext())
    expect([app.heard(), ...await hearNext(2)]).toEqual(['Song 201', 202, 3])
    expect([queued(), app.cards()[0].title]).toEqual([[], 'Song 3'])
  })

  it('start at once when the list has ended', async () => {
    await app.run(playList(LIKED, [song(101)]))
    await hearNext(1)
    await app.run(addToQueue([song(201)]))

    expect(app.heard()).toBe('Song 201')
  })

  it('refuse more than the queue can hold', async () => {
    await app.run(addToQueue(Array(MAX_QUEUE_LENGTH + 1).fill(song(201))))

    expect([queued(), app.notices]).toEqual([[], ['The queue can hold 100,000 songs at most']])
  })
})

describe('a playing list', () => {
  beforeEach(() => app.run(playList(PLAYLIST, songs(101, 105), 1)))

  it('has its rows moved and removed around the current song, which is not loaded again', async () => {
    await app.run(moveInQueue(keyOf(105), 2))
    await app.run(removeFromQueue(keyOf(101)))
    await app.run(moveInQueue(keyOf(102), 1))
    expect([queued(), app.player.loads.length]).toEqual([[105, 102, 103, 104], 2])

    await app.run(playPrevious())
    expect(app.heard()).toBe('Song 105')
  })

  it('takes a new order at once', async () => {
    await app.run(queueNext([song(201)]))
    await app.run(listChanged({ list: PLAYLIST, order: ids(103, 102, 105, 101, 104) }))

    expect(await hearNext(3)).toEqual([201, 105, 101])
  })

  it('keeps a new order for when Shuffle is turned off', async () => {
    await app.run(toggleShuffle())
    const shuffled = queued()
    await app.run(listChanged({ list: PLAYLIST, order: ids(105, 104, 103, 102, 101) }))
    expect(queued()).toEqual(shuffled)

    await app.run(toggleShuffle())
    expect(queued()).toEqual([105, 104, 103, 102, 101])
  })

  it('ignores the changes of another list', async () => {
    await app.run(listChanged({ list: { ...PLAYLIST, id: 'other' }, removed: ids(103) }))
    await app.run(listChanged({ list: { ...PLAYLIST, kind: 'mix' }, removed: ids(104) }))

    expect(queued()).toEqual([101, 102, 103, 104, 105])
  })

  it('lets a song that leaves it play to its end, and then never again', async () => {
    await app.run(cycleRepeat())
    await app.run(listChanged({ list: PLAYLIST, removed: ids(102, 104) }))

    expect([app.heard(), ...await hearNext(4)]).toEqual(['Song 102', 103, 105, 101, 103])
  })

  it.each([
    [[102], [101, 103, 104, 105], 103],
    [[102, 103, 104, 105], [101], 101],
  ])('stops when %j are deleted, and keeps the rest', async (deleted, rest, next) => {
    await app.run(dropFromQueue(ids(...deleted)))
    expect([app.heard(), queued()]).toEqual([undefined, rest])

    await app.run(resume())
    expect(app.heard()).toBe(`Song ${next}`)
  })
})

it('drops an unliked song from a queue of Liked, and a removed play from one of Recent', async () => {
  for (const each of songs(101, 103)) await app.run(like(each))
  await app.run(playList(LIKED, songs(101, 103)))
  await app.run(unlike(song(102)))
  expect(await hearNext(1)).toEqual([103])

  const plays = await app.run(loadHistory())
  await app.run(playList({ kind: 'recent' }, plays.map(play => play.snapshot)))
  await app.run(removePlay(plays[1]))
  expect(queued()).toEqual([103, 1])
})

describe('a list that is still loading', () => {
  const WHOLE = songs(101, 3100)
  const later = () => delay(1000).then(() => WHOLE)

  it('starts at once, and the rest takes its place in the order', async () => {
    await app.run(playList(LIKED, [song(101), song(500)], 0, later()))
    expect([app.heard(), queued()]).toEqual(['Song 101', [101, 500]])

    await jest.advanceTimersByTimeAsync(1000)
    expect([app.queued(), app.player.loads.length]).toEqual([titles(WHOLE), 2])
  })

  it('has the rest shuffled in among the songs to come', async () => {
    await app.run(playList(LIKED, WHOLE.slice(0, 500), 'shuffle', later()))
    await jest.advanceTimersByTimeAsync(1000)

    expect(app.queued()[0]).toBe(app.heard())
    expect(queued().slice(0, 100).some(number => number > 600)).toBe(true)
    await app.run(toggleShuffle())
    expect(app.queued()).toEqual(titles(WHOLE))
  })

  it('leaves alone a queue that was chosen meanwhile', async () => {
    await app.run(playList(LIKED, [song(101)], 0, later()))
    await app.run(playList(LIKED, [song(107)]))
    await jest.advanceTimersByTimeAsync(1000)

    expect(queued()).toEqual([107])
  })

  it('says so if the rest cannot be loaded', async () => {
    await app.run(playList(LIKED, songs(101, 150), 0, Promise.reject(new MusicError('timeout'))))

    expect(app.notices).toEqual(["Couldn't load the whole list, so the queue has only 50 songs"])
  })
})

describe('the playing card', () => {
  it('gives way to the next card when it is hearted, so that Like is for a song that was heard', async () => {
    await app.run(showScreen('NowPlaying'))
    await app.run(like(song(1)))

    expect([app.cards()[0].title, app.heard()]).toEqual(['Song 2', 'Song 2'])
  })

  it.each([
    ['Clear skips', clearSkips],
    ['Connect', connect],
  ])('plays on through %s', async (_, action) => {
    await app.swipe('skip', 2)
    await app.run(showScreen('Settings'))
    world.music.auth = { ...SUBSCRIBER, storefront: 'IN' }
    await app.run(action())
    await jest.advanceTimersByTimeAsync(1000)

    expect([app.cards()[0].title, app.heard(), app.player.loads.length]).toEqual(['Song 3', 'Song 3', 3])
  })
})
