import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Sheet } from '@/components/common/Sheet'
import { useDismissSheet } from '@/components/common/SheetBase'
import { SkeletonRows } from '@/components/common/Skeleton'
import { TextField } from '@/components/common/TextField'
import { useDispatch } from '@/components/useDispatch'
import { addToMix, createMix } from '@/core/localLibrary/mixes'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'
import { useAreInMix, useGroups, useLocalLibraryStatus } from '@/store/localLibrary/hooks'
import { spacing } from '@/theme'
import type { RouteProps } from '@/types/navigation'
import { GroupRow } from './GroupItems'

type Songs = RouteProps['AddToMix']

const words = t.localLibrary.mixes

function Choice ({ mix, songs, onPress }: Songs & { mix: TrackGroup, onPress: () => void }) {
  const mark = useAreInMix(mix.id, songs)
    ? <Icon name='checkmark-circle' tone='cyan' />
    : <Icon name='add-circle-outline' tone='secondary' />
  return <GroupRow group={mix} accessory={mark} onPress={onPress} />
}

function Chooser ({ songs, name, onChangeName }: Songs & { name: string, onChangeName: (name: string) => void }) {
  const dispatch = useDispatch()
  const dismiss = useDismissSheet()
  const mixes = useGroups('mix')
  const hasChosen = useRef(false)
  const [problem, setProblem] = useState<string>()

  function choose (id: string) {
    if (hasChosen.current) return
    hasChosen.current = true
    dispatch(addToMix(id, songs))
    dismiss()
  }

  function create () {
    if (hasChosen.current) return
    const result = dispatch(createMix(name))
    if ('problem' in result) setProblem(result.problem)
    else choose(result.id)
  }

  function edit (text: string) {
    onChangeName(text)
    setProblem(undefined)
  }

  return (
    <>
      <TextField
        label={words.new}
        placeholder={words.name}
        value={name}
        error={problem}
        onChangeText={edit}
        onSubmitEditing={create}
        action={<Button label={words.create} onPress={create} />}
        style={styles.field}
      />
      {mixes.map(mix => <Choice key={mix.id} mix={mix} songs={songs} onPress={() => choose(mix.id)} />)}
    </>
  )
}

export function AddToMixScreen ({ songs }: Songs) {
  const isReady = useLocalLibraryStatus() === 'ready'
  const [name, setName] = useState('')
  const song = songs.length === 1 ? songs[0] : undefined
  const subtitle = song ? t.common.songBy(song.title, song.artist) : t.localLibrary.tracks.count(songs.length)
  return (
    <Sheet title={words.add} subtitle={subtitle} song={song} hasDraft={name !== ''}>
      {isReady ? <Chooser songs={songs} name={name} onChangeName={setName} /> : <SkeletonRows count={2} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.md },
})
