import { useWindowDimensions } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { breakpoints } from '@/theme'

/** The window picks the arrangement (`isWide`, `isShort`, `isTall`), and the device picks the sizes (`isTablet`). */
export function useLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const { isTablet } = useHost()
  return { width, height, fontScale, isTablet, isWide: width >= breakpoints.wide, isShort: height < breakpoints.short, isTall: height >= breakpoints.tall }
}
