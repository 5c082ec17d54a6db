import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@/components/common/Button'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { PurchaseCard } from './PurchaseCard'

export function Locked () {
  const page = useRef<ScrollView>(null)
  const [hasTriedImport, setHasTriedImport] = useState(false)
  useAnnouncement(hasTriedImport ? t.localLibrary.locked.toImport : undefined)

  function showOffer () {
    setHasTriedImport(true)
    page.current?.scrollToEnd({ animated: false })
  }

  return (
    <ScrollView ref={page} alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <Button
        icon='lock-closed'
        variant='secondary'
        label={t.localLibrary.import}
        accessibilityHint={t.localLibrary.locked.toImport}
        onPress={showOffer}
      />
      <View style={styles.offer}>
        <PurchaseCard isHighlighted={hasTriedImport} />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: spacing.lg },
  offer: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
})
