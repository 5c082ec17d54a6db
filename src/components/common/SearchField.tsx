import { t } from '@/lang'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'

interface SearchFieldProps extends InputProps {
  /** Also its name. */
  placeholder: string
  value: string
  onChangeText: (value: string) => void
}

export function SearchField (props: SearchFieldProps) {
  const { placeholder, value, onChangeText } = props
  return (
    <Input
      role='searchbox'
      aria-label={placeholder}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      leading={<Icon name='search' size='sm' tone='secondary' />}
      trailing={value !== '' && <IconButton icon='close-circle' size='sm' tone='secondary' label={t.common.clearSearch} onPress={() => onChangeText('')} />}
      {...props}
    />
  )
}
