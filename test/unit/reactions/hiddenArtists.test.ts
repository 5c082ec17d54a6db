import { chooseFeed } from '@/core/deck/feeds'
import { hideArtist, hideArtistNamed, unhideArtist } from '@/core/reactions/hiddenArtists'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { createWorld, song } from '../../support/core'

const SONGS = [
  { artist: 'Mara & Otis' },
  { artist: 'Otis and Mara' },
  { artist: 'Mara, Kit Vale & Otis' },
  { artist: 'Mara' },
  { artist: 'Otis' },
  { artist: 'Kit', title: 'Harbour (feat. Mara)' },
  { artist: 'Earth, Wind & Fire' },
  { artist: 'Earth' },
].map((fields, index) => song(index + 1, fields))

let world, app

async function skipToTheEnd () {
  const numbers = []
  for (; app.cards().length > 0; await app.swipe('skip')) numbers.push(Number(app.cards()[0].id.replace('song-', '')))
  return numbers
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  world.music.songs = SONGS
  app = await world.launch()
})

describe('Hide artist', () => {
  it.each([
    ['Mara & Otis', [4, 5, 6, 7, 8]],
    ['Mara', [5, 7, 8]],
  ])('asks who is meant by a joint credit, and hiding %s is true to its toast', async (name, left) => {
    await app.run(hideArtist(SONGS[0]))
    const [route, { items }] = app.navigator.opened.at(-1)
    expect([route, items.map(({ label }) => label)]).toEqual(['Menu', ['Mara & Otis', 'Mara', 'Otis']])
    expect(app.state().hiddenArtists).toEqual([])

    await app.run(items.find(({ label }) => label === name).onPress)
    expect(app.notices).toEqual([`${name} won't appear in your feeds`])
    expect(await skipToTheEnd()).toEqual(left)
  })

  it('asks nothing about one name, and spares a band whose name holds it', async () => {
    await app.run(hideArtist(SONGS[7]))

    expect(app.navigator.opened).toEqual([])
    expect(await skipToTheEnd()).toEqual([1, 2, 3, 4, 5, 6, 7])
  })
})

describe('its Undo', () => {
  it('returns the card and plays it, and every other song of theirs is offered', async () => {
    await app.run(hideArtistNamed('Mara'))
    await app.run(undoRemoval())

    expect([app.cards()[0].title, app.heard(), app.state().hiddenArtists]).toEqual(['Song 1', 'Song 1', []])
    expect((await skipToTheEnd()).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8])
  })

  it('does not put the card into another feed', async () => {
    world.music.feeds['genre-pop'] = [song(101)]
    await app.run(hideArtistNamed('Mara'))
    await app.run(chooseFeed('genre-pop'))
    await app.run(undoRemoval())

    expect(await skipToTheEnd()).toEqual([101])
  })

  it('leaves hidden an artist who was hidden before', async () => {
    await app.run(hideArtistNamed('Mara'))
    await app.run(hideArtistNamed('Otis'))
    await app.run(undoRemoval())

    expect(app.state().hiddenArtists).toEqual(['Mara'])
  })
})

it('unhides an artist however their name is written', async () => {
  await app.run(hideArtistNamed('Mara & Otis'))
  await app.run(unhideArtist('MARA and Ótis'))

  expect(app.state().hiddenArtists).toEqual([])
})
