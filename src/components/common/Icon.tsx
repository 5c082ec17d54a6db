import { Ionicons } from '@react-native-vector-icons/ionicons/static'
import { memo } from 'react'
import { colors, sizes, type Tone } from '@/theme'
import type { IconName } from '@/types/icon'

export type IconSize = keyof typeof sizes.icon | number

interface IconProps {
  name: IconName
  size?: IconSize
  tone?: Tone
}

/** Decoration only: the control or the text beside it carries the name. */
export const Icon = memo(function Icon ({ name, size = 'md', tone = 'text' }: IconProps) {
  const points = typeof size === 'number' ? size : sizes.icon[size]
  return <Ionicons aria-hidden name={name} size={points} color={colors[tone]} />
})
