// Android resolves a family by file name and iOS by PostScript name. Both are these names.
export const FONT_FAMILIES = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  tab: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  lead: { fontSize: 18, lineHeight: 26, fontFamily: FONT_FAMILIES.regular },
  cardTitle: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  section: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  page: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  reference: { fontSize: 28, lineHeight: 36, fontFamily: FONT_FAMILIES.bold },
  brand: { fontSize: 34, lineHeight: 44, fontFamily: FONT_FAMILIES.bold },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;
