import Clipboard from '@react-native-clipboard/clipboard'
import { Linking, Share } from 'react-native'
import type { Sharing } from '@/types/sharing'

export const sharing: Sharing = {
  async share ({ title, message }) {
    try {
      // Android reads the title from the content, and iOS from `subject`.
      await Share.share({ title, message }, { subject: title })
    } catch (error) {
      // Phones resolve when the sheet is closed, and browsers reject.
      const wasClosed = error instanceof Error && error.name === 'AbortError'
      if (!wasClosed) throw error
    }
  },

  copy: text => Clipboard.setString(text),

  openLink: url => Linking.openURL(url),
}
