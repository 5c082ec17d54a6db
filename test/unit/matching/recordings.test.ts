import { isSameRecording, RecordingSet, uniqueRecordings } from '../../../common/matching/recordings'

/** Reads "title | artist | seconds | album". */
function named (id, text) {
  const [title, artist, seconds, album] = text.split(' | ')
  return { id, title, artist, album, durationMs: seconds ? seconds * 1000 : undefined }
}

function verdicts (a, b) {
  const [first, second] = [named('1', a), named('2', b)]
  return [isSameRecording(first, second), isSameRecording(second, first), new RecordingSet([first]).has(second)]
}

it.each([
  ['Déjà Vu | Beyoncé', 'DEJA VU | Beyonce'],
  ["Don't Stop! | Jay-Z", 'Don’t stop | JAY Z'],
  ['Stay (feat. Mikky) | Ri', 'Stay | Ri'],
  ['Stay feat. Mikky | Ri', 'Stay | Ri ft. Mikky'],
  ['Stay ft. Mikky | Ri', 'Stay - feat. Mikky | Ri'],
  ['Stay [Ft. Mikky] | Ri', 'Stay | Ri Featuring Mikky'],
  ['Stay (with Mikky) | Ri', 'Stay | Ri'],
  ['Stay (With Mikky) | Ri', 'Stay | Ri with Mikky'],
  ['Stay (feat. Mikky) | Ri, Mikky', 'Stay | Ri'],
  ['Stay (with Mikky) | Ri, Mikky', 'Stay | Mikky & Ri'],
  ['밤 (Feat. 하늘 (Sky)) | 가수', '밤 | 가수'],
  ['Dil (From "Shaam - The Musical") | Ira', 'Dil | Ira'],
  ['Dil - From "Shaam - The Musical" | Ira, Dev', 'Dil [From the Film “Live Long”] | Dev & Ira'],
  ['Gloria - Single Version | Lo', 'Gloria (Album Version) | Lo'],
  ['Help! - Remastered 2009 | The Band', 'Help (2015 Remaster) | The Band'],
  ['Help - 2004 Digital Remaster | The Band', 'Help [Remastered Version] | The Band'],
  ['Help Remastered | The Band', 'Help | The Band'],
  ['Help (Live) - Remastered | The Band', 'Help - Live | The Band'],
  ['Rock & Roll | Sam & Dave', 'Rock and Roll | Dave, Sam'],
  ['Trio | Ann, Bo & Cy', 'Trio | Cy, Ann, Bo'],
  ['Prelude in C# minor | Ivo', 'Prelude in C♯ Minor | Ivo'],
  ['Stay | Ri | 200', 'Stay | Ri | 215'],
  ['Stay | Ri | 200', 'Stay | Ri'],
  ['❤️ | Ri', '❤ | Ri'],
  ['아침 노래 | 가수', '아침 노래 | 가수'.normalize('NFD')],
  ['ज़िंदगी | इरा', 'ज़िंदगी | इरा'.normalize('NFD')],
])('takes "%s" and "%s" for one recording', (a, b) => {
  expect(verdicts(a, b)).toEqual([true, true, true])
})

it.each([
  ['Stay | Ri', 'Stay (Live) | Ri'],
  ['Stay | Ri', 'Stay (Live / 2011 Remaster) | Ri'],
  ['Stay | Ri', 'Stay (From "Film" - Remix) | Ri'],
  ['Stay | Ri', 'Stay - Night Remix | Ri'],
  ['Stay | Ri', 'Stay feat. Mikky (Remix) | Ri'],
  ['Stay | Ri', 'Stay (feat. Mikky - Night Remix) | Ri'],
  ['Stay | Ri', 'Stay | Someone Else'],
  ['Stay | Ri', 'Stay | Ri & Mikky'],
  ['Stay | Ri', 'Stay (With Me) | Ri'],
  ['Stay | Ri | 200', 'Stay | Ri | 216'],
  ['Intro | Ri | 60 | First', 'Intro | Ri | 64 | Second'],
  ['Great Feat of Strength | Ri', 'Great | Ri'],
  ['Six Ft. Under | Ri', 'Six Ft. Deep | Ri'],
  ['Back to Ft. Worth | Ri', 'Back to Ft. Knox | Ri'],
  ['Prelude in C# minor | Ivo', 'Prelude in C minor | Ivo'],
  ['Waltz in E♭ | Ivo', 'Waltz in E | Ivo'],
  ['🔥 | Ri', '❤️ | Ri'],
  ['Mood 🔥 | Ri', 'Mood 🌧️ | Ri'],
  ['01 | Unknown artist', '01 | Unknown artist'],
  ['Theme | Various Artists', 'Theme | various artists'],
  ['दिल | इरा', 'दाल | इरा'],
  ['ਕੁੜੀ | ਜੱਸ', 'ਕੜਾ | ਜੱਸ'],
  ['がき | 歌手', 'かき | 歌手'],
  ['+ | Ed', '÷ | Ed'],
])('tells "%s" from "%s"', (a, b) => {
  expect(verdicts(a, b)).toEqual([false, false, false])
})

it('trusts an id or an ISRC over names and lengths', () => {
  const short = { ...named('1', 'Stay | Ri | 100'), isrc: 'AUAAA2400001' }
  const long = named('2', 'Reste | Unknown artist | 300')
  expect(isSameRecording(short, { ...long, isrc: short.isrc })).toBe(true)
  expect(isSameRecording(short, { ...long, id: short.id })).toBe(true)
})

it('reads the main artists from the catalog’s list, however the credit joins them', () => {
  const listed = { ...named('1', 'Dil | Ira/Dev'), artists: ['Ira', 'Dev'] }
  expect(isSameRecording(listed, named('2', 'Dil | Dev & Ira'))).toBe(true)
  expect(isSameRecording(listed, named('3', 'Dil | Ira/Dev'))).toBe(true)
})

it('keeps the first song of each recording', () => {
  const texts = ['Stay | Ri | 200', 'Stay - Remastered | Ri | 201', 'Stay | Ri | 300', 'Go | Ri']
  expect(uniqueRecordings(texts.map((text, index) => named(index, text))).map(({ id }) => id)).toEqual([0, 2, 3])
})
