import { z } from 'zod'
import { songSchema } from '@/types/song'

/** One line with single spaces, free of the control characters and invisible padding that pasted text carries. */
export const tidy = (text: string): string => text.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim()

/** Commas divide a list only where semicolons and bars don't, so that "Tyler, The Creator; SZA" is two names. */
export const splitList = (text: string): string[] =>
  [...new Set(text.split(/[;|]/.test(text) ? /[;|]/ : ',').map(item => item.trim()).filter(Boolean))]

/** It is often printed with hyphens, as in US-UG1-24-00910. */
export const isrcSchema = z.string().toUpperCase().overwrite(code => code.replace(/[- ]/g, ''))
  .refine(code => songSchema.shape.isrc.parse(code), "doesn't have 12 letters and digits")
