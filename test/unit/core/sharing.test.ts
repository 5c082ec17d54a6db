import { copySong, openLink, shareSongs } from '@/core/sharing'
import { createWorld, song, songs } from '../../support/core'

const LINKED = song(1, { link: 'https://catalog.test/songs/1' })

let app

beforeEach(async () => {
  jest.useFakeTimers()
  app = await createWorld().launch()
})

describe('sharing', () => {
  it("gives the share sheet each song's title, artist and link", async () => {
    await app.run(shareSongs([LINKED]))
    await app.run(shareSongs([LINKED, song(2)]))

    expect(app.sharing.shared).toEqual([
      { title: 'Song 1 by Artist 1', message: `Song 1 by Artist 1\n${LINKED.link}` },
      { title: '2 songs', message: `Song 1 by Artist 1\n${LINKED.link}\n\nSong 2 by Artist 2` },
    ])
  })

  it('copies a song when asked to, and when there is no share sheet', async () => {
    app.sharing.share = () => Promise.reject(new Error('Share is not supported'))

    await app.run(copySong(song(2)))
    await app.run(shareSongs([song(3)]))

    expect(app.sharing.copied).toEqual(['Song 2 by Artist 2', 'Song 3 by Artist 3'])
    expect(app.notices).toEqual(['Copied to the clipboard', 'Copied to the clipboard'])
  })

  it('refuses more songs than a phone can hand over', async () => {
    await app.run(shareSongs(songs(1, 5000)))

    expect(app.sharing.shared).toEqual([])
    expect(app.notices).toEqual([expect.stringContaining('too many songs')])
  })

  it('opens a link, and says so when nothing can', async () => {
    await app.run(openLink(LINKED.link))
    app.sharing.openLink = () => Promise.reject(new Error('No app'))
    await app.run(openLink(LINKED.link))

    expect(app.sharing.opened).toEqual([LINKED.link])
    expect(app.notices).toEqual(["Couldn't open the link"])
  })
})
