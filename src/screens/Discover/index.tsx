import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { Room } from '@/components/common/Room'
import { useLayout } from '@/components/common/useLayout'
import { sizes } from '@/theme'
import { Deck } from './deck/Deck'
import { FeedPicker } from './feeds/FeedPicker'
import { JustLiked } from './JustLiked'

/** The latest likes go beside the deck in a window this wide, or else below it in one this tall. */
const ROOM_FOR_LIKES = sizes.sidebar * 2 + sizes.dialog

export function DiscoverScreen () {
  const { width, height, isWide, hasSidebar } = useLayout()
  const hasLikesBeside = width >= ROOM_FOR_LIKES
  return (
    <View style={[styles.screen, hasSidebar && styles.columns]}>
      <FeedPicker isSidebar={hasSidebar} />
      <View style={styles.deck}>
        <OfflineBanner />
        <Room>{room => <Deck width={room.width} height={room.height} />}</Room>
        {isWide && !hasLikesBeside && height >= ROOM_FOR_LIKES && <JustLiked style={styles.likesBelow} />}
      </View>
      {hasLikesBeside && <JustLiked style={styles.likesBeside} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flexDirection: 'row' },
  // A dragged card passes over its neighbours.
  deck: { flex: 1, zIndex: 1 },
  likesBeside: { width: sizes.sidebar },
  likesBelow: { height: '26%' },
})
