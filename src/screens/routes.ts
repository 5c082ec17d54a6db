import { t } from '@/lang'
import type { IconName } from '@/types/icon'
import type { ScreenName, TabName } from '@/types/navigation'

/** Opens the page that it is named after. */
export interface HeaderButton {
  opens: 'Search' | 'Settings'
  icon: IconName
}

interface Header {
  title: string
  /** From left to right. */
  buttons: HeaderButton[]
}

interface Tab extends Header {
  kind: 'tab'
  icon: IconName
  selectedIcon: IconName
  hasAds: boolean
  /** The screen places the toast itself, because the usual place would cover its main controls. */
  hasOwnToast?: true
}

type Presentation =
  /** Stands in place of the tabs. */
  | { kind: 'root' }
  | Tab
  /** Is pushed on the current tab. */
  | Header & { kind: 'page', hasAds: boolean }
  /** These lie over everything on a transparent ground, and draw their own scrim. */
  | { kind: 'sheet' | 'dialog', fillsWindow: boolean }

const { titles } = t.navigation
const search: HeaderButton = { opens: 'Search', icon: 'search-outline' }
const gear: HeaderButton = { opens: 'Settings', icon: 'settings-outline' }

const root = { kind: 'root' } as const
const sheet = { kind: 'sheet', fillsWindow: false } as const
const dialog = { kind: 'dialog', fillsWindow: false } as const
const page = (title: string): Presentation & { kind: 'page' } => ({ kind: 'page', title, buttons: [], hasAds: false })
const tab = (title: string, icon: IconName, selectedIcon: IconName): Tab =>
  ({ kind: 'tab', title, icon, selectedIcon, buttons: [gear], hasAds: true })

/** How each screen is shown. Both shells draw their tabs, headers and modals from this. */
export const ROUTES: { [Name in ScreenName]: Name extends TabName ? Tab : Presentation } = {
  Onboarding: root,
  BootFailed: root,

  Discover: { ...tab(titles.Discover, 'compass-outline', 'compass'), buttons: [search, gear], hasOwnToast: true },
  Liked: tab(titles.Liked, 'heart-outline', 'heart'),
  Playlists: tab(titles.Playlists, 'musical-notes-outline', 'musical-notes'),
  LocalLibrary: { ...tab(titles.LocalLibrary, 'download-outline', 'download'), hasAds: false },

  Settings: page(titles.Settings),
  HiddenArtists: page(titles.HiddenArtists),
  Search: page(titles.Search),
  Artist: page(titles.Artist),
  Playlist: { ...page(titles.Playlist), hasAds: true },
  LocalAlbum: page(titles.LocalAlbum),
  LocalArtist: page(titles.LocalArtist),
  Mix: page(titles.Mix),

  NowPlaying: { ...sheet, fillsWindow: true },
  AddToPlaylist: sheet,
  AddToMix: sheet,
  Menu: sheet,
  EditTrack: dialog,
  Confirm: dialog,
  Prompt: dialog,
}

export const TABS: readonly TabName[] = ['Discover', 'Liked', 'Playlists', 'LocalLibrary']

export const HEADER_BUTTONS = [search, gear]

export const isScreenName = (name: string): name is ScreenName => name in ROUTES

export const SCREEN_NAMES = Object.keys(ROUTES).filter(isScreenName)

export const isModal = (name: ScreenName) => 'fillsWindow' in ROUTES[name]

export function fillsWindow (name: ScreenName) {
  const route = ROUTES[name]
  return 'fillsWindow' in route ? route.fillsWindow : true
}
