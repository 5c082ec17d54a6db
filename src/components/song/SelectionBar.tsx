import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/common/ActionButton'
import { Appear } from '@/components/common/Appear'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useBackButton } from '@/components/screen/useBackButton'
import { useDispatch } from '@/components/useDispatch'
import { playList } from '@/core/playback/list'
import { addToQueue } from '@/core/playback/queue'
import { t } from '@/lang'
import { colors, radii, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'
import type { Selection } from './useSelection'

export interface SelectionAction {
  icon: IconName
  label: string
  /** One word, for a label that is too long for a fifth of a small phone. */
  shortLabel?: string
  isDestructive?: boolean
  onPress: (songs: readonly Song[]) => void
}

interface SelectionBarProps {
  selection: Selection
  origin: ListOrigin
  /** Up to three, after Play and Add to queue. */
  actions: SelectionAction[]
}

function OpenBar ({ selection: { songs, hasAll, toggleAll, end }, origin, actions }: SelectionBarProps) {
  const dispatch = useDispatch()
  const count = t.songs.selectedCount(songs.length)
  useAnnouncement(count)
  useBackButton(end)

  const all: SelectionAction[] = [
    { icon: 'play-outline', label: t.songs.play, onPress: () => dispatch(playList(origin, songs, 0)) },
    {
      icon: 'list-outline',
      label: t.player.addToQueue,
      shortLabel: t.songs.queue,
      onPress: () => dispatch(addToQueue(songs)),
    },
    ...actions,
  ]

  return (
    <Appear role='toolbar' aria-label={t.songs.selection} style={styles.bar}>
      <View style={styles.heading}>
        <IconButton icon='close' tone='secondary' label={t.songs.endSelection} onPress={end} />
        <Text weight='semibold' isTight numberOfLines={1} style={styles.count}>{count}</Text>
        <TextButton label={hasAll ? t.songs.selectNone : t.songs.selectAll} onPress={toggleAll} />
      </View>
      <View style={styles.actions}>
        {all.map(({ isDestructive, onPress, ...action }) => (
          <ActionButton
            key={action.label}
            {...action}
            tone={isDestructive ? 'pink' : 'text'}
            isDisabled={songs.length === 0}
            onPress={() => {
              end()
              onPress(songs)
            }}
          />
        ))}
      </View>
    </Appear>
  )
}

/** What can be done with the selected rows. It stands below their list, and draws nothing until a selection starts. */
export function SelectionBar (props: SelectionBarProps) {
  return props.selection.isActive ? <OpenBar {...props} /> : null
}

const styles = StyleSheet.create({
  bar: {
    margin: spacing.sm,
    marginTop: 0,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cyanLine,
    backgroundColor: colors.raised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  count: { flex: 1 },
  actions: { flexDirection: 'row' },
})
