import { useEffect, useMemo, useState } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { findCachedCover, locateArtwork } from '@/core/playback/artwork'
import type { Song } from '@/types/song'

/** The address of a song's cover, if it has one. An imported song's is `null` until its file has been found. */
export function useArtworkUrl (song: Song): string | undefined | null {
  const dispatch = useDispatch()
  const [found, setFound] = useState<{ path: string, url: string | undefined }>()
  const path = song.source === 'local' ? song.artworkUrl : undefined

  useEffect(() => {
    if (!path) return
    let isCurrent = true
    void dispatch(locateArtwork(song)).then(url => {
      if (isCurrent) setFound({ path, url })
    })
    return () => { isCurrent = false }
  }, [dispatch, song, path])

  // Looked for once, because a change of address would load the picture again.
  const cachedUrl = useMemo(() => dispatch(findCachedCover(song)), [dispatch, song])

  if (!path) return cachedUrl ?? song.artworkUrl
  return found?.path === path ? found.url : null
}
