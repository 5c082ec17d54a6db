import { StyleSheet } from 'react-native'
import { Icon, type IconSize } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { HeartButton } from '@/components/song/HeartButton'
import { useDispatch } from '@/components/useDispatch'
import { toggleFavourite } from '@/core/localLibrary/mixes'
import { lookUpTrack } from '@/core/localLibrary/playing'
import { t } from '@/lang'
import { useAreInMix } from '@/store/localLibrary/hooks'
import { sizes, spacing } from '@/theme'
import { FAVOURITES_ID } from '@/types/mix'
import type { Song } from '@/types/song'
import { useLocalLibrary, useOpenGroup } from './useLocalLibrary'

export function TrackHeart ({ song, size = 'lg' }: { song: Song, size?: IconSize }) {
  const dispatch = useDispatch()
  const status = useLocalLibrary()
  const isOn = useAreInMix(FAVOURITES_ID, [song])
  const { favourite, unfavourite } = t.localLibrary.mixes
  const toggle = () => status === 'ready' && dispatch(toggleFavourite(song))
  return <HeartButton size={size} isOn={isOn} label={isOn ? unfavourite : favourite} onPress={toggle} />
}

/** The name of a track's album, which opens that album. */
export function TrackAlbumLink ({ song }: { song: Song }) {
  const dispatch = useDispatch()
  const openGroup = useOpenGroup()
  if (!song.album) return null

  async function open () {
    const found = await dispatch(lookUpTrack(song))
    if (found?.albumId) openGroup('localAlbum', found.albumId)
  }

  return (
    <Touchable accessibilityHint={t.localLibrary.goToAlbum} onPress={open} style={styles.link}>
      <Icon name='disc-outline' size='xs' tone='soft' />
      <Text variant='note' tone='soft' isTight numberOfLines={1} style={styles.name}>{song.album}</Text>
      <Icon name='chevron-forward' size='xs' tone='soft' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // A thumb's height that takes up only one line.
  link: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
})
