import { StyleSheet, View } from 'react-native'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'
import { Spinner } from './Spinner'

interface SearchFieldProps extends InputProps {
  /** Also its name. */
  placeholder: string
  value: string
  isBusy?: boolean
  onChangeText: (value: string) => void
}

export function SearchField ({ isBusy, ...props }: SearchFieldProps) {
  const { placeholder, value, onChangeText } = props
  return (
    <Input
      role='searchbox'
      aria-label={placeholder}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      leading={<View style={styles.mark}>{isBusy ? <Spinner /> : <Icon name='search' size='sm' tone='secondary' />}</View>}
      trailing={value !== '' && <IconButton icon='close-circle' size='sm' tone='secondary' label={t.common.clearSearch} onPress={() => onChangeText('')} />}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  mark: { width: spacing.xl, alignItems: 'center' },
})
