import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import { useIsMissing } from '@/store/localLibrary/hooks'
import type { LocalTrack } from '@/types/localTrack'
import { useTrackActions } from './useTrackActions'

export function TrackRow ({ track, song, onPress }: SongRowProps & { track: LocalTrack }) {
  const { openMenu, confirmRemoval } = useTrackActions(track, song)
  return useIsMissing(track.id)
    ? <SongRow song={song} subtitle={track.artist} detail={t.localLibrary.fileMissing} detailTone='pink' onPress={confirmRemoval} onMore={openMenu} />
    : <SongRow song={song} subtitle={track.artist} detail={t.localLibrary.details(track)} onPress={onPress} onMore={openMenu} />
}
