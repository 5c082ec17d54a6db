import { useTransition } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { Icon } from '@/components/common/Icon'
import { useDispatch } from '@/components/useDispatch'
import type { Thunk } from '@/core/context'
import { clearHistory } from '@/core/history'
import { logError } from '@/core/log'
import { notify } from '@/core/notices'
import { clearSkips } from '@/core/reactions/bulk'
import { t } from '@/lang'
import { useHiddenArtists } from '@/store/hiddenArtists/hooks'
import type { IconName } from '@/types/icon'
import { Group } from './Group'
import { Line } from './Line'

const words = t.settings.listening

type ClearLineProps = typeof words.history & { icon: IconName, clear: () => Thunk<Promise<void>> }

function ClearLine ({ icon, label, hint, question, consequence, done, clear }: ClearLineProps) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const [isBusy, start] = useTransition()

  const onConfirm = () => start(async () => {
    try {
      await dispatch(clear())
      dispatch(notify(done))
    } catch (error) {
      dispatch(logError('clearing', error))
      dispatch(notify(words.clearFailed))
    }
  })
  const ask = () =>
    navigator.open('Confirm', { title: question, message: consequence, confirmLabel: words.clear, onConfirm })

  return <Line icon={icon} accent='pink' title={label} note={hint} isBusy={isBusy} onPress={ask} />
}

export function ListeningGroup () {
  const navigator = useNavigator()
  const hidden = useHiddenArtists()
  return (
    <Group title={words.title}>
      <Line
        icon='eye-off-outline'
        title={t.navigation.titles.HiddenArtists}
        note={words.hiddenCount(hidden.length)}
        accessory={<Icon name='chevron-forward' size='sm' tone='secondary' />}
        onPress={() => navigator.open('HiddenArtists')}
      />
      <ClearLine icon='time-outline' clear={clearHistory} {...words.history} />
      <ClearLine icon='close-circle-outline' clear={clearSkips} {...words.skips} />
    </Group>
  )
}
