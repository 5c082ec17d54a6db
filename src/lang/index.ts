import { artist } from './en/artist'
import { backup } from './en/backup'
import { common } from './en/common'
import { discover } from './en/discover'
import { feeds } from './en/feeds'
import { liked } from './en/liked'
import { localLibrary } from './en/localLibrary'
import { log } from './en/log'
import { navigation } from './en/navigation'
import { notices } from './en/notices'
import { onboarding } from './en/onboarding'
import { player } from './en/player'
import { playlists } from './en/playlists'
import { purchases } from './en/purchases'
import { recommendations } from './en/recommendations'
import { search } from './en/search'
import { settings } from './en/settings'
import { songs } from './en/songs'

/** Every word that the app shows or speaks. */
export const t = {
  artist,
  backup,
  common,
  discover,
  feeds,
  liked,
  localLibrary,
  log,
  navigation,
  notices,
  onboarding,
  player,
  playlists,
  purchases,
  recommendations,
  search,
  settings,
  songs,
}
