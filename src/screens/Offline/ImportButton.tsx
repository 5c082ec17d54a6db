import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@/components/common/Button'
import { useDispatch } from '@/components/useDispatch'
import { importFiles } from '@/core/offline/importBatch'
import { t } from '@/lang'
import { useIsImporting } from '@/store/offline/hooks'

interface ImportButtonProps {
  variant: 'primary' | 'secondary'
  style?: StyleProp<ViewStyle>
}

export function ImportButton (props: ImportButtonProps) {
  const dispatch = useDispatch()
  return <Button icon='add' label={t.offline.import} isDisabled={useIsImporting()} onPress={() => dispatch(importFiles())} {...props} />
}
