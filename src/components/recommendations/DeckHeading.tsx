import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useBackButton } from '@/components/screen/useBackButton'
import { useDispatch } from '@/components/useDispatch'
import { closeMoreLikeThis } from '@/core/deck/feeds'
import { t } from '@/lang'
import { useChosenFeed } from '@/store/feeds/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'

/** Names the song that More like this started from, and leads back to the feed that was open before. */
export function DeckHeading ({ seed }: { seed: Song }) {
  const dispatch = useDispatch()
  const feed = useChosenFeed()
  const title = t.recommendations.moreLike(seed.title)
  const close = () => dispatch(closeMoreLikeThis())
  useBackButton(close)
  useAnnouncement(title)

  return (
    <View style={styles.bar}>
      <IconButton icon='arrow-back' label={t.recommendations.backTo(feed.label)} onPress={close} />
      <Artwork song={seed} size={sizes.card.dot} />
      <View style={styles.words}>
        <Text role='heading' variant='note' weight='semibold' isTight numberOfLines={1}>{title}</Text>
        <Text variant='label' weight='regular' tone='soft' isTight numberOfLines={1}>{seed.artist}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.pinkFill,
  },
  words: { flex: 1, paddingHorizontal: spacing.md },
})
