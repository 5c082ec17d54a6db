import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { PlaylistRow } from '@/components/library/PlaylistRow'
import { colors, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'

interface ChoiceProps {
  playlist: PlaylistRef
  isBusy?: boolean
  /** Shown above the row that was pressed, where it can't be out of view. A toast would lie under the sheet. */
  problem?: string
  onPress: () => void
}

export function Choice ({ isBusy, problem, ...row }: ChoiceProps) {
  useAnnouncement(problem)
  const accessory = isBusy ? <Spinner /> : <Icon name='add-circle-outline' tone='secondary' />
  return (
    <View style={problem !== undefined && styles.marked}>
      {problem !== undefined && (
        <Text role='alert' variant='note' weight='medium' style={styles.problem}>{problem}</Text>
      )}
      <PlaylistRow aria-busy={isBusy} accessory={accessory} style={styles.row} {...row} />
    </View>
  )
}

const styles = StyleSheet.create({
  marked: { backgroundColor: colors.pinkFill },
  problem: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  row: { paddingRight: spacing.lg },
})
