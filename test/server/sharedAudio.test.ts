import { audioFile, tone } from '../support/songs'
import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const ROWS = ['id,title,artist,preview', 'a,Ebb,Mira Vale,clip.flac', 'b,Flow,Mira Vale,./clip.flac']

test('a file that several rows name is made into a preview once', async () => {
  await catalog.write('clip.flac', audioFile(tone(1), 'flac'))
  const steps = []
  await catalog.importCsv(ROWS, { onProgress: step => steps.push(step) })

  expect(steps.filter(step => step.startsWith('Making previews'))).toHaveLength(1)
  const hasPreview = { previewUrl: expect.stringMatching(/\.mp3$/) }
  expect(await catalog.feed()).toMatchObject([hasPreview, hasPreview])
})

test('a bad file is reported on each row that names it', async () => {
  await catalog.write('clip.flac', '')
  await expect(catalog.importCsv(ROWS)).rejects.toThrow(/line 2.*is empty.*line 3.*is empty/s)
})
