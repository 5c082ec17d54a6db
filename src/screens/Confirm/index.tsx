import { useRef } from 'react'
import { Dialog } from '@/components/common/Dialog'
import { Text } from '@/components/common/Text'
import { useScreen } from '@/components/screen/ScreenContext'
import type { RouteProps } from '@/types/navigation'

export function ConfirmScreen ({ title, message, confirmLabel, onConfirm }: RouteProps['Confirm']) {
  const { close } = useScreen()
  const isConfirmed = useRef(false)

  async function confirm () {
    if (isConfirmed.current) return
    isConfirmed.current = true
    await close()
    onConfirm()
  }

  return (
    <Dialog title={title} action={{ label: confirmLabel, variant: 'destructive', onPress: confirm }} onCancel={close}>
      <Text tone='secondary'>{message}</Text>
    </Dialog>
  )
}
