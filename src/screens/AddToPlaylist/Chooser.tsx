import { StyleSheet } from 'react-native'
import { SyncHint } from '@/components/access/SyncHint'
import { Button } from '@/components/common/Button'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { useDismissSheet } from '@/components/common/SheetBase'
import { TextField } from '@/components/common/TextField'
import { ListState, ReadProblem } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { playlistsQuery } from '@/core/playlists/list'
import { t } from '@/lang'
import { spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { Choice } from './Choice'
import type { Adding } from './useAdding'

/** The field comes first, so that neither the keyboard nor a long list hides it. */
export function Chooser ({ name, attempt, isBusy, isCreated, editName, submit }: Adding) {
  const dismiss = useDismissSheet()
  const list = useRemoteList(playlistsQuery.useQuery(), { isInSheet: true })

  const choose = (playlist?: PlaylistRef) => submit(playlist).then(isFinished => isFinished && dismiss())
  const stateOf = (rowId?: string) => attempt?.rowId === rowId ? { isBusy, problem: attempt?.problem } : {}
  const field = stateOf()
  const submitLabel = isCreated && !isBusy ? t.common.retry : t.playlists.create

  return (
    <>
      <OfflineBanner />
      <SyncHint />
      <TextField
        label={t.playlists.newPlaylist}
        placeholder={t.playlists.name}
        value={name}
        error={field.problem}
        onChangeText={editName}
        onSubmitEditing={() => choose()}
        action={<Button label={submitLabel} isBusy={field.isBusy} onPress={() => choose()} />}
        style={styles.field}
      />
      <ReadProblem list={list} />
      {list.items.length === 0 && <ListState isInSheet list={list} subject='playlists' />}
      {list.items.filter(playlist => playlist.canEdit).map(playlist => (
        <Choice key={playlist.id} playlist={playlist} onPress={() => choose(playlist)} {...stateOf(playlist.id)} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.md },
})
