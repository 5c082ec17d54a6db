import { useMemo } from 'react'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'
import { SectionTitle } from '@/components/common/SectionTitle'
import { StateMessage, StateView } from '@/components/common/StateView'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { ListHeading } from '@/components/library/ListHeading'
import { useScreen } from '@/components/screen/ScreenContext'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useGroup, useGroups, useMixLength } from '@/store/localLibrary/hooks'
import { useOwns } from '@/store/purchases/hooks'
import { sizes, spacing } from '@/theme'
import { FAVOURITES_ID } from '@/types/mix'
import { songOf } from '@/utils/localSongs'
import { GroupCover, GroupTile } from './GroupItems'
import { Locked } from './Locked'
import { MixMenuButton } from './MixButtons'
import { TrackList } from './TrackList'

const ALBUM_TILE_WIDTH = 136

const words = t.localLibrary

function summaryOf ({ kind, artist, tracks }: TrackGroup): string {
  const totalMs = tracks.reduce((sum, track) => sum + (track.durationMs ?? 0), 0)
  const length = words.facts(words.tracks.count(tracks.length), totalMs ? words.playingTime(totalMs) : undefined)
  if (kind !== 'localAlbum') return length

  const latestYear = tracks.flatMap(track => track.year ?? []).sort().at(-1)
  return `${words.facts(artist, latestYear)}\n${length}`
}

function ArtistAlbums ({ artist }: { artist: TrackGroup }) {
  const allAlbums = useGroups('localAlbum')
  const albums = useMemo(() => {
    const ownTracks = new Set(artist.tracks)
    return allAlbums.filter(album => album.tracks.some(track => ownTracks.has(track)))
  }, [allAlbums, artist])

  return albums.length > 0 && (
    <>
      <SectionTitle>{words.groups.localAlbum.label}</SectionTitle>
      <FlatList
        horizontal
        data={albums}
        renderItem={({ item }) => <GroupTile group={item} width={ALBUM_TILE_WIDTH} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.albums}
      />
      <SectionTitle>{words.tracks.label}</SectionTitle>
    </>
  )
}

/** Says how to fill an empty mix, or that a restored one is waiting for its files. */
function MixAdvice ({ mix }: { mix: TrackGroup }) {
  const awaited = useMixLength(mix.id) - mix.tracks.length
  if (awaited > 0) return <StateMessage icon='download' {...words.mixes.awaited(awaited)} />
  if (mix.tracks.length > 0) return null
  return mix.id === FAVOURITES_ID
    ? <StateMessage icon='heart' {...words.mixes.noFavourites} />
    : <StateMessage icon='musical-notes' {...words.mixes.empty} />
}

function Heading ({ group }: { group: TrackGroup }) {
  const { kind, id, name } = group
  const { isWide, isShort } = useLayout()
  const menuButton = kind === 'mix' && id !== FAVOURITES_ID && <MixMenuButton mix={group} />
  const renderCover = (size: number) => <GroupCover group={group} size={size} />

  if (!isWide || isShort) {
    return (
      <ListHeading id={id} name={name} summary={summaryOf(group)} renderCover={renderCover} isCompact={isShort}>
        {menuButton}
      </ListHeading>
    )
  }
  return (
    <View style={styles.largeHeading}>
      {renderCover(sizes.sidebarCover)}
      <View style={styles.titleLine}>
        <View style={styles.fill}>
          <Text role='heading' variant='title' numberOfLines={3}>{name}</Text>
          <Text variant='note' tone='secondary'>{summaryOf(group)}</Text>
        </View>
        {menuButton}
      </View>
    </View>
  )
}

function GroupDetail ({ group }: { group: TrackGroup }) {
  const { kind, id, name, tracks } = group
  const { hasSidebar } = useLayout()
  const songs = useMemo(() => tracks.map(songOf), [tracks])
  const origin = useMemo(() => ({ kind, id, name }), [kind, id, name])
  const albums = kind === 'localArtist' && <ArtistAlbums artist={group} />

  const overview = (
    <>
      <Heading group={group} />
      {songs.length > 0 && <PlayAllBar songs={songs} origin={origin} style={styles.bar} />}
    </>
  )

  return (
    <View style={styles.page}>
      {hasSidebar && <ScrollView alwaysBounceVertical={false} style={styles.sidebar}>{overview}</ScrollView>}
      <View style={styles.fill}>
        <TrackList
          group={group}
          tracks={tracks}
          songs={songs}
          origin={origin}
          ListHeaderComponent={<>{!hasSidebar && overview}{albums}</>}
          ListFooterComponent={kind === 'mix' ? <MixAdvice mix={group} /> : null}
        />
      </View>
    </View>
  )
}

function GroupPage ({ kind, id }: Pick<TrackGroup, 'kind' | 'id'>) {
  const { close } = useScreen()
  const group = useGroup(kind, id)
  if (!useOwns('offline_library')) return <Locked />
  if (group) return <GroupDetail group={group} />

  const back = { label: words.backToLibrary, onPress: close }
  return <StateView icon='musical-notes' title={words.groups[kind].gone} action={back} />
}

export const LocalAlbumScreen = ({ id }: { id: string }) => <GroupPage kind='localAlbum' id={id} />
export const LocalArtistScreen = ({ id }: { id: string }) => <GroupPage kind='localArtist' id={id} />
export const MixScreen = ({ id }: { id: string }) => <GroupPage kind='mix' id={id} />

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebar },
  largeHeading: { gap: spacing.md, margin: spacing.lg, marginTop: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { maxWidth: sizes.dialog, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  albums: { paddingHorizontal: spacing.md },
})
