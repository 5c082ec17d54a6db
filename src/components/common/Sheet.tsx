import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type PropsWithChildren, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/lang'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { Artwork } from './Artwork'
import { IconButton } from './IconButton'
import { type DismissOptions, SheetBase, useDismissSheet } from './SheetBase'
import { Text } from './Text'
import { useLayout } from './useLayout'

interface Heading {
  title: string
  subtitle?: string
  /** Puts its artwork beside the title. */
  song?: Song
}

function Handle () {
  return <View style={styles.handle} />
}

function Header ({ title, subtitle, song }: Heading) {
  const dismiss = useDismissSheet()
  return (
    <View style={styles.header}>
      {song && <Artwork song={song} size={sizes.rowArtwork} />}
      <View style={styles.titles}>
        <Text role='heading' variant='card' numberOfLines={2}>{title}</Text>
        {subtitle !== undefined && <Text variant='note' tone='secondary' numberOfLines={2}>{subtitle}</Text>}
      </View>
      <IconButton icon='close' tone='secondary' label={t.common.close} onPress={() => dismiss()} />
    </View>
  )
}

/** A titled sheet as tall as its content, which scrolls once it fills the window. */
export function Sheet ({ title, subtitle, song, children, ...rest }: PropsWithChildren<Heading & DismissOptions>) {
  const insets = useSafeAreaInsets()
  const { width, height } = useLayout()
  const [room, setRoom] = useState(height)
  const marginHorizontal = Math.max(insets.left, insets.right, (width - sizes.column) / 2)
  const paddingBottom = insets.bottom + spacing.md
  return (
    <SheetBase
      {...rest}
      label={title}
      topInset={insets.top}
      // When the keyboard shrinks its room, the library moves a sheet anywhere but to the very top.
      maxDynamicContentSize={room - insets.top - spacing.lg}
      onRoomLayout={event => setRoom(event.nativeEvent.layout.height)}
      handleComponent={Handle}
      style={[styles.sheet, { marginHorizontal }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={{ paddingBottom }}>
        <Header title={title} subtitle={subtitle} song={song} />
        {children}
      </BottomSheetScrollView>
    </SheetBase>
  )
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: sizes.chip,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.hairline,
  },
  titles: { flex: 1 },
})
