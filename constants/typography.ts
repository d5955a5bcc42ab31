// Android resolves a family by file name and iOS by PostScript name. Both are these names.
export const FONT_FAMILIES = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** Source Sans 3 has no Arabic glyphs, and the fallback for a missing glyph loses the weight. */
export const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

export const TEXT_VARIANTS = {
  tab: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  lead: { fontSize: 18, lineHeight: 26, weight: 'regular' },
  cardTitle: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  section: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  page: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  reference: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  brand: { fontSize: 34, lineHeight: 44, weight: 'bold' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headings step down where text has little room, so that long words stay whole. */
export const NARROW_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  lead: 'body',
  section: 'cardTitle',
  page: 'section',
  reference: 'cardTitle',
  brand: 'section',
};
