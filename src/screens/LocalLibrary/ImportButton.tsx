import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@/components/common/Button'
import { useDispatch } from '@/components/useDispatch'
import { importFiles } from '@/core/localLibrary/importBatch'
import { t } from '@/lang'
import { useIsImporting } from '@/store/localLibrary/hooks'

interface ImportButtonProps {
  variant: 'primary' | 'secondary'
  style?: StyleProp<ViewStyle>
}

export function ImportButton (props: ImportButtonProps) {
  const dispatch = useDispatch()
  return <Button icon='add' label={t.localLibrary.import} isDisabled={useIsImporting()} onPress={() => dispatch(importFiles())} {...props} />
}
