import { Image, type ImageProps } from 'expo-image'

/** A cached image that says nothing to a screen reader. It isn't draggable, or a browser would drag it in place of its card. */
export function Picture ({ url, ...rest }: ImageProps & { url: string }) {
  return <Image source={url} recyclingKey={url} cachePolicy='memory-disk' accessibilityLabel='' draggable={false} {...rest} />
}
