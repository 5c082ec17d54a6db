export const onboarding = {
  brand: 'Riffdeck',
  title: 'Find music\none song at a time',
  like: 'Swipe right to like',
  skip: 'Swipe left to skip',
  tap: 'Tap to play or pause',
  permission: 'Allow access to your music service for full songs and playlists, or go on with previews.',
  allow: 'Allow',
  notNow: 'Not now',
  previewsOnly: "Full playback isn't available, so you'll hear previews. Your likes and skips stay on this device.",
  start: 'Start listening',
}
