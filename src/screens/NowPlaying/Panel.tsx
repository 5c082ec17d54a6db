import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { Room } from '@/components/common/Room'
import { useLayout } from '@/components/common/useLayout'
import { Lyrics } from '@/components/localLibrary/Lyrics'
import { t } from '@/lang'
import { radii, shadows, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { Controls } from './Controls'
import { Queue } from './Queue'
import { Toggle } from './Toggle'

/** What can take the cover's place. */
const VIEWS = {
  lyrics: { icon: 'text', label: t.player.lyrics },
  queue: { icon: 'list', label: t.player.queue },
} as const

type ViewName = keyof typeof VIEWS

interface ArrangementProps extends PropsWithChildren {
  controls: ReactNode
}

function LargeCover ({ song }: { song: Song }) {
  return (
    <Room style={styles.stage}>
      {({ width, height }) => (
        <View style={styles.cover}>
          <Artwork song={song} size={Math.min(width, height, sizes.card.artwork.maxOnTablet)} radius={radii.card} />
        </View>
      )}
    </Room>
  )
}

function OnPhone ({ controls, children }: ArrangementProps) {
  const { isShort } = useLayout()
  return (
    <View style={isShort ? styles.columns : styles.fill}>
      <View style={styles.centered}>{children}</View>
      <View style={isShort && styles.centered}>{controls}</View>
    </View>
  )
}

/** A tablet has room for the queue as well: under the controls, or, held upright, under both columns. */
function OnTablet ({ controls, children }: ArrangementProps) {
  const { width, height } = useLayout()
  const isUpright = height > width
  return (
    <View style={styles.padded}>
      <View style={[styles.columns, isUpright && { maxHeight: width / 2 }]}>
        <View style={styles.centered}>{children}</View>
        <View style={styles.centered}>
          {controls}
          {!isUpright && <Queue />}
        </View>
      </View>
      {isUpright && <Queue />}
    </View>
  )
}

export function Panel ({ song }: { song: Song }) {
  const { isWide, isShort } = useLayout()
  const isTablet = isWide && !isShort
  const [chosen, setChosen] = useState<ViewName>()
  const isOffered = { lyrics: song.source === 'local', queue: !isTablet }
  const shown = chosen && isOffered[chosen] ? chosen : undefined

  const toggle = (name: ViewName) => isOffered[name] && (
    <Toggle {...VIEWS[name]} isOn={shown === name} onPress={() => setChosen(shown === name ? undefined : name)} />
  )

  const Arrangement = isTablet ? OnTablet : OnPhone
  return (
    <Arrangement controls={<Controls song={song}>{toggle('lyrics')}{toggle('queue')}</Controls>}>
      {shown === undefined && <LargeCover song={song} />}
      {shown === 'lyrics' && <Lyrics song={song} />}
      {shown === 'queue' && <Queue />}
    </Arrangement>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  columns: { flex: 1, flexDirection: 'row' },
  centered: { flex: 1, justifyContent: 'center' },
  stage: { marginHorizontal: spacing.xxl, marginTop: spacing.sm, marginBottom: spacing.lg },
  cover: { borderRadius: radii.card, boxShadow: shadows.lifted },
})
