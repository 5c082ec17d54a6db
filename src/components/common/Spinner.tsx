import { ActivityIndicator } from 'react-native'
import { t } from '@/lang'
import { colors, type Tone } from '@/theme'

export function Spinner ({ tone = 'cyan' }: { tone?: Tone }) {
  return <ActivityIndicator aria-label={t.common.loading} color={colors[tone]} />
}
