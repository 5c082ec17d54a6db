import { t } from '@/lang'
import type { Song } from '@/types/song'
import type { Thunk } from './context'
import { notify } from './notices'

/** Android hands shared text over in a buffer of 1 MB for the whole app, and fails when that overflows. */
const MAX_SHARED_CHARACTERS = 100_000

const nameOf = ({ title, artist }: Song): string => t.common.songBy(title, artist)

const describe = (song: Song): string => song.link ? `${nameOf(song)}\n${song.link}` : nameOf(song)

const copyText = (text: string): Thunk => (dispatch, _, { sharing }) => {
  sharing.copy(text)
  dispatch(notify(t.songs.copied))
}

export const copySong = (song: Song): Thunk => copyText(describe(song))

/** Where there is no share sheet, the text is copied. */
const shareText = (title: string, message: string): Thunk<Promise<void>> => async (dispatch, _, { sharing, log }) => {
  try {
    await sharing.share({ title, message })
  } catch (error) {
    log.error('opening the share sheet', error)
    dispatch(copyText(message))
  }
}

/** Gives the share sheet each song's title, artist and link. */
export const shareSongs = (songs: readonly Song[]): Thunk<Promise<void>> => async dispatch => {
  const [first] = songs
  const title = first && songs.length === 1 ? nameOf(first) : t.common.songCount(songs.length)
  const message = songs.map(describe).join('\n\n')
  if (message.length > MAX_SHARED_CHARACTERS) return dispatch(notify(t.songs.tooManyToShare))
  await dispatch(shareText(title, message))
}

export const shareLog = (appVersion?: string): Thunk<Promise<void>> => async (dispatch, _, { log }) => {
  const entries = await log.read()
  if (entries.length === 0) return dispatch(notify(t.log.empty))

  const title = t.log.title(appVersion)
  const parts = entries.map(({ at, activity, times, trace }) => `${t.log.entry(at, activity, times)}\n${trace}`)
  await dispatch(shareText(title, [title, ...parts].join('\n\n')))
}

export const openLink = (link: string): Thunk<Promise<void>> => async (dispatch, _, { sharing, log }) => {
  try {
    await sharing.openLink(link)
  } catch (error) {
    log.error('opening a link', error)
    dispatch(notify(t.songs.linkFailed))
  }
}
