import { StyleSheet } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { Icon } from '@/components/common/Icon'
import { Touchable } from '@/components/common/Touchable'
import { playOrPause } from '@/components/player/playbackWords'
import { useDispatch } from '@/components/useDispatch'
import { togglePlayback } from '@/core/playback/transport'
import { t } from '@/lang'
import { usePlaybackStatus, useWantsSound } from '@/store/player/hooks'
import { diagonal, gradients, radii, shadows, sizes } from '@/theme'

const RETRY = { icon: 'refresh', label: t.common.retry } as const

/** Play or Pause, and Retry for a song that failed. */
export function PlayButton () {
  const dispatch = useDispatch()
  const { Gradient } = useHost()
  const status = usePlaybackStatus()
  const wantsSound = useWantsSound()
  const { icon, label } = status === 'failed' ? RETRY : playOrPause(wantsSound)
  return (
    <Touchable
      aria-label={label}
      isDisabled={status === 'unavailable'}
      onPress={() => dispatch(togglePlayback())}
      style={styles.button}
    >
      <Gradient colors={gradients.neon} {...diagonal} style={StyleSheet.absoluteFill} />
      <Icon name={icon} size='xl' tone='onAccent' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.play,
    height: sizes.play,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    boxShadow: shadows.pink,
  },
})
