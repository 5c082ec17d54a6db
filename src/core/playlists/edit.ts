import { MAX_PLAYLIST_NAME_LENGTH } from '@/config/playlists'
import { t } from '@/lang'
import { playlistCreated, playlistEdited } from '@/store/playlists/slice'
import { listChanged } from '@/store/queue/slice'
import { MusicError, type PlaylistRef } from '@/types/music'
import { countCharacters } from '../../../common/matching/text'
import type { Thunk } from '../context'
import { writeInTurn } from './write'

/** Composed, so that a letter and its accent count as one. */
const tidy = (typed: string) => typed.trim().normalize()

function faultOf (name: string): string | undefined {
  const length = countCharacters(name)
  if (length === 0) return t.playlists.nameMissing
  return length > MAX_PLAYLIST_NAME_LENGTH ? t.playlists.nameTooLong(MAX_PLAYLIST_NAME_LENGTH, length) : undefined
}

export const createPlaylist = (typed: string): Thunk<Promise<{ playlist: PlaylistRef } | { problem: string }>> => async (dispatch, _, { music }) => {
  const name = tidy(typed)
  const problem = faultOf(name)
  if (problem) return { problem }

  return await dispatch(writeInTurn(async ({ checkAllowed, report }) => {
    // An empty one of this name is an earlier try whose answer was lost, perhaps before a relaunch.
    const earlier = (await music.listPlaylists()).find(each => each.createdByApp && each.name === name && each.trackCount === 0)
    checkAllowed()
    const playlist = earlier ?? await music.createPlaylist(name)
    report(playlistCreated(playlist))
    return { playlist }
  })).catch((error: unknown) => ({ problem: t.playlists.writeProblems[MusicError.kindOf(error)] }))
}

const renameQueue = (id: string, name: string) => listChanged({ list: { kind: 'playlist', id, name } })

/** Resolves to what went wrong, if anything did. */
export const renamePlaylist = ({ id, ...playlist }: PlaylistRef, typed: string): Thunk<Promise<string | undefined>> => async (dispatch, _, { music }) => {
  const name = tidy(typed)
  const problem = playlist.createdByApp ? faultOf(name) : t.playlists.notRenamable
  if (problem || name === playlist.name) return problem

  return await dispatch(writeInTurn(async ({ report }) => {
    await music.renamePlaylist(id, name)
    report(playlistEdited({ id, name }))
    dispatch(renameQueue(id, name))
    return undefined
  })).catch((error: unknown) => t.playlists.writeProblems[MusicError.kindOf(error)])
}
