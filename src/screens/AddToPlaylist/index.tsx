import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { Sheet } from '@/components/common/Sheet'
import { StateMessage } from '@/components/common/StateView'
import { t } from '@/lang'
import type { RouteProps } from '@/types/navigation'
import { BulkProgress } from './BulkProgress'
import { Chooser } from './Chooser'
import { Problem } from './Problem'
import { type Adding, useAdding } from './useAdding'

function Body ({ adding, isBulk }: { adding: Adding, isBulk: boolean }) {
  const { attempt, cancel } = adding
  const advice = useAccessAdvice()
  if (advice) return <StateMessage {...advice}><Problem isCentered message={attempt?.problem} /></StateMessage>
  if (isBulk && attempt?.playlist) return <BulkProgress playlistName={attempt.playlist.name} progress={attempt.progress} onCancel={cancel} />
  return <Chooser {...adding} />
}

export function AddToPlaylistScreen ({ songs }: RouteProps['AddToPlaylist']) {
  const adding = useAdding(songs)
  const song = songs.length === 1 ? songs[0] : undefined
  return (
    <Sheet
      title={t.common.addToPlaylist}
      subtitle={song ? t.common.songBy(song.title, song.artist) : t.common.songCount(songs.length)}
      song={song}
      isGuarded={adding.name !== '' || adding.isBusy}
    >
      <Body adding={adding} isBulk={!song} />
    </Sheet>
  )
}
