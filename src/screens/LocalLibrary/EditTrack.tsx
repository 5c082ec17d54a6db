import { useState } from 'react'
import { Dialog } from '@/components/common/Dialog'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import { editTrack, TRACK_FIELDS } from '@/core/localLibrary/editTrack'
import { t } from '@/lang'
import type { TrackDetails } from '@/types/localTrack'
import type { RouteProps } from '@/types/navigation'

const words = t.localLibrary.edit

export function EditTrackScreen ({ track }: RouteProps['EditTrack']) {
  const dispatch = useDispatch()
  const { close } = useScreen()
  const [typed, setTyped] = useState<Partial<TrackDetails>>({})
  const [problems, setProblems] = useState<Partial<TrackDetails>>()
  const before: TrackDetails = { name: track.displayName, artist: track.artist ?? '', album: track.album ?? '' }

  function edit (field: keyof TrackDetails, text: string) {
    setTyped({ ...typed, [field]: text === before[field] ? undefined : text })
    setProblems({ ...problems, [field]: undefined })
  }

  function save () {
    const found = dispatch(editTrack(track.id, typed))
    if (found) setProblems(found)
    else void close()
  }

  return (
    <Dialog
      title={words.title}
      hasDraft={TRACK_FIELDS.some(field => typed[field] !== undefined)}
      action={{ label: words.save, onPress: save }}
      onCancel={close}
    >
      {TRACK_FIELDS.map(field => (
        <TextField
          key={field}
          label={words.fields[field]}
          value={typed[field] ?? before[field]}
          error={problems?.[field]}
          autoCapitalize='words'
          autoCorrect={false}
          onChangeText={text => edit(field, text)}
          onSubmitEditing={save}
        />
      ))}
      <Text variant='note' tone='secondary'>{words.note}</Text>
    </Dialog>
  )
}
