import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { Artwork } from '@/components/common/Artwork'
import { ProgressLine } from '@/components/player/ProgressLine'
import { useIsCurrent } from '@/store/player/hooks'
import { colors, gradients, radii, sizes } from '@/theme'
import type { Card } from '@/types/feed'
import type { CardFit } from '../deck/fitDeck'
import { CardWords } from './CardWords'
import { CoverTag } from './CoverTag'
import { useCardNote } from './useCardNote'

function Track ({ songId }: { songId: string }) {
  return <View style={styles.track}>{useIsCurrent(songId) && <ProgressLine isNeon />}</View>
}

/** What is printed on a card. It is drawn once, while the card is still at the back. */
export const CardFace = memo(function CardFace ({ card, fit }: { card: Card, fit: CardFit }) {
  const { Gradient } = useHost()
  const note = useCardNote(card)
  const { song } = card
  const { shape, artwork } = fit
  return (
    <View style={[styles.face, shape === 'sideways' && styles.sideways]}>
      <Artwork song={song} size={artwork} radius={0} hasOverlay />
      <View style={shape === 'poster' ? styles.overFoot : styles.panel}>
        {shape === 'poster' && <Gradient colors={gradients.underText} style={StyleSheet.absoluteFill} />}
        {shape === 'upright' && <Track songId={song.id} />}
        <CardWords song={song} fit={fit} />
        {shape !== 'upright' && <View style={styles.betweenCorners}><Track songId={song.id} /></View>}
      </View>
      {note && <CoverTag note={note} fit={fit} />}
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
    </View>
  )
})

const styles = StyleSheet.create({
  face: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.raised },
  sideways: { flexDirection: 'row' },
  panel: { flex: 1 },
  overFoot: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  betweenCorners: { marginHorizontal: radii.card },
  track: { height: sizes.progress.thick, backgroundColor: colors.track },
  edge: { borderRadius: radii.card, borderWidth: sizes.border, borderColor: colors.hairline, pointerEvents: 'none' },
})
