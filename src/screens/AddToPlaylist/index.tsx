import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { Callout } from '@/components/common/Callout'
import { Sheet } from '@/components/common/Sheet'
import { StateMessage } from '@/components/common/StateView'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { t } from '@/lang'
import type { RouteProps } from '@/types/navigation'
import { BulkProgress } from './BulkProgress'
import { Chooser } from './Chooser'
import { type Adding, useAdding } from './useAdding'

function Body ({ adding, isBulk }: { adding: Adding, isBulk: boolean }) {
  const { attempt, cancel } = adding
  const advice = useAccessAdvice()
  // A problem heads the sheet if the row that was pressed has been off screen since.
  const headline = advice || (isBulk && attempt?.rowId) ? attempt?.problem : undefined
  useAnnouncement(headline)

  if (isBulk && attempt?.playlist) {
    return <BulkProgress playlistName={attempt.playlist.name} progress={attempt.progress} onCancel={cancel} />
  }
  return (
    <>
      {headline !== undefined && <Callout icon='warning-outline' message={headline} />}
      {advice ? <StateMessage {...advice} /> : <Chooser {...adding} attempt={headline ? undefined : attempt} />}
    </>
  )
}

export function AddToPlaylistScreen ({ songs }: RouteProps['AddToPlaylist']) {
  const adding = useAdding(songs)
  const { name, isCreated, isBusy, onLeave } = adding
  const song = songs.length === 1 ? songs[0] : undefined
  return (
    <Sheet
      title={t.common.addToPlaylist}
      subtitle={song ? t.common.songBy(song.title, song.artist) : t.common.songCount(songs.length)}
      song={song}
      hasDraft={name !== '' && !isCreated}
      isBusy={isBusy}
      onLeave={onLeave}
    >
      <Body adding={adding} isBulk={!song} />
    </Sheet>
  )
}
