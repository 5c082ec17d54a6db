import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/common/IconButton'
import { useDismissSheet } from '@/components/common/SheetBase'
import { Text } from '@/components/common/Text'
import { useSongMenu } from '@/components/song/useSongMenu'
import { t } from '@/lang'
import { useActiveFeed } from '@/store/feeds/hooks'
import { useQueue } from '@/store/queue/hooks'
import { sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'

function useSourceName (): string {
  const { origin, entries, index } = useQueue()
  const feed = useActiveFeed()
  if (entries[index]?.isAdded) return t.player.origins.queue
  if (!origin) return feed.label
  return 'name' in origin ? origin.name : t.player.origins[origin.kind]
}

export function TopBar ({ song }: { song: Song | undefined }) {
  const dismiss = useDismissSheet()
  const openMenu = useSongMenu()
  const sourceName = useSourceName()
  return (
    <View style={styles.bar}>
      <IconButton icon='chevron-down' isFilled label={t.common.close} onPress={() => dismiss()} />
      <Text variant='note' tone='soft' isTight isCentered numberOfLines={1} style={styles.origin}>
        {t.player.playingFrom}
        <Text variant='note' weight='semibold' isTight>{sourceName}</Text>
      </Text>
      <View style={styles.end}>
        {song && (
          <IconButton
            icon='ellipsis-horizontal'
            isFilled
            label={t.common.moreFor(song.title)}
            onPress={() => openMenu(song)}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  origin: { flex: 1 },
  end: { width: sizes.touch },
})
