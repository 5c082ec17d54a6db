import fc from 'fast-check'
import { evidenceKeys } from '@/core/recommendations/evidence'
import { pickForYou, withTrueReasons } from '@/core/recommendations/forYou'
import { pickMoreLikeThis } from '@/core/recommendations/moreLikeThis'
import { range } from '@/utils/lists'
import { expectedLikes, tasteKeys } from '@/utils/taste'
import { artistChoices } from '../../common/matching/artists'
import { song, songs } from '../support/core/music'

const NOW = Date.parse('2027-03-01T12:00:00Z')

function talliesOf ({ liked = [], skipped = [] }) {
  const tallies = new Map()
  for (const [kind, reacted] of [['likes', liked], ['skips', skipped]]) {
    for (const each of reacted) {
      for (const key of tasteKeys(each)) {
        const tally = tallies.get(key) ?? { likes: 0, skips: 0, expected: 0 }
        tallies.set(key, { ...tally, [kind]: tally[kind] + 1, expected: tally.expected + expectedLikes(each) })
      }
    }
  }
  return tallies
}

let serial = 1000
const several = (count, fields) => range(0, count).map(() => song(serial++, fields))

const deal = (candidates, history = {}, options = {}) => pickForYou({
  candidates,
  tallies: talliesOf(history),
  previous: [],
  count: 1,
  pendingCards: 0,
  chosenGenres: [],
  now: NOW,
  ...options,
})
const pick = (...args) => deal(...args)[0]
const numbers = cards => cards.map(card => Number(card.song.id.replace('song-', '')))

describe('For You', () => {
  it('has no card when the feeds have none', () => {
    expect(deal([])).toEqual([])
  })

  it('starts from the most popular songs, and calls only those popular', () => {
    const cards = deal([30, 90, undefined, 70].map((popularity, n) => song(n, { popularity })), {}, { count: 4 })

    expect(numbers(cards)).toEqual([1, 3, 2, 0])
    expect(cards.map(card => card.reason?.kind)).toEqual(['popular', 'popular', undefined, undefined])
  })

  it('prefers a liked artist, then a similar one, then a liked genre, also where nothing has a popularity', () => {
    const history = { liked: [song(9, { artist: 'ZOE LUMEN', genre: 'Jazz' }), ...several(2, { genre: 'Jazz' })] }
    const candidates = [
      song(1),
      song(2, { genre: 'Jazz' }),
      song(3, { genre: 'Jazz', similarArtists: ['Kai', 'Zoë Lumen'] }),
      song(4, { genre: 'Jazz', artist: 'Kai feat. Zoë Lumen' }),
    ]

    expect([4, 3, 2].map(count => pick(candidates.slice(0, count), history))).toEqual([
      { song: candidates[3], reason: { kind: 'likedArtist', artist: 'Zoë Lumen' } },
      { song: candidates[2], reason: { kind: 'likedSimilar', artist: 'Zoë Lumen' } },
      { song: candidates[1], reason: { kind: 'likedGenre', genre: 'Jazz' } },
    ])
  })

  it('follows a liked song to the artists that it names as similar', () => {
    const history = { liked: [song(9, { similarArtists: ['Kai'] })] }
    const byKai = song(2, { artist: 'Kai' })

    expect(pick([song(1), byKai], history)).toEqual({ song: byKai, reason: { kind: 'likedSimilar' } })
  })

  it.each([
    ['genre', { genre: 'Rock' }, { genre: 'Rock' }],
    ['artist', { artist: 'Kai' }, { artist: 'Kai' }],
    ["artist's neighbour", { artist: 'Kai' }, { similarArtists: ['Kai'] }],
    ["song's similar artist", { similarArtists: ['Kai'] }, { artist: 'Kai' }],
  ])('turns away from a skipped %s', (_name, skipped, fields) => {
    expect(pick([song(1, fields), song(2)], { skipped: several(3, skipped) }).song).toEqual(song(2))
  })

  it('holds two skipped hits against a genre more than ten skipped obscure songs', () => {
    const hits = several(2, { genre: 'Rock', popularity: 95 })
    const skipped = [...hits, ...several(10, { genre: 'Jazz', popularity: 20 })]
    const candidates = ['Rock', 'Jazz'].map((genre, n) => song(n, { genre, popularity: 80 }))

    expect(pick(candidates, { skipped }).song.genre).toBe('Jazz')
  })

  it('puts a little-known genre that is all the listener likes ahead of the hits', () => {
    const jazz = { genre: 'Jazz', popularity: 40 }
    const history = { liked: several(20, jazz), skipped: several(20, jazz) }
    const candidates = [song(1, { popularity: 95 }), song(2, { ...jazz, popularity: 60 })]

    expect(pick(candidates, history).reason).toEqual({ kind: 'likedGenre', genre: 'Jazz' })
  })

  it('gives up on a genre after one lucky like, also in a catalog where every song is obscure', () => {
    const [rock, jazz] = ['Rock', 'Jazz'].map(genre => ({ genre, popularity: 10 }))
    const history = { liked: [...several(4, rock), ...several(3, jazz)], skipped: several(60, rock) }

    expect(pick([song(1, rock), song(2, jazz)], history).song.genre).toBe('Jazz')
  })

  it('does not cite an artist for a duet once their own songs were skipped', () => {
    const history = { liked: [song(9, { artist: 'Ada & Bo' })], skipped: several(3, { artist: 'Bo', popularity: 40 }) }
    const reasonOf = fields => pick([song(1, { genre: 'Rock', ...fields })], history).reason

    expect(reasonOf({ artist: 'Bo' })).toBeUndefined()
    expect(reasonOf({ similarArtists: ['Bo'] })).toBeUndefined()
    expect(reasonOf({ similarArtists: ['Bo', 'Ada'] })).toEqual({ kind: 'likedSimilar', artist: 'Ada' })
  })

  it('takes such a reason off a card that is already on screen, and leaves a true one alone', () => {
    const liked = [song(9, { artist: 'Ada & Bo', genre: 'Rock' })]
    const card = pick([song(1, { similarArtists: ['Bo'] })], { liked })
    function afterSkips (count) {
      const tallies = talliesOf({ liked, skipped: several(count, { artist: 'Bo' }) })
      return withTrueReasons([card], { tallies, candidates: [card.song] })[0]
    }

    expect(card.reason).toEqual({ kind: 'likedSimilar', artist: 'Bo' })
    expect(afterSkips(1)).toBe(card)
    expect(afterSkips(2)).toEqual({ song: card.song, reason: undefined })
  })

  it("never quotes part of what may be a band's name", () => {
    const history = { liked: [song(9, { artist: 'Salt & Cedar' })] }
    const reasonOf = artist => pick([song(1, { artist })], history).reason

    expect(reasonOf('Salt & Cedar')).toEqual({ kind: 'likedArtist', artist: 'Salt & Cedar' })
    expect(reasonOf('Salt & Stone')).toEqual({ kind: 'likedArtist' })
  })

  it('spaces out even a favourite, as far as other artists are left', () => {
    const history = { liked: several(9, { artist: 'Kai' }) }
    const candidates = [...songs(1, 3, { artist: 'Mira & Kai' }), ...songs(4, 7)]

    const cards = deal(candidates, history, { previous: history.liked, count: 9 })

    expect(numbers(cards)).toEqual([4, 5, 6, 1, 7, 2, 3])
  })

  it('deals one card for a recording that several feeds hold', () => {
    expect(numbers(deal([song(1), song(1), { ...song(1), id: 'song-2' }], {}, { count: 3 }))).toEqual([1])
  })

  it('explores less as the evidence grows, and never stops', () => {
    const candidates = [...songs(1, 100, { popularity: 80 }), ...songs(101, 120, { genre: 'Jazz', popularity: 40 })]
    const explored = (likes, count) => deal(candidates, { liked: several(likes) }, { count })
      .filter(card => card.reason.kind === 'explore')
      .map(card => card.song.genre)

    expect(explored(0, 60)).toEqual(['Jazz', 'Jazz', 'Jazz'])
    expect(explored(500, 60)).toEqual(['Jazz'])
  })

  it('gives new releases a turn, however little known they are', () => {
    const dated = ['2027-02-20', '2027-01-15', '2026', '2027-02-27']
      .map((releaseDate, n) => song(101 + n, { releaseDate, popularity: 5 }))

    const cards = deal([...songs(1, 100, { popularity: 80 }), ...dated], {}, { count: 50 })

    expect(numbers(cards.filter(card => card.reason.kind === 'new'))).toEqual([101, 104])
  })

  it('takes the genres that a new listener chose in turn', () => {
    const chosenGenres = ['Jazz', 'Rock'].map(genre => ({ genre, songs: several(2, { genre, popularity: 20 }) }))

    const cards = deal([song(1, { popularity: 99 })], {}, { chosenGenres, count: 5 })

    expect(cards.map(card => card.reason.genre)).toEqual(['Rock', 'Jazz', 'Rock', 'Jazz', undefined])
  })

  const name = fc.constantFrom('Kai', 'Mira', 'Noor', 'Otis', 'Tess')
  const anySongs = fc.array(fc.record({
    artist: fc.uniqueArray(name, { minLength: 1, maxLength: 2 }).map(names => names.join(' & ')),
    genre: fc.constantFrom('Pop', 'Jazz', 'Rock', undefined),
    popularity: fc.option(fc.nat(100), { nil: undefined }),
    similarArtists: fc.option(fc.uniqueArray(name, { maxLength: 2 }), { nil: undefined }),
  }), { maxLength: 6 }).map(list => list.map((fields, number) => song(number, fields)))

  it('gives only true reasons, and reads only the tallies that it names', () => {
    fc.assert(fc.property(anySongs, anySongs, anySongs, (candidates, liked, skipped) => {
      const tallies = talliesOf({ liked, skipped })
      const get = jest.fn(key => tallies.get(key))
      const countBy = (list, artist) => list.filter(each => artistChoices(each).includes(artist)).length
      const isLiked = artist => countBy(skipped, artist) < 2 * countBy(liked, artist)
      const isNamedByLike = artist => liked.some(each => each.similarArtists?.includes(artist))

      for (const { song: picked, reason } of deal(candidates, {}, { tallies: { get }, count: 6 })) {
        const [own, similar] = [artistChoices(picked), picked.similarArtists ?? []]
        const cites = names => names.some(artist => isLiked(artist) && artist === (reason.artist ?? artist))
        const isTrue = {
          likedArtist: () => cites(own),
          likedSimilar: () => cites(similar) || (!reason.artist && own.some(isNamedByLike)),
          likedGenre: () => liked.some(each => each.genre === reason.genre) && picked.genre === reason.genre,
          explore: () => own.every(artist => countBy([...liked, ...skipped], artist) === 0),
          popular: () => picked.popularity >= 65,
          none: () => true,
        }
        expect(isTrue[reason?.kind ?? 'none']()).toBe(true)
      }
      expect(evidenceKeys(candidates)).toEqual(expect.arrayContaining(get.mock.calls.map(([key]) => key)))
    }), { seed: 1, numRuns: 300 })
  })
})

describe('More like this', () => {
  const seed = song(0, { artist: 'Kai', genre: 'Heavy Metal', similarArtists: ['Mira'] })
  const dealLike = (candidates, options = {}) => pickMoreLikeThis({
    seed,
    candidates,
    similarArtists: [],
    tallies: new Map(),
    previous: [],
    count: 9,
    cardsSoFar: 0,
    ...options,
  })

  it('mixes similar artists in both directions, its own artist and its genre, each with its reason', () => {
    const candidates = [
      seed,
      song(1, { genre: 'Metal' }),
      song(2, { artist: 'Otis feat. Kai' }),
      song(3, { artist: 'Mira' }),
      song(4, { artist: 'Noor' }),
      song(5, { similarArtists: ['KAI'] }),
      song(6, { genre: 'Rock' }),
    ]
    const similar = { kind: 'similarArtist', artist: 'Kai' }

    const cards = dealLike(candidates, { similarArtists: ['Noor'] })

    expect(numbers(cards)).toEqual([3, 2, 4, 1, 5, 6])
    expect(cards.map(card => card.reason)).toEqual([
      similar,
      { kind: 'sameArtist', artist: 'Kai' },
      similar,
      { kind: 'sameGenre', genre: 'Metal' },
      similar,
      { kind: 'sameGenre', genre: 'Rock' },
    ])
  })

  it('names one artist of a duet only where the catalog shows that the name is whole', () => {
    const duet = song(0, { artist: 'Ada, Bo' })
    const candidates = ['Bo, Cy', 'Ada, Di', 'Bo'].map((artist, n) => song(n + 1, { artist }))

    expect(dealLike(candidates, { seed: duet }).map(card => card.reason.artist)).toEqual(['Bo', undefined, 'Bo'])
  })

  it('leaves out the song that it started from, under any id', () => {
    expect(dealLike([{ ...seed, id: 'reissue', title: `${seed.title} - Remastered` }])).toEqual([])
  })
})
