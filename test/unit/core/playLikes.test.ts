import { playList, stepInList } from '@/core/playback/list'
import { loadLikes } from '@/core/reactions/liked'
import { playLikes } from '@/core/reactions/playLikes'
import { selectList } from '@/store/queue/selectors'
import { allLikes, selectLikedPages } from '@/store/reactions/selectors'
import { songSearch } from '@/utils/songSearch'
import { backupText, likesOf } from '../../support/backups'
import { createWorld, song, songs, titles } from '../../support/core'
import { restore } from '../../support/core/transfer'

const NEWEST_FIRST = titles(songs(101, 1100)).reverse()

let world, app, shown

const queued = () => titles(selectList(app.state()).songs)

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
  await restore(app, backupText({ reactions: likesOf(songs(101, 1100)) }))
  await app.run(loadLikes(20))
  shown = allLikes(selectLikedPages(app.state()))
})

describe('playing Liked while its older pages are unread', () => {
  it('starts at once, and then queues every like without restarting the song', async () => {
    const playing = app.run(playLikes(shown, '', 2))
    const loads = app.player.loads.length
    expect(app.heard()).toBe('Song 1098')
    expect(queued().length).toBeLessThan(100)

    await playing
    expect(queued()).toEqual(NEWEST_FIRST)
    expect(app.player.loads).toHaveLength(loads)

    await app.run(stepInList(1))
    expect(app.heard()).toBe('Song 1097')
  })

  it('shuffles the older likes in among the newer', async () => {
    await app.run(playLikes(shown, '', 'shuffle'))

    expect(queued()[0]).toBe(app.heard())
    expect(queued().sort()).toEqual([...NEWEST_FIRST].sort())
    expect(queued().slice(0, shown.length).sort()).not.toEqual(titles(shown).sort())
    expect(titles(selectList(app.state()).unshuffled)).toEqual(NEWEST_FIRST)
  })

  it('queues only what the search matches', async () => {
    await app.run(playLikes(songSearch.filter(shown, '99'), '99', 0))

    expect(queued()).toEqual(NEWEST_FIRST.filter(title => title.includes('99')))
  })

  it('leaves alone a queue that was chosen meanwhile', async () => {
    const playing = app.run(playLikes(shown, '', 0))
    app.dispatch(playList({ kind: 'search' }, [song(7)]))
    await playing

    expect(queued()).toEqual(['Song 7'])
  })

  it('plays what is on show if the rest cannot be read', async () => {
    world.disk.failsReads = true
    await app.run(playLikes(shown, '', 0))

    expect(app.heard()).toBe('Song 1100')
    expect(queued()).toEqual(titles(shown))
  })
})
