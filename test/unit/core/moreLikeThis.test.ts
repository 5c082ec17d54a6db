import { FIRST_FEED } from '@/config/feeds'
import { showScreen } from '@/core/boot'
import { closeMoreLikeThis, openMoreLikeThis, retryFeed } from '@/core/deck/feeds'
import { undoSwipe } from '@/core/deck/undo'
import { hideArtistNamed, unhideArtist } from '@/core/reactions/hiddenArtists'
import { playNext } from '@/core/playback/transport'
import { like } from '@/core/reactions/react'
import { songsRemoved } from '@/store/catalog/actions'
import { selectActiveFeed, selectCards, selectDeckStatus } from '@/store/feeds/selectors'
import { MusicError } from '@/types/music'
import { delay } from '@/utils/time'
import { createWorld, song, songs, titles } from '../../support/core'

const SEED = song(100, { artist: 'Kai', genre: 'Jazz', similarArtists: ['Mira'] })
const BY_KAI = songs(101, 102, { artist: 'Kai' })
const BY_MIRA = songs(111, 112, { artist: 'Mira' })
const BY_NOOR = songs(121, 122, { artist: 'Noor', similarArtists: ['Kai'] })
const JAZZ = songs(131, 134, { genre: 'Jazz' })
const RELATED = [...BY_KAI, ...BY_MIRA, ...BY_NOOR, ...JAZZ]

let world
let app

async function skipToTheEnd () {
  const seen = []
  while (app.cards().length > 0) {
    seen.push(app.cards()[0])
    await app.swipe('skip')
  }
  return titles(seen).sort()
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  world.music.feeds = { 'genre-jazz': [SEED, ...JAZZ], 'genre-pop': [...BY_KAI, ...BY_MIRA, ...BY_NOOR] }
  app = await world.launch()
})

describe('More like this', () => {
  it('opens on Discover from anywhere, plays, and says why each card is there', async () => {
    await app.run(showScreen('Liked'))

    await app.run(openMoreLikeThis(SEED))

    expect(app.state().app.screen).toBe('Discover')
    expect(selectCards(app.state())).toEqual([
      { song: BY_MIRA[0], reason: { kind: 'similarArtist', artist: 'Kai' } },
      { song: BY_KAI[0], reason: { kind: 'sameArtist', artist: 'Kai' } },
      { song: BY_NOOR[0], reason: { kind: 'similarArtist', artist: 'Kai' } },
    ])
    expect(app.heard()).toBe(BY_MIRA[0].title)
  })

  it("offers each related song once, and asks only about the song's own artist and genre", async () => {
    world.music.calls.length = 0
    await app.run(openMoreLikeThis(SEED))

    expect(await skipToTheEnd()).toEqual(titles(RELATED))
    expect(selectDeckStatus(app.state())).toBe('exhausted')
    const asked = world.music.calls.map(({ args: [subject] }) => subject.id ?? subject)
    expect(new Set(asked)).toEqual(new Set(['Kai', 'genre-jazz']))
    expect(world.music.callsTo('fetchArtist')).toHaveLength(1)
  })

  it('shows cards after one round trip', async () => {
    world.music.beforeAnswer = () => delay(1000)

    await app.run(openMoreLikeThis(SEED))
    expect(selectDeckStatus(app.state())).toBe('loading')
    await jest.advanceTimersByTimeAsync(1000)

    expect(app.cards()).toEqual([BY_MIRA[0], BY_KAI[0], BY_NOOR[0]])
  })

  it('leaves out a liked recording, a hidden artist and a song that the catalog drops', async () => {
    await app.run(like({ ...BY_MIRA[0], id: 'reissue' }))
    await app.run(openMoreLikeThis(SEED))

    await app.run(hideArtistNamed('Noor'))
    await app.run(songsRemoved([BY_KAI[1].id]))

    expect(await skipToTheEnd()).toEqual(titles([BY_KAI[0], BY_MIRA[1], ...JAZZ]))
  })

  it('offers a song again after Undo, Next or Unhide', async () => {
    await app.run(openMoreLikeThis(SEED))

    await app.swipe('skip')
    await app.run(undoSwipe())
    await app.run(playNext())
    await app.run(hideArtistNamed('Noor'))
    await app.run(unhideArtist('Noor'))

    expect(await skipToTheEnd()).toEqual(titles(RELATED))
  })

  it('plays each song once off screen, and offers them all again on return', async () => {
    await app.run(openMoreLikeThis(SEED))
    await app.run(showScreen('Liked'))

    for (let played = 0; played < RELATED.length; played++) await app.run(playNext())
    expect(app.heard()).toBeUndefined()

    await app.run(showScreen('Discover'))
    expect(await skipToTheEnd()).toEqual(titles(RELATED))
  })

  it('goes back to the card that was on top before', async () => {
    await app.run(openMoreLikeThis(SEED))
    await app.swipe('like')

    await app.run(closeMoreLikeThis())

    expect([selectActiveFeed(app.state()).id, app.heard()]).toEqual([FIRST_FEED.id, 'Song 1'])
  })

  it('follows the latest song when an earlier answer is still on its way', async () => {
    world.music.beforeAnswer = () => delay(1000)

    await app.run(openMoreLikeThis(SEED))
    await app.run(openMoreLikeThis({ ...BY_NOOR[0], genre: undefined }))
    await jest.advanceTimersByTimeAsync(2000)

    expect(await skipToTheEnd()).toEqual(titles([SEED, ...BY_KAI, BY_NOOR[1]]))
  })

  it('plays the genre when the artist fails, and never says that all was heard', async () => {
    world.music.beforeAnswer = async method => {
      if (method === 'fetchArtist') throw new MusicError('failed')
    }
    await app.run(openMoreLikeThis(SEED))

    expect(await skipToTheEnd()).toEqual(titles(JAZZ))
    expect(selectDeckStatus(app.state())).toBe('failed')

    world.music.beforeAnswer = async () => {}
    await app.run(retryFeed())

    expect(await skipToTheEnd()).toEqual(titles([...BY_KAI, ...BY_MIRA, ...BY_NOOR]))
  })
})
