import { useCallback, useEffect } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useLocalLibraryStatus } from '@/store/localLibrary/hooks'

const PAGES = { localAlbum: 'LocalAlbum', localArtist: 'LocalArtist', mix: 'Mix' } as const

/** Has the library read, if it hasn't been, and returns its status. */
export function useLocalLibrary () {
  const dispatch = useDispatch()
  useEffect(() => { void dispatch(loadLocalLibrary()) }, [dispatch])
  return useLocalLibraryStatus()
}

export function useOpenGroup () {
  const navigator = useNavigator()
  return useCallback((kind: TrackGroup['kind'], id: string) => navigator.open(PAGES[kind], { id }), [navigator])
}
