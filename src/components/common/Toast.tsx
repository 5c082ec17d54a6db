import { StyleSheet, View } from 'react-native'
import { useDispatch } from '@/components/useDispatch'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { t } from '@/lang'
import { useNotice } from '@/store/notices/hooks'
import { colors, radii, shadows, sizes, spacing } from '@/theme'
import type { Notice } from '@/types/notice'
import { Appear } from './Appear'
import { Text } from './Text'
import { TextButton } from './TextButton'
import { useAnnouncement } from './useAnnouncement'

function Bubble ({ message, removed }: Notice) {
  const dispatch = useDispatch()
  useAnnouncement(message)
  return (
    <Appear testID='toast' style={styles.bubble}>
      <View style={styles.message}><Text variant='note' weight='medium' numberOfLines={4}>{message}</Text></View>
      {removed && <TextButton label={t.common.undo} onPress={() => dispatch(undoRemoval())} />}
    </Appear>
  )
}

/** Shows the current notice at an edge of its parent. */
export function Toast ({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }) {
  const notice = useNotice()
  return (
    <View role='status' style={[styles.host, styles[edge]]}>
      {notice && <Bubble key={notice.id} {...notice} />}
    </View>
  )
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: spacing.md },
  bubble: {
    flexShrink: 1,
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cyanLine,
    backgroundColor: colors.raised,
    boxShadow: shadows.lifted,
    // Whatever it lies over keeps working.
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, padding: spacing.md, pointerEvents: 'none' },
})
