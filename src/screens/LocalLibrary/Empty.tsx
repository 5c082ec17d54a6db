import { StyleSheet, View } from 'react-native'
import { StateView } from '@/components/common/StateView'
import { t } from '@/lang'
import { useImportBatch } from '@/store/localLibrary/hooks'
import { sizes, spacing } from '@/theme'
import { ImportButton } from './ImportButton'
import { ImportPanel } from './ImportPanel'

/** The invitation to import, or the first import while it has brought no track. */
export function Empty () {
  const button = <ImportButton variant='primary' style={styles.import} />
  return useImportBatch()
    ? <View style={styles.firstImport}><ImportPanel />{button}</View>
    : <StateView icon='download' {...t.localLibrary.empty}>{button}</StateView>
}

const styles = StyleSheet.create({
  firstImport: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', justifyContent: 'center', paddingBottom: spacing.md },
  import: { alignSelf: 'center', paddingHorizontal: spacing.xxxl },
})
