import type { PropsWithChildren } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Button } from '@/components/common/Button'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { type PlayableList, usePlayList } from './usePlayList'

interface PlayAllBarProps extends PlayableList, PropsWithChildren {
  style?: StyleProp<ViewStyle>
}

/** Play all and Shuffle, followed by any children. */
export function PlayAllBar ({ style, children, ...list }: PlayAllBarProps) {
  const play = usePlayList(list)
  const shared = { isDisabled: list.songs.length === 0, style: styles.button }
  return (
    <View style={[styles.bar, style]}>
      <Button icon='play' label={t.common.playAll} onPress={() => play(0)} {...shared} />
      <Button icon='shuffle' variant='secondary' label={t.common.shuffle} onPress={() => play('shuffle')} {...shared} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
})
