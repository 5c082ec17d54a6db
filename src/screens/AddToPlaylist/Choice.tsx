import { StyleSheet } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Spinner } from '@/components/common/Spinner'
import { PlaylistRow } from '@/components/library/PlaylistRow'
import { spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { Problem } from './Problem'

interface ChoiceProps {
  playlist: PlaylistRef
  isBusy?: boolean
  problem?: string
  onPress: () => void
}

export function Choice ({ isBusy, problem, ...row }: ChoiceProps) {
  return (
    <>
      <PlaylistRow aria-busy={isBusy} accessory={isBusy ? <Spinner /> : <Icon name='add-circle-outline' tone='secondary' />} style={styles.row} {...row} />
      <Problem message={problem} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
})
