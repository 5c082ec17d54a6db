import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { Room } from '@/components/common/Room'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { radii, shadows, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { Controls } from './Controls'
import { Queue } from './Queue'
import { Toggle } from './Toggle'

function LargeCover ({ song }: { song: Song }) {
  return (
    <Room style={styles.stage}>
      {({ width, height }) => <View style={styles.cover}><Artwork song={song} size={Math.min(width, height, sizes.card.artwork.maxOnTablet)} radius={radii.card} /></View>}
    </Room>
  )
}

/** On a phone the queue takes the cover's place. */
function PhonePanel ({ song }: { song: Song }) {
  const { isShort } = useLayout()
  const [showsQueue, setShowsQueue] = useState(false)
  return (
    <View style={isShort ? styles.columns : styles.fill}>
      <View style={styles.centered}>{showsQueue ? <Queue /> : <LargeCover song={song} />}</View>
      <View style={isShort && styles.centered}>
        <Controls song={song} queueButton={<Toggle icon='list' label={t.player.queue} isOn={showsQueue} onPress={() => setShowsQueue(!showsQueue)} />} />
      </View>
    </View>
  )
}

/** A tablet has room for the queue as well: under the controls, or, held upright, under both columns. */
function TabletPanel ({ song }: { song: Song }) {
  const { width, height } = useLayout()
  const isUpright = height > width
  return (
    <View style={styles.padded}>
      <View style={[styles.columns, isUpright && { maxHeight: width / 2 }]}>
        <LargeCover song={song} />
        <View style={styles.centered}>
          <Controls song={song} />
          {!isUpright && <Queue />}
        </View>
      </View>
      {isUpright && <Queue />}
    </View>
  )
}

export function Panel ({ song }: { song: Song }) {
  const { isWide, isShort } = useLayout()
  return isWide && !isShort ? <TabletPanel song={song} /> : <PhonePanel song={song} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  columns: { flex: 1, flexDirection: 'row' },
  centered: { flex: 1, justifyContent: 'center' },
  stage: { marginHorizontal: spacing.xxl, marginTop: spacing.sm, marginBottom: spacing.lg },
  cover: { borderRadius: radii.card, boxShadow: shadows.lifted },
})
