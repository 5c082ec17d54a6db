import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import { useIsMissing } from '@/store/offline/hooks'
import type { LocalTrack } from '@/types/localTrack'
import { formatDuration, formatFileSize } from '@/utils/format'
import { useTrackActions } from './useTrackActions'

const describe = ({ durationMs, sizeBytes, format }: LocalTrack): string =>
  [durationMs && formatDuration(durationMs), formatFileSize(sizeBytes), format.toUpperCase()].filter(Boolean).join(' · ')

export function TrackRow ({ track, song, onPress }: SongRowProps & { track: LocalTrack }) {
  const { openMenu, confirmRemoval } = useTrackActions(track, song)
  return useIsMissing(track.id)
    ? <SongRow song={song} subtitle={track.artist} detail={t.offline.fileMissing} detailTone='pink' onPress={confirmRemoval} onMore={openMenu} />
    : <SongRow song={song} subtitle={track.artist} detail={describe(track)} onPress={onPress} onMore={openMenu} />
}
