import { type AudioFormat, audioFormatSchema } from '@/types/localTrack'

const EXTENSION = /\.([^.]*)$/

/** The accepted format that a file's extension names, in any case. */
export const formatOf = (fileName: string): AudioFormat | undefined => audioFormatSchema.safeParse(EXTENSION.exec(fileName)?.[1]?.trim().toLowerCase()).data

export const stemOf = (fileName: string): string => fileName.replace(EXTENSION, '').trim()

export const isSameName = (a: string, b: string): boolean => a.toLowerCase().normalize() === b.toLowerCase().normalize()
