import { useOwns } from '@/store/purchases/hooks'
import { Library } from './Library'
import { Locked } from './Locked'

export function LocalLibraryScreen () {
  return useOwns('offline_library') ? <Library /> : <Locked />
}
