import { audioFormatSchema } from '@/types/localTrack'

export const IMAGE_FORMATS = ['jpg', 'png', 'webp', 'gif', 'bmp'] as const

/** An imported file is named by the SHA-256 of its bytes, so what an address holds never changes. */
export const MEDIA_NAME = new RegExp(`^[0-9a-f]{64}\\.(${[...audioFormatSchema.options, ...IMAGE_FORMATS].join('|')})$`)
