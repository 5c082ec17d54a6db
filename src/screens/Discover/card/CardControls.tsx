import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Touchable } from '@/components/common/Touchable'
import { useSongMenu } from '@/components/song/useSongMenu'
import { t } from '@/lang'
import { colors, radii, spacing } from '@/theme'
import type { Song } from '@/types/song'
import type { CardHandlers } from './useCardGesture'

interface CardControlsProps {
  song: Song
  handlers: CardHandlers
  isTop: boolean
}

/** "+" and the song's menu. They lie over the card's touch area, not in it, so pressing one never pauses. */
export const CardControls = memo(function CardControls ({ song, handlers: { onTouch, onHold }, isTop }: CardControlsProps) {
  const openMenu = useSongMenu()
  const shared = { tabIndex: isTop ? 0 : -1, onPressIn: onTouch } as const
  return (
    <>
      <Touchable aria-label={t.common.moreFor(song.title)} onPress={() => openMenu(song)} style={styles.more} {...shared}>
        <View style={styles.dot}><Icon name='ellipsis-horizontal' size='sm' /></View>
      </Touchable>
      <IconButton icon='add' isFilled label={t.common.addToPlaylist} onPress={onHold} style={styles.add} {...shared} />
    </>
  )
})

const styles = StyleSheet.create({
  more: { position: 'absolute', top: 0, right: 0, padding: spacing.md },
  dot: { width: spacing.xxxl, height: spacing.xxxl, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.scrim },
  add: { position: 'absolute', right: spacing.md, bottom: spacing.md },
})
