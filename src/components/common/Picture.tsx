import { Image, type ImageProps } from 'expo-image'

/** A cached image that says nothing to a screen reader. */
export function Picture ({ url, ...rest }: ImageProps & { url: string }) {
  return (
    <Image
      source={url}
      recyclingKey={url}
      cachePolicy='memory-disk'
      accessibilityLabel=''
      // A browser would otherwise drag the image in place of its card.
      draggable={false}
      {...rest}
    />
  )
}
