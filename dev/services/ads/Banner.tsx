import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { colors, radii, sizes, spacing } from '@/theme'

/** The height of the standard banner of phone ad networks. */
const HEIGHT = 50

export function Banner () {
  return (
    <View style={styles.strip}>
      <View style={styles.ad}>
        <View style={styles.logo}><Icon name='headset' size='sm' tone='secondary' /></View>
        <View style={styles.text}>
          <Text variant='note' weight='medium' tone='soft' allowFontScaling={false} numberOfLines={1}>
            Quokka Audio
          </Text>
          <Text variant='label' weight='regular' tone='secondary' allowFontScaling={false} numberOfLines={1}>
            Headphones for the long way home
          </Text>
        </View>
        <Badge label='Ad' tone='secondary' />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    height: HEIGHT,
    alignItems: 'center',
    borderTopWidth: sizes.border,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  ad: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  logo: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
})
