import type { IconSize } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'

interface HeartButtonProps {
  isOn: boolean
  /** What a press would do. */
  label: string
  size?: IconSize
  onPress: () => void
}

/** The heart of a like, and of a favourite among the listener's own files. */
export function HeartButton ({ isOn, ...rest }: HeartButtonProps) {
  return <IconButton icon={isOn ? 'heart' : 'heart-outline'} tone={isOn ? 'pink' : 'text'} {...rest} />
}
