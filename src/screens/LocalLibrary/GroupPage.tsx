import { useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { SectionTitle } from '@/components/common/SectionTitle'
import { StateMessage, StateView } from '@/components/common/StateView'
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

function GroupDetail ({ group }: { group: TrackGroup }) {
  const { kind, id, name, tracks } = group
  const { isShort } = useLayout()
  const songs = useMemo(() => tracks.map(songOf), [tracks])
  const origin = useMemo(() => ({ kind, id, name }), [kind, id, name])
  const isEmpty = tracks.length === 0
  const menuButton = kind === 'mix' && id !== FAVOURITES_ID && <MixMenuButton mix={group} />

  const header = (
    <>
      <ListHeading
        id={id}
        name={name}
        summary={summaryOf(group)}
        renderCover={size => <GroupCover group={group} size={size} />}
        isCompact={isShort || isEmpty}
      >
        {isEmpty && menuButton}
      </ListHeading>
      {!isEmpty && <PlayAllBar songs={songs} origin={origin} style={styles.bar}>{menuButton}</PlayAllBar>}
      {kind === 'localArtist' && <ArtistAlbums artist={group} />}
    </>
  )
  return (
    <TrackList
      group={group}
      tracks={tracks}
      songs={songs}
      origin={origin}
      ListHeaderComponent={header}
      ListFooterComponent={kind === 'mix' ? <MixAdvice mix={group} /> : null}
    />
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
  bar: { maxWidth: sizes.dialog, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  albums: { paddingHorizontal: spacing.md },
})
