import { type ComponentProps, useCallback, useMemo } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { SectionTitle } from '@/components/common/SectionTitle'
import { useLayout } from '@/components/common/useLayout'
import { useConfirmDeletion } from '@/components/localLibrary/useTrackMenu'
import { ReorderList } from '@/components/reorder/ReorderList'
import { type SelectionAction, SelectionBar } from '@/components/song/SelectionBar'
import { SongList } from '@/components/song/SongList'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { useSelection } from '@/components/song/useSelection'
import { useDispatch } from '@/components/useDispatch'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { moveInMix, removeFromMix } from '@/core/localLibrary/mixes'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useMissing } from '@/store/localLibrary/hooks'
import { discOf } from '@/store/localLibrary/order'
import type { LocalTrack } from '@/types/localTrack'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'
import { groupRow, libraryRow } from './trackRows'

interface TrackListProps extends ComponentProps<typeof SongList> {
  /** One for each song. */
  tracks: readonly LocalTrack[]
  /** The album, artist or mix that they make up. */
  group?: TrackGroup
}

const { mixes, removeMissing, delete: deletion } = t.localLibrary

const REMOVE = { icon: 'remove-circle-outline', label: mixes.remove } as const

function useRowProps (tracks: readonly LocalTrack[], group?: TrackGroup) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const missing = useMissing()
  const { isWide } = useLayout()

  return useCallback((song: Song, index: number): Partial<SongRowProps> => {
    const track = tracks[index]
    if (!track) return {}
    const row = group ? groupRow(track, isWide, group) : libraryRow(track, isWide)
    if (!missing[track.id]) return row

    const offerRemoval = () => navigator.open('Confirm', {
      title: removeMissing.title,
      message: removeMissing.message(song.title),
      confirmLabel: removeMissing.action,
      onConfirm: () => dispatch(deleteTracks([song])),
    })
    return { ...row, detail: t.localLibrary.fileMissing, detailTone: 'pink', onPress: offerRemoval }
  }, [dispatch, navigator, tracks, group, missing, isWide])
}

function MixRows ({ tracks, group, ...rest }: TrackListProps & { group: TrackGroup }) {
  const { id } = group
  const dispatch = useDispatch()
  const move = useCallback((from: number, to: number) => dispatch(moveInMix(id, from, to)), [dispatch, id])
  const menuItems = useCallback(
    (song: Song): MenuItem[] => [{ ...REMOVE, onPress: () => dispatch(removeFromMix(id, [song])) }],
    [dispatch, id],
  )
  return <ReorderList {...rest} rowProps={useRowProps(tracks, group)} menuItems={menuItems} onMove={move} />
}

function PlainRows ({ tracks, group, ...rest }: TrackListProps) {
  const rowProps = useRowProps(tracks, group)
  const discs = useMemo(() => group?.kind === 'localAlbum' ? group.tracks.map(discOf) : [], [group])

  const renderRow = useCallback((row: SongRowProps, index: number) => {
    const hasSeveralDiscs = discs[0] !== discs.at(-1)
    const newDisc = hasSeveralDiscs && discs[index] !== discs[index - 1] ? discs[index] : undefined
    return (
      <>
        {newDisc !== undefined && <SectionTitle>{t.localLibrary.disc(newDisc)}</SectionTitle>}
        <SongRow {...row} {...rowProps(row.song, index)} />
      </>
    )
  }, [discs, rowProps])
  return <SongList {...rest} renderRow={renderRow} />
}

/** The listener's own tracks, of which several can be selected at once. */
export function TrackList (props: TrackListProps) {
  const { songs, origin, group } = props
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const selection = useSelection(songs)
  const confirmDeletion = useConfirmDeletion()

  const mix = group?.kind === 'mix' ? group : undefined
  const mixActions: SelectionAction[] = mix
    ? [{ ...REMOVE, shortLabel: mixes.removeShort, onPress: chosen => dispatch(removeFromMix(mix.id, chosen)) }]
    : []
  const actions: SelectionAction[] = [
    { icon: 'add-circle-outline', label: mixes.add, onPress: chosen => navigator.open('AddToMix', { songs: chosen }) },
    ...mixActions,
    { icon: 'trash-outline', label: deletion.action, isDestructive: true, onPress: confirmDeletion },
  ]

  return (
    <>
      {mix ? <MixRows {...props} group={mix} selection={selection} /> : <PlainRows {...props} selection={selection} />}
      <SelectionBar selection={selection} origin={origin} actions={actions} />
    </>
  )
}
