import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Room } from '@/components/common/Room'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { sizes, spacing } from '@/theme'
import { Choice } from './Choice'
import { DeckPicture } from './DeckPicture'
import { Gestures } from './Gestures'

export function OnboardingScreen () {
  const { isShort, isTall } = useLayout()
  const gap = isTall ? spacing.xxxl : spacing.lg
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.page, { gap }, isShort && styles.sideBySide]}
      >
        <View style={[styles.part, styles.intro, isShort && styles.tall]}>
          <Room style={styles.picture}>
            {room => <DeckPicture cardWidth={Math.min(room.width / 2, room.height / 1.5)} />}
          </Room>
          <Text role='heading' variant='card' tone='cyan' isCentered>{t.onboarding.brand}</Text>
          <Text variant='title' isCentered>{t.onboarding.title}</Text>
        </View>
        <View style={[styles.part, { gap }]}>
          <Gestures />
          <Choice />
        </View>
      </ScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
  part: { flexShrink: 1, width: '100%', maxWidth: sizes.dialog },
  intro: { flexGrow: 1, maxHeight: sizes.dialog + spacing.xxxl },
  tall: { alignSelf: 'stretch' },
  picture: { minHeight: sizes.card.words },
})
