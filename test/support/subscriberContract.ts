import { songSchema } from '@/types/song'
import { idsOf, musicError, readPages } from './musicCalls'

/** The half of `describeMusicContract` that needs a subscription. */
export function describeSubscriber (name, { subscriber, unsynced, allNew }) {
  describe(`${name}, for a subscriber,`, () => {
    let music, songs

    const tracksOf = playlist => readPages(offset => music.fetchPlaylistTracks(playlist.id, offset))
    const listed = async playlist => (await music.listPlaylists()).find(({ id }) => id === playlist.id)

    beforeEach(async () => {
      music = await subscriber()
      songs = (await music.fetchFeed(allNew, '')).songs.slice(0, 3)
    })

    it('reports the subscription and library sync', async () => {
      expect(await music.readAuth()).toMatchObject({ status: 'authorized', canPlayCatalog: true, librarySyncOn: true })
    })

    it('opens a full stream, which is not the preview', async () => {
      const { url } = await music.play(songs[0])

      expect(url).toMatch(/^https?:\/\//)
      expect(url).not.toBe(songs[0].previewUrl)
    })

    it('pages through the library with no repeats', async () => {
      const library = await readPages(offset => music.fetchLibrarySongs(offset))

      expect(library.length).toBeGreaterThan(0)
      expect(library).toEqual(library.map(song => songSchema.parse(song)))
      expect(new Set(idsOf(library)).size).toBe(library.length)
    })

    it('lists a new playlist as empty, editable and made by the app', async () => {
      const playlist = await music.createPlaylist('सफ़र & "Road Trip" 🚗')

      expect(playlist).toMatchObject({ name: 'सफ़र & "Road Trip" 🚗', canEdit: true, createdByApp: true, trackCount: 0 })
      expect(await listed(playlist)).toEqual(playlist)
      expect(await tracksOf(playlist)).toEqual([])
    })

    it('adds songs at the end of a playlist, and counts them', async () => {
      const playlist = await music.createPlaylist('Road Trip')
      for (const song of songs) await music.addToPlaylist(playlist.id, song.id)

      expect(idsOf(await tracksOf(playlist))).toEqual(idsOf(songs))
      for (const each of await music.listPlaylists()) expect(await tracksOf(each)).toHaveLength(each.trackCount)
    })

    it('keeps every one of several writes made at once', async () => {
      const [playlist, namesake] = await Promise.all([music.createPlaylist('Mix'), music.createPlaylist('Mix')])
      await Promise.all(songs.map(song => music.addToPlaylist(playlist.id, song.id)))

      expect(idsOf(await tracksOf(playlist)).sort()).toEqual(idsOf(songs).sort())
      expect(await tracksOf(namesake)).toEqual([])
    })

    it('renames a playlist and keeps its tracks', async () => {
      const playlist = await music.createPlaylist('Road Trip')
      await music.addToPlaylist(playlist.id, songs[0].id)
      await music.renamePlaylist(playlist.id, 'Coast Road')

      expect(await listed(playlist)).toMatchObject({ name: 'Coast Road', trackCount: 1 })
    })

    it('fails, rather than refuses, on an unknown playlist or song', async () => {
      const playlist = await music.createPlaylist('Road Trip')

      await expect(music.fetchPlaylistTracks('no-such-playlist', 0)).rejects.toMatchObject(musicError('failed'))
      await expect(music.renamePlaylist('no-such-playlist', 'Mix')).rejects.toMatchObject(musicError('failed'))
      await expect(music.addToPlaylist('no-such-playlist', songs[0].id)).rejects.toMatchObject(musicError('failed'))
      await expect(music.addToPlaylist(playlist.id, 'no-such-song')).rejects.toMatchObject(musicError('failed'))
    })

    it('writes nothing while library sync is off', async () => {
      music = await unsynced()
      const before = await music.listPlaylists()
      const { id } = before.find(playlist => playlist.canEdit)

      expect(await music.readAuth()).toMatchObject({ canPlayCatalog: true, librarySyncOn: false })
      await expect(music.createPlaylist('Mix')).rejects.toMatchObject(musicError('syncOff'))
      await expect(music.renamePlaylist(id, 'Mix')).rejects.toMatchObject(musicError('syncOff'))
      await expect(music.addToPlaylist(id, songs[0].id)).rejects.toMatchObject(musicError('syncOff'))
      expect(await music.listPlaylists()).toEqual(before)
    })
  })
}
