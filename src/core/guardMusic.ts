import { REQUEST_TIMEOUT_MS } from '@/config/limits'
import { MusicError, type MusicService, type SongPage } from '@/types/music'
import { type Song, songSchema } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { reportingLateWrites, withoutRepeats } from './lateWrites'

interface Observers {
  /** A request showed whether the service can be reached. */
  onSettled: (reached: boolean) => void
  onReceived: (songs: Song[]) => void
  onRemoved: (ids: string[]) => void
  /** Finishes before the caller hears of the refusal. */
  onRefused: () => Promise<void>
  /** A write that had run out of time has landed. */
  onLateWrite: () => void
}

/** A MusicService takes no signal, so a late call is left to finish and its answer is ignored. */
async function inTime<Result> (call: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new MusicError('timeout')), REQUEST_TIMEOUT_MS)
  })
  try {
    return await Promise.race([call(), deadline])
  } finally {
    clearTimeout(timer)
  }
}

/** Gives any MusicService the same deadline, validation and reporting, so that no adapter or caller repeats them. */
export function guardMusic (service: MusicService, observers: Observers): MusicService {
  const { onSettled, onReceived, onRemoved, onRefused, onLateWrite } = observers
  let started = 0
  let newestReached = 0

  async function request<Result> (call: () => Promise<Result>): Promise<Result> {
    const number = ++started
    const reportAnswer = () => {
      newestReached = Math.max(newestReached, number)
      onSettled(true)
    }

    try {
      const result = await inTime(call)
      reportAnswer()
      return result
    } catch (error) {
      const kind = MusicError.kindOf(error)
      // An old request's failure says nothing once a newer one has got through.
      if (kind === 'unreachable' && number > newestReached) onSettled(false)
      if (kind !== 'unreachable' && kind !== 'timeout') reportAnswer()
      if (kind === 'refused' || kind === 'syncOff') await onRefused()
      throw error
    }
  }

  const write = reportingLateWrites(request, onLateWrite)

  function checkPage (page: SongPage): SongPage {
    const checked = page.map(entry => songSchema.safeParse(entry).data ?? null)
    if (checked.some(isPresent)) onReceived(checked.filter(isPresent))
    return checked
  }

  const checkSongs = (songs: Song[]): Song[] => checkPage(songs).filter(isPresent)

  const fetchFeed: MusicService['fetchFeed'] = async (feed, offset, size) => {
    const page = await request(() => service.fetchFeed(feed, offset, size))
    if (page.removedIds.length > 0) onRemoved(page.removedIds)
    return { ...page, changed: checkSongs(page.changed), songs: checkSongs(page.songs) }
  }

  const fetchArtist: MusicService['fetchArtist'] = async (name, storefront, offset) => {
    const page = await request(() => service.fetchArtist(name, storefront, offset))
    const similar = page.similar.map(artist => ({ ...artist, songs: checkSongs(artist.songs) }))
    return { ...page, songs: checkSongs(page.songs), similar }
  }

  async function fetchSongs (ids: string[], storefront: string): Promise<Song[]> {
    const songs = await request(() => service.fetchSongs(ids, storefront))
    const missing = ids.filter(id => !songs.some(song => song.id === id))
    if (missing.length > 0) onRemoved(missing)
    return checkSongs(songs)
  }

  return {
    // The prompt waits on a person, so it has no deadline.
    authorize: () => service.authorize(),
    readAuth: () => inTime(() => service.readAuth()),
    listFeeds: storefront => request(() => service.listFeeds(storefront)),
    fetchFeed,
    fetchArtist,
    search: (term, storefront) => request(() => service.search(term, storefront)).then(checkSongs),
    fetchSongs,
    play: song => request(() => service.play(song)),
    listPlaylists: () => request(() => service.listPlaylists()),
    fetchPlaylistTracks: (playlistId, offset) =>
      request(() => service.fetchPlaylistTracks(playlistId, offset)).then(checkPage),
    fetchLibrarySongs: offset => request(() => service.fetchLibrarySongs(offset)).then(checkPage),
    createPlaylist: withoutRepeats((name: string) => service.createPlaylist(name), write),
    renamePlaylist: (playlistId, name) => write(() => service.renamePlaylist(playlistId, name)),
    addToPlaylist: withoutRepeats(
      (playlistId: string, songId: string) => service.addToPlaylist(playlistId, songId),
      write,
    ),
  }
}
