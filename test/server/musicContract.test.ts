import { GENRE_IDS } from '@/config/genres'
import { range } from '@/utils/lists'
import { describeMusicContract } from '../support/musicContract'
import { row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

describeMusicContract('The catalog client', {
  async guest () {
    await catalog.load(range(0, 60).map(index => row(`s${index}`, {
      genres: [GENRE_IDS[index % GENRE_IDS.length]],
      ranks: { global: index + 1 },
      preview: `https://media.example/${index}.mp3`,
      artwork: `v1/media/${index}.jpg`,
    })))
    return catalog.client
  },
})
