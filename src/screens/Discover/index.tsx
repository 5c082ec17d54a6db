import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { Room } from '@/components/common/Room'
import { Toast } from '@/components/common/Toast'
import { useLayout } from '@/components/common/useLayout'
import { DeckHeading } from '@/components/recommendations/DeckHeading'
import { GenreStarter } from '@/components/recommendations/GenreStarter'
import { useIsShown } from '@/store/app/hooks'
import { useSeed } from '@/store/feeds/hooks'
import { useIsOffline } from '@/store/network/hooks'
import { sizes, spacing } from '@/theme'
import { Deck } from './deck/Deck'
import { FeedPicker } from './feeds/FeedPicker'
import { JustLiked } from './JustLiked'

/** The latest likes go beside the deck in a window this wide, or else below it in one this tall. */
const ROOM_FOR_LIKES = sizes.sidebar * 2 + sizes.dialog

/** It lies over the feeds, where it covers neither the card nor its buttons. */
function FeedsToast () {
  return useIsShown('Discover') && <Toast edge='top' />
}

export function DiscoverScreen () {
  const { width, height, isWide, isShort, hasSidebar } = useLayout()
  const isOffline = useIsOffline()
  const seed = useSeed()
  const hasLikesBeside = width >= ROOM_FOR_LIKES
  return (
    <View style={[styles.screen, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        {/* A short window has no height to spare above the deck. */}
        {isShort && <OfflineBanner />}
        {seed && <DeckHeading seed={seed} />}
        {(!seed || hasSidebar) && <FeedPicker isSidebar={hasSidebar} />}
        {isShort && <GenreStarter />}
        <FeedsToast />
      </View>
      <View style={styles.deck}>
        {!isShort && <GenreStarter />}
        {isOffline && !isShort && <View style={!hasSidebar && styles.belowChips}><OfflineBanner /></View>}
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
  sidebar: { width: sizes.sidebar },
  belowChips: { marginTop: spacing.sm },
  // A dragged card passes over its neighbours.
  deck: { flex: 1, zIndex: 1 },
  likesBeside: { width: sizes.sidebar },
  likesBelow: { height: '26%' },
})
