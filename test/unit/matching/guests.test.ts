import { artistChoices, creditsAnyOf } from '../../../common/matching/artists'

it.each([
  ['Go (feat. Bo, Cy & Di)', 'Ann'],
  ['Go', 'Ann ft. Bo, Cy, Ed and Di'],
])('credits each guest of "%s" by %s, though the list reads like the name of a band', (title, artist) => {
  expect(['Bo', 'Cy', 'Di'].filter(name => !creditsAnyOf([name])({ title, artist }))).toEqual([])
})

it('credits a band that is a guest', () => {
  expect(creditsAnyOf(['Salt, Sand & Sky'])({ title: 'Go (feat. Salt, Sand & Sky)', artist: 'Ann' })).toBe(true)
})

it.each([[['Ann', 'Bo', 'Cy', 'Di']], [['Ann', 'Bo, Cy & Di']]])('goes by the list %j alone', artists => {
  expect(artistChoices({ title: 'Go (feat. Bo, Cy & Di)', artist: 'Ann', artists })).toEqual(artists)
})
