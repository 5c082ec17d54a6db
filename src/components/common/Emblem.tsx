import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { type Accent, colors, radii, shadows, sizes } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon } from './Icon'

const ICON_SHARE = 0.48

interface EmblemProps {
  icon: IconName
  accent?: Accent
  size?: number
}

/** An icon in a glowing neon ring. */
export const Emblem = memo(function Emblem ({ icon, accent = 'cyan', size = sizes.emblem }: EmblemProps) {
  return (
    <View style={[styles.ring, styles[accent], { width: size, height: size }]}>
      <Icon name={icon} tone={accent} size={Math.round(size * ICON_SHARE)} />
    </View>
  )
})

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: sizes.border },
  cyan: { borderColor: colors.cyan, backgroundColor: colors.cyanTint, boxShadow: shadows.cyan },
  pink: { borderColor: colors.pink, backgroundColor: colors.pinkTint, boxShadow: shadows.pink },
})
