import type { ComponentType } from 'react'
import type { RouteName, RouteProps, ScreenName } from '@/types/navigation'

type ScreenProps<Name> = Name extends RouteName ? (RouteProps[Name] extends object ? RouteProps[Name] : object) : object

/** `require` keeps a screen's code off the launch path and, unlike `import()`, has it ready in the same frame. */
export const LOADERS: { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> } = {
  Onboarding: () => (require('./Onboarding') as typeof import('./Onboarding')).OnboardingScreen,
  BootFailed: () => (require('./BootFailed') as typeof import('./BootFailed')).BootFailedScreen,
  Discover: () => (require('./Discover') as typeof import('./Discover')).DiscoverScreen,
  Liked: () => (require('./Liked') as typeof import('./Liked')).LikedScreen,
  Playlists: () => (require('./Playlists') as typeof import('./Playlists')).PlaylistsScreen,
  LocalLibrary: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).LocalLibraryScreen,
  Settings: () => (require('./Settings') as typeof import('./Settings')).SettingsScreen,
  HiddenArtists: () => (require('./HiddenArtists') as typeof import('./HiddenArtists')).HiddenArtistsScreen,
  Search: () => (require('./Search') as typeof import('./Search')).SearchScreen,
  Artist: () => (require('./Artist') as typeof import('./Artist')).ArtistScreen,
  Playlist: () => (require('./Playlist') as typeof import('./Playlist')).PlaylistScreen,
  LocalAlbum: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).LocalAlbumScreen,
  LocalArtist: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).LocalArtistScreen,
  Mix: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).MixScreen,
  AddToMix: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).AddToMixScreen,
  EditTrack: () => (require('./LocalLibrary') as typeof import('./LocalLibrary')).EditTrackScreen,
  NowPlaying: () => (require('./NowPlaying') as typeof import('./NowPlaying')).NowPlayingScreen,
  AddToPlaylist: () => (require('./AddToPlaylist') as typeof import('./AddToPlaylist')).AddToPlaylistScreen,
  Menu: () => (require('./Menu') as typeof import('./Menu')).MenuScreen,
  Confirm: () => (require('./Confirm') as typeof import('./Confirm')).ConfirmScreen,
  Prompt: () => (require('./Prompt') as typeof import('./Prompt')).PromptScreen,
}
