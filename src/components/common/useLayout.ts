import { useWindowDimensions } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { breakpoints } from '@/theme'

/** The window's size picks a screen's arrangement, and the device (`isTablet`) picks the sizes within it. */
export function useLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const { isTablet } = useHost()
  const isWide = width >= breakpoints.wide
  const isShort = height < breakpoints.short
  const isTall = height >= breakpoints.tall
  const hasSidebar = isWide || isShort
  return { width, height, fontScale, isTablet, isWide, isShort, isTall, hasSidebar }
}
