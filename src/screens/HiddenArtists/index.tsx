import type { ListRenderItem } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { List } from '@/components/common/List'
import { StateView } from '@/components/common/StateView'
import { Text } from '@/components/common/Text'
import { useIsSeen } from '@/components/common/useIsSeen'
import { t } from '@/lang'
import { useHiddenArtists } from '@/store/hiddenArtists/hooks'
import { sizes, spacing } from '@/theme'
import { ArtistRow } from './ArtistRow'

const words = t.settings.hiddenArtists

const renderItem: ListRenderItem<string> = ({ item }) => <ArtistRow name={item} />
const keyByName = (name: string) => name

export function HiddenArtistsScreen () {
  const names = useHiddenArtists()
  // The second tap of a double tap would land on the row that has moved up.
  const isSeen = useIsSeen(names)
  if (names.length === 0) return <StateView icon='eye-off-outline' {...words.empty} />
  return (
    <View style={[styles.column, !isSeen && styles.untouchable]}>
      <List
        data={names}
        renderItem={renderItem}
        keyExtractor={keyByName}
        ListHeaderComponent={<Text variant='note' tone='secondary' style={styles.intro}>{words.intro}</Text>}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
  intro: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
})
