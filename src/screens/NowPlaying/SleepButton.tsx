import { useSyncExternalStore } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { setSleepTimer } from '@/core/playback/sleepTimer'
import { t } from '@/lang'
import { useSleepTimer } from '@/store/player/hooks'
import type { MenuItem } from '@/types/navigation'
import { Toggle } from './Toggle'

const MINUTES = [5, 15, 30, 45, 60]

function everySecond (onTick: () => void) {
  const interval = setInterval(onTick, 1000)
  return () => clearInterval(interval)
}

export function SleepButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const timer = useSleepTimer()
  const timeLeft = useSyncExternalStore(everySecond, () => typeof timer === 'object' ? t.player.sleepLeft(Math.ceil((timer.endsAt - Date.now()) / 60_000)) : undefined)

  function choose () {
    const items: MenuItem[] = [
      ...MINUTES.map((minutes): MenuItem => ({ icon: 'time-outline', label: t.player.sleepAfter(minutes), onPress: () => dispatch(setSleepTimer(minutes)) })),
      { icon: 'musical-note-outline', label: t.player.sleepAtEnd, isSelected: timer === 'endOfSong' || undefined, onPress: () => dispatch(setSleepTimer('endOfSong')) },
    ]
    if (timer) items.push({ icon: 'close-circle-outline', label: t.player.sleepOff, onPress: () => dispatch(setSleepTimer(undefined)) })
    navigator.open('Menu', { title: t.player.sleepTimer, subtitle: t.player.sleepHint, items })
  }

  return <Toggle icon='moon-outline' label={t.player.sleepTimer} note={timeLeft} isOn={timer !== undefined} onPress={choose} />
}
