import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import type { PickedFile } from '@/types/files'

const FILE_SCHEME = 'file://'

export const documentPath = (path: string): string => `${DocumentDirectoryPath}/${path}`

export function documentUrl (path: string): string {
  const segments = documentPath(path).split('/')
  return FILE_SCHEME + segments.map(encodeURIComponent).join('/')
}

/** The picker escapes its addresses. fs wants a file's plain path, and a `content://` address as it came. */
export const pickedPath = ({ uri }: PickedFile): string =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri

/** iOS hands over a copy. Android points at the listener's own file, which must never be moved or deleted. */
export const picksAreCopies = (): boolean => Platform.OS === 'ios'
