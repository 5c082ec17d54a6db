/** Each weight is a family of its own, named as its file, which is how both platforms find it. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const

/** Lines are tall enough for the marks above and below Devanagari letters. */
export const type = {
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 32 },
  card: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
} as const

/** How far each size follows the system's text size. Headings start large, so they grow least. */
export const maxFontScale = { title: 1.4, card: 1.4, body: 2, note: 2, label: 1.6, control: 1.4 } as const
