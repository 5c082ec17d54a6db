import { StyleSheet, View } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { colors, coverGradients, diagonal, gradients, radii, sizes } from '@/theme'
import { Icon } from './Icon'

/** Of the square's side. */
const SHARES = { grooves: [0.82, 0.66], label: 0.5, icon: 0.26, hole: 0.05 }

function groundFor (seed: string): string[] {
  const sum = Array.from(seed).reduce((total, letter) => total + letter.charCodeAt(0), 0)
  return coverGradients[sum % coverGradients.length] ?? gradients.neon
}

/** A record on a neon ground. The same seed always gets the same colours. */
export function PlaceholderArt ({ seed, size, hasNote = true }: { seed: string, size: number, hasNote?: boolean }) {
  const { Gradient } = useHost()
  const circle = (share: number) => ({ width: size * share, height: size * share })
  return (
    <View testID='placeholder-art' style={styles.art}>
      <Gradient colors={groundFor(seed)} {...diagonal} style={StyleSheet.absoluteFill} />
      {SHARES.grooves.map(share => <View key={share} style={[styles.groove, circle(share)]} />)}
      <View style={[styles.label, circle(SHARES.label)]}>
        {hasNote
          ? <Icon name='musical-notes' size={Math.round(size * SHARES.icon)} />
          : <View style={[styles.hole, circle(SHARES.hole)]} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  art: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  groove: { position: 'absolute', borderRadius: radii.pill, borderWidth: sizes.border, borderColor: colors.track },
  hole: { borderRadius: radii.pill, backgroundColor: colors.overArt },
  label: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.track },
})
