export const onboarding = {
  brand: 'Riffdeck',
  title: 'Find music one song at a time',
  like: 'Swipe right to like',
  skip: 'Swipe left to skip',
  tap: 'Tap to play or pause',
  permission: 'Allow access to your music service for full songs and playlists. Previews play without it.',
  allow: 'Allow',
  notNow: 'Not now',
  previewsOnly: 'You hear a preview of each song. Your likes and skips stay on this device.',
  start: 'Start listening',
}
