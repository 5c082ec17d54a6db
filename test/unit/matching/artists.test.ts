import { artistChoices, creditsAnyOf, wholeArtists } from '../../../common/matching/artists'

/** Reads "title | credit | listed; artists". */
function credited (text) {
  const [title, artist, artists] = text.split(' | ')
  return { title, artist, artists: artists?.split('; ') }
}

it.each([
  ['Go | Ann', ['Ann'], ['Ann']],
  ['Go | Ann & Bo feat. Cy', ['Ann & Bo', 'Ann', 'Bo', 'Cy'], ['Ann & Bo', 'Cy']],
  ['Go (with Cy) | Ann', ['Ann', 'Cy'], ['Ann', 'Cy']],
  ['Go | Ann & Bo | Ann; Bo', ['Ann', 'Bo'], ['Ann', 'Bo']],
  ['Go | Ann & Bo | Ann & Bo', ['Ann & Bo'], ['Ann & Bo']],
  ['Go (feat. Bo & Cy) | Ann | Ann; Bo; Cy', ['Ann', 'Bo', 'Cy'], ['Ann', 'Bo', 'Cy']],
  ['Go | Earth, Wind & Fire', ['Earth, Wind & Fire'], ['Earth, Wind & Fire']],
  ['Go | Harry Connick, Jr.', ['Harry Connick, Jr.'], ['Harry Connick, Jr.']],
  ['Go | AC/DC', ['AC/DC'], ['AC/DC']],
  ['Go | Unknown artist', [], []],
])('reads the artists of "%s"', (text, choices, whole) => {
  const song = credited(text)
  expect(artistChoices(song)).toEqual(choices)
  expect(wholeArtists(song)).toEqual(whole)
  expect(choices.filter(name => !creditsAnyOf([name])(song))).toEqual([])
})

it.each([
  ['Ann', 'Go | Bo & ANN', true],
  ['Ann', 'Go | Bo x Ann', true],
  ['Ann', 'Go | Bo Day, Ann & Cy Lee', true],
  ['Ann', 'Go | Bo (feat. Ann)', true],
  ['Ann', 'Go [with Cy & Ann] | Bo', true],
  ['Ann & Bo', 'Go | Ann and Bo', true],
  ['Ann & Bo', 'Go | Bo, Cy, Ann', true],
  ['Ann & Bo', 'Go | Ann & Bo | Ann; Bo', true],
  ['Earth, Wind and Fire', 'Go | Earth, Wind & Fire, The Emotions', true],
  ['Tyler, The Creator', 'Go | Kali Uchis, Tyler, The Creator', true],
  ['Lil Nas X', 'Go | Lil Nas X & Jack Harlow', true],
  ['Ann & Bo', 'Go | Ann', false],
  ['Ann', 'Go | Ann Lee', false],
  ['Ann', 'Go | Ann & Bo | Ann & Bo', false],
  ['Earth', 'Go | Earth, Wind & Fire', false],
  ['Tyler', 'Go | Tyler, The Creator', false],
  ['Me', 'Stay (With Me) | Ann', false],
  ['Unknown artist', 'Go | Unknown artist', false],
])('says whether "%s" is credited on "%s"', (name, text, expected) => {
  expect(creditsAnyOf(['Someone Else', name])(credited(text))).toBe(expected)
})
