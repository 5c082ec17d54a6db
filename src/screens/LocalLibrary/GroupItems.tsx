import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Row, type RowProps } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { Mosaic } from '@/components/library/Mosaic'
import { useOpenGroup } from '@/components/localLibrary/useLocalLibrary'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { colors, radii, sizes, spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import { FAVOURITES_ID } from '@/types/mix'
import { songOf } from '@/utils/localSongs'

const MOSAIC_COVERS = 4

const subtitleOf = ({ artist, tracks }: TrackGroup) => artist ?? t.localLibrary.tracks.count(tracks.length)

/** Every track has its own copy of its album's cover, so a mix takes one track from each of its first albums. */
function picturedTracks ({ kind, tracks }: TrackGroup): LocalTrack[] {
  const byAlbum = new Map<string, LocalTrack>()
  for (const track of tracks) {
    if (track.coverUri) byAlbum.set(track.album ?? track.id, track)
    if (byAlbum.size === (kind === 'mix' ? MOSAIC_COVERS : 1)) break
  }
  return [...byAlbum.values()]
}

export function GroupCover ({ group, size }: { group: TrackGroup, size: number }) {
  const corner = size > sizes.rowArtwork ? radii.input : radii.thumbnail
  const radius = group.kind === 'localArtist' ? radii.pill : corner
  if (group.id !== FAVOURITES_ID) {
    return <Mosaic songs={picturedTracks(group).map(songOf)} seed={group.id} size={size} radius={radius} />
  }
  return (
    <View style={[styles.favourites, { width: size, height: size, borderRadius: radius }]}>
      <Icon name='heart' tone='pink' size={size > sizes.rowArtwork ? 'xl' : 'md'} />
    </View>
  )
}

export function GroupRow ({ group, ...rest }: Omit<RowProps, 'title'> & { group: TrackGroup }) {
  return (
    <Row
      testID='group'
      title={group.name}
      subtitle={subtitleOf(group)}
      leading={<GroupCover group={group} size={sizes.rowArtwork} />}
      style={styles.row}
      {...rest}
    />
  )
}

/** `width` includes the gutter around the cover. */
export function GroupTile ({ group, width }: { group: TrackGroup, width: number }) {
  const openGroup = useOpenGroup()
  const isCentered = group.kind === 'localArtist'
  return (
    <Touchable testID='group' onPress={() => openGroup(group.kind, group.id)} style={[styles.tile, { width }]}>
      <GroupCover group={group} size={width - 2 * spacing.sm} />
      <Text weight='medium' isCentered={isCentered} numberOfLines={1} style={styles.name}>{group.name}</Text>
      <Text variant='note' tone='secondary' isCentered={isCentered} numberOfLines={1}>{subtitleOf(group)}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  favourites: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.pinkFill },
  row: { paddingRight: spacing.lg },
  tile: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  name: { marginTop: spacing.sm },
})
