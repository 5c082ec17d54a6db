import { useOwns } from '@/store/purchases/hooks'
import { Library } from './Library'
import { Locked } from './Locked'

export function OfflineScreen () {
  return useOwns('offline_library') ? <Library /> : <Locked />
}
