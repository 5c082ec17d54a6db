/** What every search must find, in the app's lists and on the server: "title | artist", then the typed queries. */
const CASES = [
  ['Cecilia | Simon & Garfunkel', 'simon and garfunkel', 'simon an', 'garfunkel + simon'],
  ['Patience | Guns N’ Roses', 'guns and roses', 'gunsnroses'],
  ['Thunder | AC/DC', 'acdc', 'acd', 'ac dc', 'ac-dc thun'],
  ['Stand | R.E.M.', 'r.e.m.', 'r.e.m', 'rem stand'],
  ['Izzo | JAY-Z', 'jayz', 'jay z'],
  ['Dammit | blink-182', 'blink182', 'blink 18'],
  ['Jai Ho | A.R. Rahman', 'ar rahman', 'a. r. rahman'],
  ['No Co-Sign | Kyd', 'cosign'],
  ['Yellow | Coldplay', 'cold play', 'yellow cold pl'],
  ['Fjord | A$AP Rocky & P!nk', 'asap', 'a$ap', 'pink', 'p!nk'],
  ["L'amour toujours | Gigi", 'amour toujours', 'lamour', 'l’amour'],
  ['Don’t Leave the Café | Zoë Straße', 'CAFE', 'cafe\u0301', "don't", 'dont leave', 'strasse zoe', 'ｃａｆｅ'],
  ['Prelude in C♯ minor | Ivo', 'c# minor'],
  ['별빛 아래 | 하늘', '별빛아래', '빛 아'],
  ['첫눈처럼 | 방탄소년단', '첫누', '첫눈 처럼', '방ㅌ', '방탄손', '소년', '첫눈'.normalize('NFD')],
  ['사과 달가닥 | 누리', '사고', '닭'],
  ['夜に駆けるLights | ヨアソビ', 'よあそび', 'よあそひ', 'ﾖｱｿﾋﾞ', '駆ける', '夜', 'lights'],
  ['ज़िंदगी | मीरा', 'जिंदगी', 'जिन्दगी', 'मीरा ज़ि'],
  ['दिल | रसोई', 'दिल'],
  ['दाल | रसोई', 'दाल'],
  ['ਸਵੇਰ ਦਾ ਗੀਤ | Noor', 'ਗੀਤ', 'noor ਸਵੇ'],
  ['الأطلال | أم كلثوم', 'ام كلثوم', 'الاطلال'],
  ['שָׁלוֹם | נועה', 'שלום'],
  ['Ήλιος | Ёлка', 'ΗΛΙΟΣ', 'елка'],
  ['Loud | !!!', '!!!', 'loud !!!'],
  ['!!!!!!! | Billie', 'billie'],
  ['Help!!! Remember Me | Yann', 'help!!!'],
  ['Mood 🔥 | 𠮷田', '🔥', '𠮷'],
]

export const SEARCHED_SONGS = CASES.map(([id]) => {
  const [title, artist] = id.split(' | ')
  return { id, title, artist }
})

/** A query, and the ids of all that it finds. */
export const SEARCHES = [
  ...CASES.flatMap(([id, ...queries]) => queries.map(query => [query, [id]])),
  ...["'", '.*', '(', 'ellow', 'yellowcold', 'yellow thunder', 'बरश'].map(query => [query, []]),
]
