import { useNavigator } from '@/components/AppProviders'
import { StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import type { IconName } from '@/types/icon'

export function NothingYet (props: { icon: IconName, title: string, message: string }) {
  const navigator = useNavigator()
  return <StateView action={{ label: t.liked.findMusic, onPress: () => navigator.selectTab('Discover') }} {...props} />
}
