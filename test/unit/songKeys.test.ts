import { isSameRecording } from '../../common/matching/songKeys'
import { songSearch } from '@/utils/songSearch'
import { song, titles } from '../support/core'

const named = (number, text) => {
  const [title, artist] = text.split(' | ')
  return song(number, { title, artist })
}

it.each([
  ['Déjà Vu | Beyoncé', 'DEJA VU | Beyonce'],
  ["Don't Stop! | Jay-Z", 'Don’t stop | JAY Z'],
  ['Stay (feat. Mikky) | Ri', 'Stay | Ri'],
  ['Stay feat. Mikky | Ri', 'Stay | Ri ft. Mikky'],
  ['Stay [Ft. Mikky] | Ri', 'Stay | Ri Featuring Mikky'],
  ['Help! - Remastered 2009 | The Band', 'Help (2015 Remaster) | The Band'],
  ['Help - 2004 Digital Remaster | The Band', 'Help [Remastered Version] | The Band'],
  ['Help (Live) - Remastered | The Band', 'Help - Live | The Band'],
  ['Rock & Roll | Sam & Dave', 'Rock and Roll | Sam, Dave'],
  ['아침 노래 | 가수', '아침 노래 | 가수'.normalize('NFD')],
  ['ज़िंदगी | इरा', 'ज़िंदगी | इरा'.normalize('NFD')],
])('takes "%s" and "%s" for one recording', (a, b) => {
  expect(isSameRecording(named(1, a), named(2, b))).toBe(true)
})

it.each([
  ['Stay | Ri', 'Stay (Live) | Ri'],
  ['Stay | Ri', 'Stay - Night Remix | Ri'],
  ['Stay | Ri', 'Stay feat. Mikky (Remix) | Ri'],
  ['Stay | Ri', 'Stay | Someone Else'],
  ['Stay | Ri', 'Stay (With Me) | Ri'],
  ['Great Feat of Strength | Ri', 'Great | Ri'],
  ['दिल | इरा', 'दाल | इरा'],
  ['ਕੁੜੀ | ਜੱਸ', 'ਕੜਾ | ਜੱਸ'],
  ['がき | 歌手', 'かき | 歌手'],
  ['+ | Ed', '÷ | Ed'],
])('tells "%s" from "%s"', (a, b) => {
  expect(isSameRecording(named(1, a), named(2, b))).toBe(false)
})

it.each([
  ['deja BEYONCE', ['Déjà Vu']],
  ['dont', ['Don’t Stop']],
  ['mo stop', ['Don’t Stop']],
  ['बारिश', ['बारिश की रात']],
  ['बरश', []],
  ['노래'.normalize('NFD'), ['아침 노래']],
  ['.*', []],
  ['  ', ['Déjà Vu', 'Don’t Stop', 'बारिश की रात', '아침 노래']],
])('searches for "%s"', (query, found) => {
  const list = ['Déjà Vu | Beyoncé', 'Don’t Stop | MØ', 'बारिश की रात | इरा', '아침 노래 | 가수'].map((text, index) => named(index, text))
  expect(titles(songSearch.filter(list, query))).toEqual(found)
})
