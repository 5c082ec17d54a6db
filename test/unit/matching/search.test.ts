import { bestMatches, songSearch } from '../../../common/matching/search'
import { SEARCHED_SONGS, SEARCHES } from '../../support/searchCases'

const find = query => songSearch.filter(SEARCHED_SONGS, query).map(song => song.id)

it.each(SEARCHES)('searches for "%s"', (query, ids) => {
  expect(find(query)).toEqual(ids)
})

it('shows the whole list for a blank query', () => {
  expect(songSearch.filter(SEARCHED_SONGS, '  ')).toBe(SEARCHED_SONGS)
})

it('keeps a song in sight at every keystroke of its names, once there is a letter', () => {
  const lost = SEARCHED_SONGS.flatMap(({ id, title, artist }) => {
    const characters = Array.from(`${artist} ${title}`)
    return characters.map((_, end) => characters.slice(0, end + 1).join('')).filter(typed => !find(typed).includes(id))
  })
  expect(lost).toEqual(['!', '!!'])
})

it('ranks by closeness and then by popularity, with one row for a recording', () => {
  const songs = [
    ['Run (Remix)', 'Ann', 99],
    ['Remember', 'Bo', 10],
    ['Remind Me', 'Cy', 80],
    ['Stand - Remastered', 'R.E.M.', 20],
    ['Stand', 'R.E.M.', 50],
  ].map(([title, artist, popularity]) => ({ id: title, title, artist, popularity }))

  expect(bestMatches(songs, 'rem', 9).map(song => song.id)).toEqual(['Stand', 'Remind Me', 'Remember', 'Run (Remix)'])
})

it('keeps the release of a recording that has a preview', () => {
  const silent = { id: 'a', title: 'Stand', artist: 'Ann', popularity: 90 }
  const playable = { id: 'b', title: 'Stand - Single Version', artist: 'Ann', previewUrl: 'stand.m4a' }

  expect(bestMatches([silent, playable], 'stand', 9)).toEqual([playable])
})
