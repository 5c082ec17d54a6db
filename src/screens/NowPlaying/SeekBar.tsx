import Slider from '@react-native-community/slider'
import { type PropsWithChildren, useState } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { seek } from '@/core/playback/transport'
import { t } from '@/lang'
import { useProgress } from '@/store/player/hooks'
import { colors, sizes, spacing } from '@/theme'
import { formatDuration } from '@/utils/format'

// VoiceOver lists these too, by their names if they have no label.
const SPOKEN_ACTIONS = [
  { name: 'increment', label: t.player.seekForward },
  { name: 'decrement', label: t.player.seekBack },
]
const SPOKEN_STEP = 0.1

/** The only part of the panel that renders on a tick. Its children stand between the two times. */
export function SeekBar ({ children }: PropsWithChildren) {
  const dispatch = useDispatch()
  const { positionMs, durationMs } = useProgress()
  /** While a finger has the thumb, the song's own progress leaves it alone. */
  const [hold, setHold] = useState<{ from: number, at: number }>()

  const hasLength = durationMs > 0
  const played = hasLength ? Math.min(1, positionMs / durationMs) : 0
  const elapsedMs = Math.floor((hold?.at ?? played) * durationMs / 1000) * 1000

  function seekTo (share: number) {
    dispatch(seek(Math.min(Math.max(0, share), 1) * durationMs))
    setHold(undefined)
  }

  const step = ({ nativeEvent }: AccessibilityActionEvent) =>
    seekTo(played + (nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP))

  return (
    <View>
      <View
        accessible
        role='slider'
        aria-label={t.player.seek}
        aria-disabled={!hasLength}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={elapsedMs / 1000}
        aria-valuetext={t.player.position(formatDuration(elapsedMs), formatDuration(durationMs))}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={step}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            disabled={!hasLength}
            value={hold?.from ?? played}
            minimumTrackTintColor={colors.cyan}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.text}
            onSlidingStart={() => setHold({ from: played, at: played })}
            onValueChange={at => setHold(held => held && { ...held, at })}
            onSlidingComplete={seekTo}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.times}>
        <Text testID='elapsed' variant='note' isTight style={styles.time}>{formatDuration(elapsedMs)}</Text>
        {children}
        <Text variant='note' isTight style={[styles.time, styles.remaining]}>
          {hasLength && t.player.remaining(formatDuration(durationMs - elapsedMs))}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slider: { height: sizes.touch },
  times: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: { flex: 1 },
  remaining: { textAlign: 'right' },
})
