import { useNavigator } from '@/components/AppProviders'
import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import { createMix, deleteMix, renameMix } from '@/core/localLibrary/mixes'
import { t } from '@/lang'
import type { TrackGroup } from '@/store/localLibrary/groups'

const words = t.localLibrary.mixes

export function NewMixButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()

  const askForName = () => navigator.open('Prompt', {
    title: words.new,
    label: words.name,
    submitLabel: words.create,
    async onSubmit (name) {
      const result = dispatch(createMix(name))
      return 'problem' in result ? result.problem : undefined
    },
  })
  return <Button variant='plain' icon='add-circle-outline' label={words.new} onPress={askForName} />
}

/** Renames or deletes the mix whose page this is. */
export function MixMenuButton ({ mix: { id, name } }: { mix: TrackGroup }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const { close } = useScreen()

  const askForName = () => navigator.open('Prompt', {
    title: words.rename,
    label: words.name,
    initialValue: name,
    submitLabel: t.localLibrary.edit.save,
    onSubmit: async typed => dispatch(renameMix(id, typed)),
  })

  const confirmDeletion = () => navigator.open('Confirm', {
    title: words.confirmDelete.title,
    message: words.confirmDelete.message(name),
    confirmLabel: t.localLibrary.delete.action,
    onConfirm: () => close().then(() => dispatch(deleteMix(id))),
  })

  const openMenu = () => navigator.open('Menu', {
    title: name,
    items: [
      { icon: 'pencil-outline', label: words.rename, onPress: askForName },
      { icon: 'trash-outline', label: words.delete, isDestructive: true, onPress: confirmDeletion },
    ],
  })
  return <IconButton isFilled icon='ellipsis-horizontal' size='sm' label={t.common.moreFor(name)} onPress={openMenu} />
}
