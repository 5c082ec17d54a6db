import { useEffect, useRef, useState } from 'react'
import { Dialog } from '@/components/common/Dialog'
import { TextField } from '@/components/common/TextField'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'
import type { RouteProps } from '@/types/navigation'

export function PromptScreen ({ title, label, initialValue = '', submitLabel, onSubmit }: RouteProps['Prompt']) {
  const dispatch = useDispatch()
  const { close } = useScreen()
  const [value, setValue] = useState(initialValue)
  const [error, setError] = useState<string>()
  const [isBusy, setIsBusy] = useState(false)
  const isOpen = useRef(false)

  useEffect(() => {
    isOpen.current = true
    return () => { isOpen.current = false }
  }, [])

  function edit (text: string) {
    setValue(text)
    setError(undefined)
  }

  async function submit () {
    if (isBusy) return
    setIsBusy(true)
    const problem = await onSubmit(value)
    if (problem === undefined) return close()
    if (!isOpen.current) return dispatch(notify(problem))
    setError(problem)
    setIsBusy(false)
  }

  return (
    <Dialog title={title} isGuarded={value !== initialValue} action={{ label: submitLabel, isBusy, onPress: submit }}>
      <TextField autoFocus selectTextOnFocus label={label} value={value} error={error} onChangeText={edit} onSubmitEditing={submit} />
    </Dialog>
  )
}
