import fc from 'fast-check'
import { evidenceKeys, pickNext } from '@/core/feeds/ranker'
import { range } from '@/utils/lists'
import { artistNames, songKeys } from '../../common/matching/songKeys'
import { createRandom } from '../../dev/catalog/random'
import { song } from '../support/core/music'

function talliesOf ({ liked = [], skipped = [] }) {
  const tallies = new Map()
  for (const [kind, reacted] of [['likes', liked], ['skips', skipped]]) {
    for (const key of reacted.flatMap(each => [...songKeys(each).artists, songKeys(each).genre]).filter(Boolean)) {
      const tally = tallies.get(key) ?? { likes: 0, skips: 0 }
      tallies.set(key, { ...tally, [kind]: tally[kind] + 1 })
    }
  }
  return tallies
}

const atHead = songs => songs.map(each => ({ song: each, position: 0 }))
const several = (count, fields) => range(100, 100 + count).map(number => song(number, fields))

/** A pick that doesn't explore. */
const pick = (songs, history = {}, previous = undefined) => pickNext({ candidates: atHead(songs), tallies: talliesOf(history), previous, random: () => 0.5 })

describe('For You', () => {
  it('has no card when the feeds have none', () => {
    expect(pick([])).toBeUndefined()
  })

  it('starts from the heads of the feeds', () => {
    const candidates = [{ song: song(1), position: 9 }, { song: song(2), position: 0 }, { song: song(3), position: 1 }]

    expect(pickNext({ candidates, tallies: new Map(), previous: undefined, random: () => 0.5 })).toEqual({ song: song(2), reason: { kind: 'popular' } })
  })

  it('prefers a liked artist, then a similar one, then a liked genre', () => {
    const history = { liked: [song(9, { artist: 'ZOE LUMEN', genre: 'Jazz' }), ...several(2, { genre: 'Jazz' })] }
    const songs = [
      song(1),
      song(2, { genre: 'Jazz' }),
      song(3, { genre: 'Jazz', similarArtists: ['Kai', 'Zoë Lumen'] }),
      song(4, { genre: 'Jazz', artist: 'Kai feat. Zoë Lumen' }),
    ]

    expect([4, 3, 2].map(count => pick(songs.slice(0, count), history))).toEqual([
      { song: songs[3], reason: { kind: 'artist', artist: 'Zoë Lumen' } },
      { song: songs[2], reason: { kind: 'similar', artist: 'Zoë Lumen' } },
      { song: songs[1], reason: { kind: 'genre', genre: 'Jazz' } },
    ])
  })

  it.each([
    ['genre', { genre: 'Rock' }, { genre: 'Rock' }],
    ['artist', { artist: 'Kai' }, { artist: 'Kai' }],
    ["artist's neighbour", { artist: 'Kai' }, { similarArtists: ['Kai'] }],
  ])('turns away from a skipped %s', (_name, skipped, fields) => {
    expect(pick([song(1, fields), song(2)], { skipped: several(3, skipped) }).song).toEqual(song(2))
  })

  it('plays even a favourite twice running only when nobody else is left', () => {
    const history = { liked: several(9, { artist: 'Kai' }) }
    const duet = song(1, { artist: 'Mira & Kai' })

    expect(pick([duet, song(2)], history, history.liked[0]).song).toEqual(song(2))
    expect(pick([duet], history, history.liked[0]).song).toEqual(duet)
  })

  it('spends about one card in five on a new artist in the genre tried least', () => {
    const tallies = talliesOf({ liked: several(20, { genre: 'Pop' }), skipped: [...several(9, { genre: 'Rock' }), song(3, { genre: 'Jazz' })] })
    const candidates = atHead([song(1), song(2, { genre: 'Rock' }), song(3, { genre: 'Jazz' }), song(4, { genre: 'Jazz' })])
    const { next: random } = createRandom(1)

    const explored = range(0, 2000).map(() => pickNext({ candidates, tallies, previous: undefined, random })).filter(({ reason }) => reason.kind === 'explore')

    expect(explored.length / 2000).toBeCloseTo(0.2, 1)
    expect(new Set(explored.map(card => card.song.id))).toEqual(new Set(['song-4']))
  })

  const name = fc.constantFrom('Kai', 'Mira', 'Noor', 'Otis', 'Tess')
  const anySongs = fc.array(fc.record({
    artist: fc.uniqueArray(name, { minLength: 1, maxLength: 2 }).map(names => names.join(' & ')),
    genre: fc.constantFrom('Pop', 'Jazz', 'Rock', undefined),
    similarArtists: fc.option(fc.uniqueArray(name, { maxLength: 2 }), { nil: undefined }),
  }), { maxLength: 4 }).map(list => list.map((fields, number) => song(number, fields)))

  it('gives only true reasons, and reads only the tallies that it names', () => {
    fc.assert(fc.property(anySongs, anySongs, anySongs, fc.nat(), (songs, liked, skipped, seed) => {
      fc.pre(songs.length > 0)
      const tallies = talliesOf({ liked, skipped })
      const get = jest.fn(key => tallies.get(key))
      const credits = list => list.flatMap(each => artistNames(each.artist))

      const { song: picked, reason } = pickNext({ candidates: atHead(songs), tallies: { get }, previous: undefined, random: createRandom(seed).next })

      expect({
        artist: credits(liked).includes(reason.artist) && credits([picked]).includes(reason.artist),
        similar: credits(liked).includes(reason.artist) && picked.similarArtists?.includes(reason.artist),
        genre: liked.some(each => each.genre === reason.genre) && picked.genre === reason.genre,
        explore: !credits([picked]).some(artist => credits([...liked, ...skipped]).includes(artist)),
        popular: !credits([picked]).some(artist => credits(liked).includes(artist)),
      }[reason.kind]).toBe(true)
      expect(songs.flatMap(evidenceKeys)).toEqual(expect.arrayContaining(get.mock.calls.flat()))
    }), { seed: 1, numRuns: 500 })
  })
})
