import { t } from '@/lang'
import { MusicError, type PlaylistRef } from '@/types/music'
import type { Thunk } from '../context'
import { isSameName, readName } from '../names'
import { classifyError } from '../remoteLists'
import { refreshPlaylists, showPlaylist } from './list'
import { queueWrite } from './write'

/** `isNew` is false if the name led to a playlist that was already there. */
type Creation = { playlist: PlaylistRef, isNew: boolean } | { problem: string }

const editableNamed = (name: string, playlists: readonly PlaylistRef[]): PlaylistRef | undefined =>
  playlists.find(playlist => playlist.canEdit && isSameName(playlist.name, name))

const describeFailure = (error: unknown): Thunk<string> => dispatch => {
  const kind = dispatch(classifyError('editing a playlist', error))
  // The write may have landed all the same.
  if (kind === 'timeout') dispatch(refreshPlaylists())
  return t.playlists.writeProblems[kind]
}

export const createPlaylist = (typed: string): Thunk<Promise<Creation>> => async (dispatch, _, { music }) => {
  const checked = readName(typed)
  if ('problem' in checked) return checked

  return await dispatch(queueWrite(async ({ playlists, show }) => {
    const namesake = editableNamed(checked.name, playlists)
    if (namesake) return { playlist: namesake, isNew: false }
    const playlist = await music.createPlaylist(checked.name)
    show(showPlaylist(playlist))
    return { playlist, isNew: true }
  })).catch((error: unknown) => ({ problem: dispatch(describeFailure(error)) }))
}

/** Resolves to what went wrong, if anything did. */
export const renamePlaylist = (id: string, typed: string): Thunk<Promise<string | undefined>> =>
  async (dispatch, _, { music }) => {
    const checked = readName(typed)
    if ('problem' in checked) return checked.problem
    const { name } = checked

    return await dispatch(queueWrite(async ({ playlists, show }) => {
      const playlist = playlists.find(each => each.id === id)
      if (!playlist) throw new MusicError('failed')
      if (!playlist.createdByApp) return t.playlists.notRenamable
      if (playlist.name === name) return undefined
      const namesake = editableNamed(name, playlists.filter(other => other !== playlist))
      if (namesake) return t.playlists.alreadyHave(namesake.name)

      await music.renamePlaylist(id, name)
      show(showPlaylist({ ...playlist, name }))
      return undefined
    })).catch((error: unknown) => dispatch(describeFailure(error)))
  }
