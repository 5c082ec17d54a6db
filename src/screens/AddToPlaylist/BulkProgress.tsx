import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import type { AddProgress } from '@/core/playlists/add'
import { t } from '@/lang'
import { across, colors, gradients, radii, spacing } from '@/theme'

interface BulkProgressProps {
  playlistName: string
  /** There is none until the playlist has been read. */
  progress?: AddProgress
  onCancel: () => void
}

export function BulkProgress ({ playlistName, progress, onCancel }: BulkProgressProps) {
  const { Gradient } = useHost()
  const [isCancelling, setIsCancelling] = useState(false)
  const title = t.playlists.addingTo(playlistName)
  const percent = progress ? Math.floor(100 * progress.done / progress.total) : 0

  function cancel () {
    setIsCancelling(true)
    onCancel()
  }

  return (
    <View style={styles.panel}>
      <View>
        <Text weight='medium' numberOfLines={2}>{title}</Text>
        <Text variant='note' tone='secondary'>{progress ? t.playlists.place(progress.done, progress.total) : t.playlists.checkingPlaylist}</Text>
      </View>
      <View accessible role='progressbar' aria-label={title} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
        <Gradient colors={gradients.neon} {...across} style={{ width: `${percent}%` }} />
      </View>
      <Button variant='secondary' label={t.common.cancel} isBusy={isCancelling} onPress={cancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  track: { height: spacing.xs, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
})
