import { parse } from 'csv-parse/sync'
import { like } from '@/core/reactions/react'
import { exportLikes } from '@/core/transfer/exportLikes'
import { backupText, likesOf } from '../../support/backups'
import { createWorld, song, songs, titles } from '../../support/core'
import { restore } from '../../support/core/transfer'

let app

beforeEach(async () => {
  jest.useFakeTimers()
  app = await createWorld().launch()
})

async function exported () {
  await app.run(exportLikes())
  return app.dialogs.saved.at(-1).bytes.toString()
}

const rowsOf = text => parse(text, { bom: true }).slice(1)

describe('the CSV of Liked', () => {
  it('has the header of playlist transfer tools, and opens as UTF-8 in a spreadsheet', async () => {
    await app.run(like(song(1, { title: 'बारिश की रात', album: 'Say "Hi", Café', isrc: 'AUXX02700001' })))
    await app.run(like(song(2, { title: '밤하늘', artist: 'ਜੱਸ ਵਿਰਕ' })))

    expect((await exported()).split('\r\n')).toEqual([
      '\uFEFFTrack name,Artist name,Album,Playlist name,Type,ISRC',
      '"밤하늘","ਜੱਸ ਵਿਰਕ",,"Riffdeck Likes","Playlist",',
      '"बारिश की रात","Artist 1","Say ""Hi"", Café","Riffdeck Likes","Playlist","AUXX02700001"',
      '',
    ])
    const name = expect.stringMatching(/^riffdeck-likes-[\d-]+\.csv$/)
    expect(app.dialogs.saved).toMatchObject([{ name, mimeType: 'text/csv' }])
    expect(app.notices).toEqual(['Exported 2 songs'])
    expect(app.files.contents.size).toBe(0)
  })

  it.each([
    '=1+1', '+44', '-1', '@SUM(A1)', '=HYPERLINK("x")\nsecond line', '=A1\r\n=A2', '＝1+1', '\t=1',
  ])('keeps %j as text in every column', async text => {
    await app.run(like(song(1, { title: text, artist: text, album: text })))

    const [[title, artist, album]] = rowsOf(await exported())

    expect([title, artist, album]).toEqual(Array(3).fill(`'${text.trim()}`))
  })

  it('holds every like, newest first, though none was on screen', async () => {
    await restore(app, backupText({ reactions: likesOf(songs(101, 2600)) }))

    expect(rowsOf(await exported()).map(([title]) => title)).toEqual(titles(songs(101, 2600)).reverse())
  })
})
