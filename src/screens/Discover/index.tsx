import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { Room } from '@/components/common/Room'
import { useLayout } from '@/components/common/useLayout'
import { sizes } from '@/theme'
import { Deck } from './deck/Deck'
import { FeedPicker } from './feeds/FeedPicker'
import { JustLiked } from './JustLiked'

const ROOM_FOR_LIKES = sizes.sidebar * 2 + sizes.dialog

export function DiscoverScreen () {
  const { width, isWide, isShort } = useLayout()
  const hasSidebar = isWide || isShort
  return (
    <View style={[styles.screen, hasSidebar && styles.columns]}>
      <FeedPicker isSidebar={hasSidebar} />
      <View style={styles.deck}>
        <OfflineBanner />
        <Room>{room => <Deck width={room.width} height={room.height} />}</Room>
      </View>
      {width >= ROOM_FOR_LIKES && <JustLiked />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flexDirection: 'row' },
  // A dragged card passes over its neighbours.
  deck: { flex: 1, zIndex: 1 },
})
