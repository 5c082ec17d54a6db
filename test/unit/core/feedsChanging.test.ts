import { FIRST_FEED } from '@/config/feeds'
import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { selectActiveFeed, selectFeeds, selectNewCount, selectUpcomingSongs } from '@/store/feeds/selectors'
import { MusicError } from '@/types/music'
import { ALL_NEW, chartFeed, genreFeed } from '../../../common/feeds/definitions'
import { createWorld, song, songs, titles } from '../../support/core'
import { DAY_MS, launchTomorrow, placesAsked, statusOf, swipeToTheEnd } from '../../support/core/feeds'

let world

const upcoming = app => selectUpcomingSongs(app.state())
const ranked = list => list.map((each, index) => ({ ...each, chartRank: index + 1 }))

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('a timed refresh', () => {
  it('waits a full day', async () => {
    await world.launch()
    jest.setSystemTime(Date.now() - 1)
    await launchTomorrow(world)

    expect(placesAsked(world)).toEqual([])
  })

  it.each([2, 32, 58, 60])('takes one request when nothing is new, after %d swipes of 60', async swipes => {
    await (await world.launch()).swipe('skip', swipes)
    const app = await launchTomorrow(world)

    expect(placesAsked(world)).toHaveLength(1)
    expect(selectNewCount(app.state(), FIRST_FEED.id)).toBe(0)
  })

  it('puts songs that joined anywhere behind the cards on screen, and counts them until they are swiped', async () => {
    await (await world.launch()).swipe('skip', 32)
    world.music.songs.splice(20, 0, song(102))
    world.music.songs.unshift(song(101))
    const app = await launchTomorrow(world)

    expect(titles(upcoming(app))).toEqual(titles([...songs(33, 35), ...songs(101, 102), ...songs(36, 50)]))
    expect(selectNewCount(app.state(), FIRST_FEED.id)).toBe(2)
    await app.swipe('skip', 4)
    expect(selectNewCount(app.state(), FIRST_FEED.id)).toBe(1)
  })

  it('runs on return to Discover, and ends exhaustion', async () => {
    world.music.songs = songs(1, 2)
    const app = await world.launch()
    await app.swipe('skip', 2)
    await app.run(showScreen('Liked'))
    world.music.songs.unshift(song(101))
    jest.setSystemTime(Date.now() + DAY_MS + 1)
    await app.run(showScreen('Discover'))

    expect(titles(app.cards())).toEqual(['Song 101'])
  })

  it('follows a replaced chart from behind the cards on screen, which keep only a true rank', async () => {
    world.music.feeds['chart-global'] = ranked(songs(1, 10))
    const first = await world.launch()
    await first.run(chooseFeed('chart-global'))
    await first.swipe('skip', 2)
    world.music.feeds['chart-global'] = ranked([1, 21, 22, 9, 4, 23, 7].map(number => song(number)))
    const app = await launchTomorrow(world)

    expect(upcoming(app).map(each => [each.id, each.chartRank].join(' #'))).toEqual([
      'song-3 #', 'song-4 #5', 'song-5 #', 'song-21 #2', 'song-22 #3', 'song-9 #4', 'song-23 #6', 'song-7 #7',
    ])
  })

  it('corrects queued cards in their places, and takes away those that were removed', async () => {
    await world.launch()
    world.music.songs[1] = song(2, { title: 'Harbor Lights' })
    world.music.songs[6] = song(7, { title: 'Night Tram' })
    world.music.songs = world.music.songs.filter(({ id }) => id !== 'song-1' && id !== 'song-5')
    const app = await launchTomorrow(world)

    expect(titles(upcoming(app)).slice(0, 5)).toEqual(['Harbor Lights', 'Song 3', 'Song 4', 'Song 6', 'Night Tram'])
  })

  it('keeps the queue bounded over weeks of new releases, and loses none of them', async () => {
    let app = await world.launch()
    for (let day = 1; day <= 30; day++) {
      world.music.songs.unshift(...songs(day * 100, day * 100 + 24))
      app = await launchTomorrow(world)
      expect(upcoming(app).length).toBeLessThanOrEqual(150)
    }

    expect((await swipeToTheEnd(app)).sort()).toEqual(titles(world.music.songs).sort())
  })
})

it('gives a queued card the newer details that another feed brings, but not its rank', async () => {
  const app = await world.launch()
  world.music.feeds['chart-global'] = ranked([song(2, { title: 'Harbor Lights' })])
  await app.run(chooseFeed('chart-global'))
  await app.run(chooseFeed(FIRST_FEED.id))

  expect((await world.launch()).cards()[1]).toEqual(song(2, { title: 'Harbor Lights' }))
})

describe("the catalog's list of feeds", () => {
  const REGGAE = genreFeed({ id: 'reggae', label: 'Reggae' })
  const chipsOf = app => selectFeeds(app.state()).map(feed => feed.label)

  beforeEach(() => {
    world.music.listed = [ALL_NEW, REGGAE]
    world.music.feeds[REGGAE.id] = songs(101, 120)
  })

  it('gives the chips, also at a launch with no connection', async () => {
    await (await world.launch()).run(chooseFeed('genre'))
    world.music.failure = 'unreachable'
    const app = await world.launch()

    expect(chipsOf(app)).toEqual(['All New', 'For You', 'Reggae'])
    expect(app.cards()[0].title).toBe('Song 101')
  })

  it('leaves a kind with no feeds empty, until "Check again" finds one', async () => {
    const app = await world.launch()
    await app.run(chooseFeed('chart'))
    expect([statusOf(app), app.heard()]).toEqual(['noFeeds', undefined])

    world.music.listed = [ALL_NEW, chartFeed('nz-top-40')]
    await app.run(retryFeed())
    expect([selectActiveFeed(app.state()).label, app.heard()]).toEqual(['NZ Top 40', 'Song 1'])
  })

  it('moves the listener to another feed of the kind when theirs has gone', async () => {
    await (await world.launch()).run(chooseFeed(REGGAE.id))
    world.music.listed = [ALL_NEW, genreFeed({ id: 'folk', label: 'Folk' })]
    const app = await world.launch()

    expect([selectActiveFeed(app.state()).label, app.cards()[0].title]).toEqual(['Folk', 'Song 1'])
  })

  it('is asked for again after a failure, while the first feed plays', async () => {
    world.music.beforeAnswer = async method => {
      if (method === 'listFeeds') throw new MusicError('failed')
    }
    const app = await world.launch()
    expect(app.heard()).toBe('Song 1')

    world.music.beforeAnswer = async () => {}
    await jest.advanceTimersByTimeAsync(3000)
    expect(chipsOf(app)).toEqual(['All New', 'For You', 'Reggae'])
  })
})
