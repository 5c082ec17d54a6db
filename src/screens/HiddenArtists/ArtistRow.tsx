import { StyleSheet, View } from 'react-native'
import { Cover } from '@/components/common/Artwork'
import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { unhideArtist } from '@/core/reactions/hiddenArtists'
import { t } from '@/lang'
import { radii, sizes, spacing } from '@/theme'

const words = t.settings.hiddenArtists

export function ArtistRow ({ name }: { name: string }) {
  const dispatch = useDispatch()
  const unhide = () => dispatch(unhideArtist(name))
  return (
    <View style={styles.row}>
      <Cover url={undefined} seed={name} size={sizes.rowArtwork} radius={radii.pill} />
      <Text weight='medium' numberOfLines={2} style={styles.name}>{name}</Text>
      <Button variant='plain' label={words.unhide} aria-label={words.unhideArtist(name)} onPress={unhide} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  name: { flex: 1 },
})
