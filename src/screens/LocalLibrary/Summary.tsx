import { StyleSheet, View } from 'react-native'
import { Artwork } from '@/components/common/Artwork'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { useImportBatch } from '@/store/localLibrary/hooks'
import { radii, sizes, spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import { songOf } from '@/utils/localSongs'

/** The sidebar's cover and count. They give up their room to an import. */
export function Summary ({ tracks }: { tracks: readonly LocalTrack[] }) {
  const { isShort } = useLayout()
  const pictured = tracks.find(track => track.coverUri) ?? tracks[0]
  if (useImportBatch()) return null
  return (
    <View style={styles.summary}>
      {pictured && !isShort && <Artwork song={songOf(pictured)} size={sizes.sidebarCover} radius={radii.card} />}
      <Text variant='card' isCentered>{t.localLibrary.count(tracks.length)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
