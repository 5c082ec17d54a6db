import '@testing-library/react-native/dont-cleanup-after-each'
import { screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { mp3, PDF, userFrame } from '../../support/audioFiles'
import { picker } from '../../support/native/picker'
import { engine } from '../../support/native/trackPlayerEngine'
import { launchDebug } from './debug'
import { isOpen, press, pressNative, see } from './phone'

test('an import goes from the picker to a row that plays its file, and its result is announced', async () => {
  await launchDebug('owned=offline_library')
  await pressNative('tab-LocalLibrary')
  await see('Import MP3, WAV or M4A files')
  const content = mp3({ title: 'Harbour Lights', album: 'Tides', extraFrames: [userFrame('USLT', '[00:01]Shine on')] })
  picker.answer = [{ name: 'take 1.mp3', content }, { name: 'notes.pdf', content: PDF }]

  await press('Import')
  await see('Unsupported format')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Imported 1 of 2 files')

  await press('Harbour Lights')
  await waitFor(() => expect(engine.heard).toMatch(/^file:\/\/\/app\/Documents\/.+\.mp3$/))
})

test("Now Playing shows the track's lyrics, and leads to its album's page", async () => {
  await press(/Now Playing/)
  await press('Lyrics')
  await see('Shine on')

  await press(/Tides/)
  await waitFor(() => expect([isOpen('NowPlaying'), isOpen('LocalAlbum')]).toEqual([false, true]))
  await screen.findByText(/1 track · 3\ssec/, { includeHiddenElements: true })
})
