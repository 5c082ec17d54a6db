import type { ComponentType } from 'react'
import { t } from '@/lang'
import type { IconName } from '@/types/icon'
import type { RouteName, RouteProps, ScreenName, TabName } from '@/types/navigation'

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
}

type Presentation =
  /** Stands in place of the tabs. */
  | { kind: 'root' }
  | Tab
  /** Is pushed on the current tab. */
  | Header & { kind: 'page', hasAds: boolean }
  /** These lie over everything on a transparent ground, and draw their own scrim. */
  | { kind: 'sheet' | 'dialog', fillsWindow: boolean }

type ScreenProps<Name extends ScreenName> = Name extends RouteName ? RouteProps[Name] extends object ? RouteProps[Name] : object : object

type RouteTable = { [Name in ScreenName]: (Name extends TabName ? Tab : Presentation) & { load: () => ComponentType<ScreenProps<Name>> } }

const { titles } = t.navigation
const search: HeaderButton = { opens: 'Search', icon: 'search-outline' }
const gear: HeaderButton = { opens: 'Settings', icon: 'settings-outline' }

const root = { kind: 'root' } as const
const sheet = { kind: 'sheet', fillsWindow: false } as const
const dialog = { kind: 'dialog', fillsWindow: false } as const
const page = (title: string): Presentation & { kind: 'page' } => ({ kind: 'page', title, buttons: [], hasAds: false })
const tab = (title: string, icon: IconName, selectedIcon: IconName): Tab => ({ kind: 'tab', title, icon, selectedIcon, buttons: [gear], hasAds: true })

/** `require` keeps a screen's code off the launch path and, unlike `import()`, has it ready in the frame that opens it. */
export const ROUTES: RouteTable = {
  Onboarding: { ...root, load: () => require('./Onboarding').OnboardingScreen },
  BootFailed: { ...root, load: () => require('./BootFailed').BootFailedScreen },

  Discover: { ...tab(titles.Discover, 'compass-outline', 'compass'), buttons: [search, gear], load: () => require('./Discover').DiscoverScreen },
  Liked: { ...tab(titles.Liked, 'heart-outline', 'heart'), load: () => require('./Liked').LikedScreen },
  Playlists: { ...tab(titles.Playlists, 'musical-notes-outline', 'musical-notes'), load: () => require('./Playlists').PlaylistsScreen },
  Offline: { ...tab(titles.Offline, 'download-outline', 'download'), hasAds: false, load: () => require('./Offline').OfflineScreen },

  Settings: { ...page(titles.Settings), load: () => require('./Settings').SettingsScreen },
  HiddenArtists: { ...page(titles.HiddenArtists), load: () => require('./HiddenArtists').HiddenArtistsScreen },
  Search: { ...page(titles.Search), load: () => require('./Search').SearchScreen },
  Playlist: { ...page(titles.Playlist), hasAds: true, load: () => require('./Playlist').PlaylistScreen },

  NowPlaying: { ...sheet, fillsWindow: true, load: () => require('./NowPlaying').NowPlayingScreen },
  AddToPlaylist: { ...sheet, load: () => require('./AddToPlaylist').AddToPlaylistScreen },
  Menu: { ...sheet, load: () => require('./Menu').MenuScreen },
  Confirm: { ...dialog, load: () => require('./Confirm').ConfirmScreen },
  Prompt: { ...dialog, load: () => require('./Prompt').PromptScreen },
}

export const TABS: readonly TabName[] = ['Discover', 'Liked', 'Playlists', 'Offline']

export const HEADER_BUTTONS = [search, gear]

export const isScreenName = (name: string): name is ScreenName => name in ROUTES

export const SCREEN_NAMES = Object.keys(ROUTES).filter(isScreenName)

export const isModal = (name: ScreenName) => 'fillsWindow' in ROUTES[name]

export function fillsWindow (name: ScreenName) {
  const route: Presentation = ROUTES[name]
  return 'fillsWindow' in route ? route.fillsWindow : true
}
