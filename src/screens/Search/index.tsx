import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { SearchField } from '@/components/common/SearchField'
import { StateView } from '@/components/common/StateView'
import { useRemoteList } from '@/components/library/useRemoteList'
import { searchQuery } from '@/core/search'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { Results } from './Results'

const TYPING_PAUSE_MS = 250

/** The text as it was when typing last paused. Clearing it counts at once. */
function useAfterPause (text: string): string {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text === '' ? 0 : TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}

/** The last answer stays up until the next has come. */
export function SearchScreen () {
  const [text, setText] = useState('')
  const typed = text.trim()
  const term = useAfterPause(typed)
  const query = searchQuery.useQuery(term)
  const results = useRemoteList(query)
  const { retry } = results
  const isSearching = typed !== '' && (typed !== term || query.isFetching)

  return (
    <View style={styles.column}>
      <SearchField
        autoFocus
        placeholder={t.search.placeholder}
        value={text}
        onChangeText={setText}
        isBusy={isSearching}
        style={styles.field}
      />
      <OfflineBanner onRetry={retry} />
      {/* The key starts each answer at its top. */}
      {typed === ''
        ? <StateView icon='search' {...t.search.blank} />
        : <Results key={query.data?.term} list={results} isSearching={isSearching} />}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
