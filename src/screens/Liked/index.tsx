import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { Segments } from '@/components/common/Segments'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { LikesList } from './likes/LikesList'
import { LikesOverview } from './likes/LikesOverview'
import { useLikes } from './likes/useLikes'
import { RecentList } from './recent/RecentList'
import { RecentOverview } from './recent/RecentOverview'

const SEGMENTS = [{ value: 'liked', label: t.liked.liked }, { value: 'recent', label: t.liked.recent }] as const

export function LikedScreen () {
  const [segment, setSegment] = useState<'liked' | 'recent'>('liked')
  const { isWide, isShort } = useLayout()
  const likes = useLikes()

  const hasSidebar = isWide || isShort
  const overview = segment === 'liked' ? <LikesOverview likes={likes} /> : <RecentOverview />
  const header = !hasSidebar && overview
  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} style={styles.segments} />
        {hasSidebar && <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled'>{overview}</ScrollView>}
      </View>
      <View style={styles.fill}>
        <OfflineBanner />
        {segment === 'liked' ? <LikesList likes={likes} header={header} /> : <RecentList header={header} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidebar: { width: sizes.sidebar },
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
