import { useEffect, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { useScreen } from './ScreenContext'

/** Scrolled this far, the name is leaving the page, and the header takes it over. */
const NAME_OFFSET = 80

/** Shows `name` in the header in place of `pageTitle` once the page has scrolled. Returns the list's `onScroll`. */
export function useScrolledTitle (pageTitle: string, name: string | undefined) {
  const { setTitle } = useScreen()
  const [isScrolled, setIsScrolled] = useState(false)

  const title = isScrolled && name !== undefined ? name : pageTitle
  useEffect(() => { setTitle(title) }, [setTitle, title])

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsScrolled(nativeEvent.contentOffset.y > NAME_OFFSET)
}
