import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/common/Button'
import { ProgressBar } from '@/components/common/ProgressBar'
import { Text } from '@/components/common/Text'
import type { AddProgress } from '@/core/playlists/add'
import { t } from '@/lang'
import { radii, spacing } from '@/theme'

interface BulkProgressProps {
  playlistName: string
  /** There is none until the playlist has been read. */
  progress?: AddProgress
  onCancel: () => void
}

export function BulkProgress ({ playlistName, progress, onCancel }: BulkProgressProps) {
  const [isCancelling, setIsCancelling] = useState(false)
  const title = t.playlists.addingTo(playlistName)
  const note = progress ? t.playlists.place(progress.done, progress.total) : t.playlists.checkingPlaylist

  function cancel () {
    setIsCancelling(true)
    onCancel()
  }

  return (
    <View style={styles.panel}>
      <View>
        <Text weight='medium' numberOfLines={2}>{title}</Text>
        <Text variant='note' tone='secondary'>{note}</Text>
      </View>
      <ProgressBar label={title} done={progress ? progress.done / progress.total : 0} style={styles.bar} />
      <Button variant='secondary' label={t.common.cancel} isBusy={isCancelling} onPress={cancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  bar: { borderRadius: radii.pill },
})
