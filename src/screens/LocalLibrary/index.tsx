import { StyleSheet, View } from 'react-native'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { useLocalLibrary } from '@/components/localLibrary/useLocalLibrary'
import { useDispatch } from '@/components/useDispatch'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import { t } from '@/lang'
import { useHasMixes, useHasTracks, useImportBatch } from '@/store/localLibrary/hooks'
import { useOwns } from '@/store/purchases/hooks'
import { sizes, spacing } from '@/theme'
import { Collection } from './Collection'
import { ImportButton, ImportPanel } from './ImportPanel'
import { Locked } from './Locked'

export { AddToMixScreen } from './AddToMix'
export { EditTrackScreen } from './EditTrack'
export { LocalAlbumScreen, LocalArtistScreen, MixScreen } from './GroupPage'

/** The invitation to import, or the first import while it has brought no track. */
function Empty () {
  const { empty, mixes } = t.localLibrary
  const message = useHasMixes() ? mixes.awaitFiles : empty.message
  const button = <ImportButton variant='primary' style={styles.import} />
  return useImportBatch()
    ? <View style={styles.firstImport}><ImportPanel />{button}</View>
    : <StateView icon='download' title={empty.title} message={message}>{button}</StateView>
}

function Library () {
  const dispatch = useDispatch()
  const status = useLocalLibrary()
  const hasTracks = useHasTracks()

  if (status === 'failed') {
    const retry = { label: t.common.retry, onPress: () => dispatch(loadLocalLibrary()) }
    return <StateView isError icon='warning' {...t.localLibrary.unreadable} action={retry} />
  }
  if (hasTracks) return <Collection />
  return status === 'loading' ? <SkeletonRows /> : <Empty />
}

export function LocalLibraryScreen () {
  return useOwns('offline_library') ? <Library /> : <Locked />
}

const styles = StyleSheet.create({
  firstImport: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
  },
  import: { alignSelf: 'center', paddingHorizontal: spacing.xxxl },
})
