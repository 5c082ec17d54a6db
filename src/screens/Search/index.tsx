import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { SearchField } from '@/components/common/SearchField'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { Results } from './Results'
import { useSearch } from './useSearch'

export function SearchScreen () {
  const { text, type, answer, isSearching, retry } = useSearch()
  return (
    <View style={styles.column}>
      <SearchField autoFocus placeholder={t.search.placeholder} value={text} onChangeText={type} isBusy={isSearching} style={styles.field} />
      <OfflineBanner onRetry={retry} />
      <Results answer={answer} isSearching={isSearching} onRetry={retry} />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
