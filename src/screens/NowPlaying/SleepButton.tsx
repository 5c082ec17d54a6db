import { useSyncExternalStore } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { setSleepTimer } from '@/core/playback/sleepTimer'
import { t } from '@/lang'
import { useSleepTimer } from '@/store/player/hooks'
import type { IconName } from '@/types/icon'
import type { MenuItem } from '@/types/navigation'
import type { SleepTimer } from '@/types/playback'
import { Toggle } from './Toggle'

const MINUTES = [5, 15, 30, 45, 60]

function everySecond (onTick: () => void) {
  const interval = setInterval(onTick, 1000)
  return () => clearInterval(interval)
}

const describeTimeLeft = (timer: SleepTimer | undefined) =>
  typeof timer === 'object' ? t.player.sleepLeft(Math.ceil((timer.endsAt - Date.now()) / 60_000)) : undefined

export function SleepButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const timer = useSleepTimer()
  const timeLeft = useSyncExternalStore(everySecond, () => describeTimeLeft(timer))

  function item (icon: IconName, label: string, setting: number | 'endOfSong' | undefined): MenuItem {
    return { icon, label, onPress: () => dispatch(setSleepTimer(setting)) }
  }

  function choose () {
    const atEnd = item('musical-note-outline', t.player.sleepAtEnd, 'endOfSong')
    const items = MINUTES.map(minutes => item('time-outline', t.player.sleepAfter(minutes), minutes))
    items.push(timer === 'endOfSong' ? { ...atEnd, isSelected: true } : atEnd)
    if (timer) items.push(item('close-circle-outline', t.player.sleepOff, undefined))
    navigator.open('Menu', { title: t.player.sleepTimer, subtitle: t.player.sleepHint, items })
  }

  const isOn = timer !== undefined
  return <Toggle icon='moon-outline' label={t.player.sleepTimer} note={timeLeft} isOn={isOn} onPress={choose} />
}
