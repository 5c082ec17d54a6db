import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { StateView } from '@/components/common/StateView'
import { Library } from './Library'

export function PlaylistsScreen () {
  const advice = useAccessAdvice()
  if (!advice) return <Library />
  return (
    <>
      <OfflineBanner />
      <StateView {...advice} />
    </>
  )
}
