import { filterByGenre, listGenres, searchEntries, sortEntries } from '@/core/arrangeSongs'
import { t } from '@/lang'
import { song } from '../support/core/music'

const ENTRIES = [
  { title: 'Part 10', artist: 'Zoë', genre: 'Indie Rock' },
  { title: 'étude', artist: 'abe', genre: 'Jazz', album: 'Winter Tapes' },
  { title: 'Part 2', artist: 'Zoe', genre: 'rock', album: 'Afterglow' },
  { title: '"Fable"', artist: 'Mira', genre: undefined },
].map((fields, number) => ({ snapshot: song(number, fields) }))

const titlesOf = entries => entries.map(entry => entry.snapshot.title)

describe('Liked and Recent', () => {
  it.each([
    ['newest', ['Part 10', 'étude', 'Part 2', '"Fable"']],
    ['oldest', ['"Fable"', 'Part 2', 'étude', 'Part 10']],
    ['title', ['étude', '"Fable"', 'Part 2', 'Part 10']],
    ['artist', ['étude', '"Fable"', 'Part 10', 'Part 2']],
    ['album', ['Part 2', 'étude', 'Part 10', '"Fable"']],
  ])('sort by %s', (order, expected) => {
    expect(titlesOf(sortEntries(ENTRIES, order))).toEqual(expected)
  })

  it("are filtered by Discover's genres, whatever the catalog calls them", () => {
    expect(listGenres(ENTRIES).map(genre => genre.label)).toEqual(['Rock', 'Indie', 'Jazz'])
    expect(titlesOf(filterByGenre(ENTRIES, 'rock'))).toEqual(['Part 10', 'Part 2'])
  })

  it.each([
    ['indie', ['Part 10']],
    ['winter', ['étude']],
    ['zoe afterglow', ['Part 2']],
  ])('are searched by album and genre too: %s', (query, expected) => {
    expect(titlesOf(searchEntries(ENTRIES, query))).toEqual(expected)
  })

  it("are headed by the listener's own calendar", () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 3, 0, 30) })
    const headings = [[2027, 0, 3], [2027, 0, 2, 23, 59], [2026, 11, 28], [2026, 11, 27, 23], [2027, 1, 1]]
      .map(date => t.liked.period(new Date(...date).toISOString()))

    expect(headings).toEqual(['Today', 'Yesterday', 'Past week', 'December 2026', 'February 2027'])
  })
})
