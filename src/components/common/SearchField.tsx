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
  const clear = () => onChangeText('')
  const icon = isBusy ? <Spinner /> : <Icon name='search' size='sm' tone='secondary' />
  return (
    <Input
      role='searchbox'
      aria-label={placeholder}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      leading={<View style={styles.icon}>{icon}</View>}
      trailing={value !== '' && (
        <IconButton icon='close-circle' size='sm' tone='secondary' label={t.common.clearSearch} onPress={clear} />
      )}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  icon: { width: spacing.xl, alignItems: 'center' },
})
