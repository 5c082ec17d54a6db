import type { IconName } from './icon'
import type { LocalTrack } from './localTrack'
import type { Song } from './song'

export type RootName = 'Onboarding' | 'BootFailed' | 'Tabs'
export type TabName = 'Discover' | 'Liked' | 'Playlists' | 'LocalLibrary'

export interface MenuItem {
  icon: IconName
  label: string
  /** A few quieter words at the end of the row. */
  note?: string
  isSelected?: boolean
  isDestructive?: boolean
  /** Runs once the menu has closed. */
  onPress: () => void
}

/** The screens that open over the tabs, with their props. */
export interface RouteProps {
  Settings: undefined
  HiddenArtists: undefined
  Search: undefined
  Artist: { name: string }
  Playlist: { playlistId: string }
  LocalAlbum: { id: string }
  LocalArtist: { id: string }
  Mix: { id: string }
  NowPlaying: undefined
  AddToPlaylist: { songs: readonly Song[] }
  AddToMix: { songs: readonly Song[] }
  EditTrack: { track: LocalTrack }
  /** `shortcuts` are up to four buttons in a row, above the items. */
  Menu: { title: string, subtitle?: string, song?: Song, shortcuts?: MenuItem[], items: MenuItem[] }
  Confirm: { title: string, message: string, confirmLabel: string, onConfirm: () => void }
  /** `onSubmit` resolves to the message to show beside the field, or to nothing, which closes the dialog. */
  Prompt: {
    title: string
    label: string
    initialValue?: string
    submitLabel: string
    onSubmit: (value: string) => Promise<string | undefined>
  }
}

export type RouteName = keyof RouteProps
export type ScreenName = Exclude<RootName, 'Tabs'> | TabName | RouteName

export type Route = {
  [Name in RouteName]: RouteProps[Name] extends undefined ? [name: Name] : [name: Name, props: RouteProps[Name]]
}[RouteName]

export interface Navigator {
  setRoot: (root: RootName, tab?: TabName) => void
  /** Closes any sheet or dialog on the way. */
  selectTab: (tab: TabName) => void
  /** Pushes a page on the current tab, or presents a sheet or a dialog, as the route table says. */
  open: (...route: Route) => void
}
