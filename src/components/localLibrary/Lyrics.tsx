import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { List } from '@/components/common/List'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { useDispatch } from '@/components/useDispatch'
import { readLyrics } from '@/core/localLibrary/playing'
import { seek } from '@/core/playback/transport'
import { t } from '@/lang'
import { useProgressListener } from '@/store/player/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { trackIdOf } from '@/utils/localSongs'
import { lineAt, type LyricLine } from '@/utils/lyrics'

/** A line lights up a little early, since progress comes in steps and a seek can land just short. */
const LEAD_MS = 200
/** After a drag, the words stay where the listener left them for this long. */
const READING_MS = 4000
/** Where the line being sung rests, as a share of the height. */
const RESTING_PLACE = 0.35

function Lines ({ lines }: { lines: readonly LyricLine[] }) {
  const dispatch = useDispatch()
  const isStill = useReducedMotion()
  const list = useRef<FlashListRef<LyricLine>>(null)
  const draggedAt = useRef(0)
  const [isDrawn, setIsDrawn] = useState(false)
  const [current, setCurrent] = useState(-1)
  const noteDrag = () => { draggedAt.current = Date.now() }

  useProgressListener(({ positionMs }) => setCurrent(lineAt(lines, positionMs + LEAD_MS)))

  useEffect(() => {
    if (!isDrawn || Date.now() - draggedAt.current < READING_MS) return
    void list.current?.scrollToIndex({ index: Math.max(0, current), viewPosition: RESTING_PLACE, animated: !isStill })
  }, [isDrawn, current, isStill])

  const renderLine = useCallback<ListRenderItem<LyricLine>>(({ item: { text, startMs }, index }) => {
    if (!text) return <View style={styles.gap} />
    if (startMs === undefined) return <Text variant='card' weight='medium' style={styles.plain}>{text}</Text>
    return (
      <Touchable
        isSelected={index === current}
        accessibilityHint={t.localLibrary.lyrics.seekHint}
        onPress={() => dispatch(seek(startMs))}
        style={styles.timed}
      >
        <Text variant='card' tone={index === current ? 'cyan' : 'secondary'}>{text}</Text>
      </Touchable>
    )
  }, [dispatch, current])

  return (
    <List
      ref={list}
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      // This scroll view keeps its drags from the sheet around it.
      renderScrollComponent={ScrollView}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.lines}
      onLoad={() => setIsDrawn(true)}
      onScrollBeginDrag={noteDrag}
      onScrollEndDrag={noteDrag}
    />
  )
}

function NoLyrics () {
  const { title, message } = t.localLibrary.lyrics.none
  return (
    <View style={styles.message}>
      <Text variant='card' isCentered>{title}</Text>
      <Text variant='note' tone='secondary' isCentered>{message}</Text>
    </View>
  )
}

/** The words in a file's own tags, which are read when this appears. It fills its parent. */
export function Lyrics ({ song }: { song: Song }) {
  const dispatch = useDispatch()
  const id = trackIdOf(song)
  const [read, setRead] = useState<{ id: string, lines: LyricLine[] }>()

  useEffect(() => {
    let isCurrent = true
    void dispatch(readLyrics(id)).then(lines => isCurrent && setRead({ id, lines }))
    return () => { isCurrent = false }
  }, [dispatch, id])

  const lines = read?.id === id ? read.lines : undefined
  return (
    <View testID='lyrics' style={styles.frame}>
      {!lines && <Spinner />}
      {lines && (lines.length > 0 ? <Lines lines={lines} /> : <NoLyrics />)}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.xxl,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  lines: { paddingVertical: spacing.md },
  message: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  gap: { height: spacing.xl },
  plain: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  timed: { minHeight: sizes.touch, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
})
