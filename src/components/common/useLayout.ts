import { useWindowDimensions } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { breakpoints } from '@/theme'

/** The window picks the arrangement (`isWide`, `isShort`, `isTall`, `hasSidebar`), and the device picks the sizes (`isTablet`). */
export function useLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const { isTablet } = useHost()
  const isWide = width >= breakpoints.wide
  const isShort = height < breakpoints.short
  return { width, height, fontScale, isTablet, isWide, isShort, isTall: height >= breakpoints.tall, hasSidebar: isWide || isShort }
}
