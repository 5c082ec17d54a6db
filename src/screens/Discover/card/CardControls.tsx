import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Touchable } from '@/components/common/Touchable'
import { useSongMenu } from '@/components/song/useSongMenu'
import { useDispatch } from '@/components/useDispatch'
import { readIsTopCard } from '@/core/deck/feeds'
import { like } from '@/core/reactions/react'
import { t } from '@/lang'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import type { CardHandlers } from './useCardGesture'

interface CardControlsProps {
  song: Song
  handlers: CardHandlers
  isTop: boolean
  isRoomy: boolean
}

/** "+" and the song's menu. They lie over the card's touch area, not in it, so pressing one never pauses. */
export const CardControls = memo(function CardControls ({ song, handlers, isTop, isRoomy }: CardControlsProps) {
  const dispatch = useDispatch()
  const { onTouch, onHold, onSwipe } = handlers
  const onLike = () => dispatch(readIsTopCard(song)) ? onSwipe('like') : dispatch(like(song))
  const openMenu = useSongMenu(onLike)
  const shared = { tabIndex: isTop ? 0 : -1, onPressIn: onTouch } as const
  const inset = { padding: isRoomy ? spacing.md : spacing.sm }
  return (
    <>
      <Touchable
        aria-label={t.common.moreFor(song.title)}
        onPress={() => openMenu(song)}
        style={[styles.more, inset]}
        {...shared}
      >
        <View style={styles.dot}><Icon name='ellipsis-horizontal' size='sm' /></View>
      </Touchable>
      <Touchable aria-label={t.common.addToPlaylist} onPress={onHold} style={[styles.add, inset]} {...shared}>
        <View style={[styles.dot, styles.light, isRoomy && styles.large]}><Icon name='add' /></View>
      </Touchable>
    </>
  )
})

const styles = StyleSheet.create({
  more: { position: 'absolute', top: 0, right: 0 },
  add: { position: 'absolute', right: 0, bottom: 0 },
  dot: {
    width: sizes.card.dot,
    height: sizes.card.dot,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overArt,
  },
  light: { backgroundColor: colors.fill },
  large: { width: sizes.touch, height: sizes.touch },
})
