import { ScrollView, StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { Cover } from '@/components/common/Artwork'
import { SectionTitle } from '@/components/common/SectionTitle'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { t } from '@/lang'
import { radii, sizes, spacing } from '@/theme'
import type { Artist } from '@/types/music'

function ArtistTile ({ name, songs }: Artist) {
  const navigator = useNavigator()
  const song = songs.find(({ artworkUrl }) => artworkUrl)
  return (
    <Touchable onPress={() => navigator.open('Artist', { name })} style={styles.tile}>
      <Cover url={song?.thumbnailUrl ?? song?.artworkUrl} seed={name} size={sizes.emblem} radius={radii.pill} />
      <Text variant='note' weight='medium' isTight isCentered numberOfLines={2}>{name}</Text>
    </Touchable>
  )
}

export function SimilarArtists ({ artists }: { artists: readonly Artist[] }) {
  return (
    <View role='group' aria-label={t.artist.similar} style={styles.section}>
      <SectionTitle>{t.artist.similar}</SectionTitle>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tiles}>
        {artists.map(artist => <ArtistTile key={artist.name} {...artist} />)}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  tile: { width: sizes.emblem + spacing.lg, alignItems: 'center', gap: spacing.sm },
})
