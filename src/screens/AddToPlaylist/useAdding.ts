import { useEffect, useRef, useState } from 'react'
import { useProblemReport } from '@/components/screen/useProblemReport'
import { useDispatch } from '@/components/useDispatch'
import { type AddProgress, addSongs } from '@/core/playlists/add'
import { createPlaylist } from '@/core/playlists/edit'
import { t } from '@/lang'
import type { PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'

interface Attempt {
  /** The row that was pressed. Without one, it was the "New playlist" field. */
  rowId?: string
  playlist?: PlaylistRef
  progress?: AddProgress
  /** It is over, and this went wrong. */
  problem?: string
}

/** The sheet's work. `submit` resolves to whether the sheet is finished with. */
export function useAdding (songs: readonly Song[]) {
  const dispatch = useDispatch()
  const [name, setName] = useState('')
  const [attempt, setAttempt] = useState<Attempt>()
  const [created, setCreated] = useState<{ name: string, playlist: PlaylistRef }>()
  const running = useRef<AbortController>(undefined)
  const { report, onLeave } = useProblemReport()

  // One song still arrives once the sheet is gone. Many would go on unseen, with no way to cancel.
  useEffect(() => () => {
    if (songs.length > 1) running.current?.abort()
  }, [songs.length])

  const alreadyCreated = created?.name === name.trim() ? created.playlist : undefined

  function add (playlist: PlaylistRef, signal: AbortSignal, rowId?: string) {
    setAttempt({ rowId, playlist })
    return dispatch(addSongs(playlist, songs, { signal, onProgress: progress => setAttempt({ rowId, playlist, progress }) }))
  }

  async function createAndAdd (signal: AbortSignal) {
    setAttempt({})
    const result = alreadyCreated ? { playlist: alreadyCreated } : await dispatch(createPlaylist(name))
    if ('problem' in result) return result.problem
    setCreated({ name: name.trim(), ...result })
    const problem = await add(result.playlist, signal)
    return problem && !alreadyCreated ? t.playlists.createdOnly(problem) : problem
  }

  async function submit (playlist?: PlaylistRef): Promise<boolean> {
    if (running.current) return false
    running.current = new AbortController()
    const { signal } = running.current
    const problem = await (playlist ? add(playlist, signal, playlist.id) : createAndAdd(signal))
    if (problem === undefined) return true

    running.current = undefined
    report(problem, () => setAttempt({ rowId: playlist?.id, problem }))
    return false
  }

  function editName (text: string) {
    setName(text)
    if (attempt?.problem) setAttempt(undefined)
  }

  return {
    name,
    attempt,
    isBusy: attempt !== undefined && attempt.problem === undefined,
    isCreated: alreadyCreated !== undefined,
    editName,
    submit,
    onLeave,
    cancel: () => running.current?.abort(),
  }
}

export type Adding = ReturnType<typeof useAdding>
