import { useEffect, useRef, useState } from 'react'
import { useProblemReport } from '@/components/screen/useProblemReport'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'
import { type AddProgress, type AddReport, addSongs } from '@/core/playlists/add'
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
    const onProgress = (progress: AddProgress) => setAttempt({ rowId, playlist, progress })
    return dispatch(addSongs(playlist, songs, { signal, onProgress }))
  }

  async function createAndAdd (signal: AbortSignal): Promise<AddReport> {
    if (alreadyCreated) return await add(alreadyCreated, signal)
    setAttempt({})
    const result = await dispatch(createPlaylist(name))
    if ('problem' in result) return { message: result.problem, isDone: false }

    const { playlist, isNew } = result
    if (isNew) setCreated({ name: name.trim(), playlist })
    const { message, isDone } = await add(playlist, signal)
    if (!isNew) return { message: t.playlists.usedExisting(message), isDone }
    return { message: isDone ? message : t.playlists.createdOnly(message), isDone }
  }

  async function submit (playlist?: PlaylistRef): Promise<boolean> {
    if (running.current) return false
    running.current = new AbortController()
    const { signal } = running.current
    const { message, isDone } = await (playlist ? add(playlist, signal, playlist.id) : createAndAdd(signal))
    if (isDone) {
      dispatch(notify(message))
    } else {
      running.current = undefined
      report(message, () => setAttempt({ rowId: playlist?.id, problem: message }))
    }
    return isDone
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
