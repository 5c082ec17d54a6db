import { useSyncExternalStore } from 'react'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'
import { useNavigator } from '@/components/AppProviders'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import { motion } from '@/theme'
import type { MenuItem } from '@/types/navigation'
import { Handle } from './Handle'
import type { Lift, RowDrag } from './useRowDrag'

interface MovableRowProps extends SongRowProps {
  drag: RowDrag
  index: number
  moves: MenuItem[]
}

/** How far a row stands aside for the lifted one. */
function shiftOf (index: number, { pickup: { from, rowHeight }, to }: Lift): number {
  if (index > from && index <= to) return -rowHeight
  return index < from && index >= to ? rowHeight : 0
}

/** A row with a drag handle. Its moves are also a tap on that handle away, and actions for screen readers. */
export function MovableRow ({ drag, index, moves, ...row }: MovableRowProps) {
  const { song } = row
  const navigator = useNavigator()
  const isStill = useReducedMotion()
  const lift = useSyncExternalStore(drag.lift.subscribe, drag.lift.get)
  const openMoves = () => navigator.open('Menu', { title: song.title, subtitle: song.artist, song, items: moves })
  const moveNamed = (name: string) => moves.find(({ label }) => label === name)?.onPress()

  // The shift ends in the same commit that reorders the list, so no frame shows one without the other.
  const shift = { transform: [{ translateY: lift ? shiftOf(index, lift) : 0 }] }

  return (
    <Animated.View style={[shift, lift && !isStill && styles.sliding, lift?.pickup.from === index && styles.lifted]}>
      <SongRow
        {...row}
        accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) => moveNamed(nativeEvent.actionName)}
        trailing={
          <>
            {row.trailing}
            <Handle drag={drag} index={index} label={t.playlists.reorder(song.title)} onPress={openMoves} />
          </>
        }
      />
    </Animated.View>
  )
}

const styles = css.create({
  sliding: { transitionProperty: 'transform', transitionDuration: motion.fast },
  lifted: { opacity: 0 },
})
