import '@testing-library/react-native/dont-cleanup-after-each'
import { waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { mp3, PDF } from '../../support/audioFiles'
import { picker } from '../../support/native/picker'
import { engine } from '../../support/native/trackPlayerEngine'
import { launchDebug } from './debug'
import { press, pressNative, see } from './phone'

test('an import goes from the picker to a row that plays its file, and its result is announced', async () => {
  await launchDebug('owned=offline_library')
  await pressNative('tab-LocalLibrary')
  await see('Import MP3, WAV or M4A files')
  picker.answer = [{ name: 'take 1.mp3', content: mp3({ title: 'Harbour Lights' }) }, { name: 'notes.pdf', content: PDF }]

  await press('Import')
  await see('Unsupported format')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Imported 1 of 2 files')

  await press('Harbour Lights')
  await waitFor(() => expect(engine.heard).toMatch(/^file:\/\/\/app\/Documents\/.+\.mp3$/))
})
