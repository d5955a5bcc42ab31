// Android resolves a family by file name and iOS by PostScript name. Both are these names.
export const FONT_FAMILIES = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_SIZES = {
  tab: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22 },
  lead: { fontSize: 18, lineHeight: 26 },
  cardTitle: { fontSize: 18, lineHeight: 24 },
  section: { fontSize: 20, lineHeight: 26 },
  page: { fontSize: 24, lineHeight: 32 },
  reference: { fontSize: 28, lineHeight: 36 },
  brand: { fontSize: 34, lineHeight: 44 },
} as const;
export type TextVariant = keyof typeof TEXT_SIZES;

/** Headings step down where text has little room, so that long words stay whole. */
export const NARROW_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  lead: 'body',
  section: 'cardTitle',
  page: 'section',
  reference: 'cardTitle',
  brand: 'section',
};

/** The other variants are bold headings. */
export const DEFAULT_WEIGHTS: Partial<Record<TextVariant, FontWeight>> = {
  tab: 'semibold',
  caption: 'regular',
  body: 'regular',
  label: 'semibold',
  lead: 'regular',
};
