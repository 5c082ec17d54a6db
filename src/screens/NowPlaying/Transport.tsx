import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/common/IconButton'
import { useDispatch } from '@/components/useDispatch'
import { cycleRepeat, toggleShuffle } from '@/core/playback/list'
import { playNext, playPrevious } from '@/core/playback/transport'
import { t } from '@/lang'
import { useHasNext, useIsShuffled, useQueueOrigin, useRepeat } from '@/store/queue/hooks'
import { PlayButton } from './PlayButton'
import { Toggle } from './Toggle'

function ShuffleButton () {
  const dispatch = useDispatch()
  const isShuffled = useIsShuffled()
  return <Toggle icon='shuffle' label={t.common.shuffle} isOn={isShuffled} onPress={() => dispatch(toggleShuffle())} />
}

function RepeatButton () {
  const dispatch = useDispatch()
  const repeat = useRepeat()
  return (
    <Toggle
      icon='repeat'
      label={t.player.repeat[repeat]}
      note={repeat === 'one' ? t.player.repeatOneMark : undefined}
      isOn={repeat !== 'off'}
      onPress={() => dispatch(cycleRepeat())}
    />
  )
}

/** The deck has its own order and never repeats, so only a list gets Shuffle and Repeat. */
export function Transport () {
  const dispatch = useDispatch()
  const isList = useQueueOrigin() !== undefined
  const hasNext = useHasNext()
  const previous = () => dispatch(playPrevious())
  const next = () => dispatch(playNext())
  return (
    <View style={[styles.row, isList && styles.spread]}>
      {isList && <ShuffleButton />}
      <IconButton icon='play-skip-back' size='lg' label={t.player.previous} onPress={previous} />
      <PlayButton />
      <IconButton icon='play-skip-forward' size='lg' label={t.player.next} isDisabled={!hasNext} onPress={next} />
      {isList && <RepeatButton />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spread: { justifyContent: 'space-between' },
})
