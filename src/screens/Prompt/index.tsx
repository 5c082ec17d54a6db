import { useState } from 'react'
import { Dialog } from '@/components/common/Dialog'
import { TextField } from '@/components/common/TextField'
import { useScreen } from '@/components/screen/ScreenContext'
import { useProblemReport } from '@/components/screen/useProblemReport'
import type { RouteProps } from '@/types/navigation'

export function PromptScreen ({ title, label, initialValue = '', submitLabel, onSubmit }: RouteProps['Prompt']) {
  const { close } = useScreen()
  const { report, onLeave } = useProblemReport()
  const [value, setValue] = useState(initialValue)
  const [error, setError] = useState<string>()
  const [isBusy, setIsBusy] = useState(false)

  function edit (text: string) {
    setValue(text)
    setError(undefined)
  }

  async function submit () {
    if (isBusy) return
    setIsBusy(true)
    const problem = await onSubmit(value)
    if (problem === undefined) return close()
    report(problem, setError)
    setIsBusy(false)
  }

  function cancel () {
    onLeave()
    void close()
  }

  return (
    <Dialog
      title={title}
      hasDraft={value !== initialValue}
      action={{ label: submitLabel, isBusy, onPress: submit }}
      onCancel={cancel}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={value}
        error={error}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
    </Dialog>
  )
}
