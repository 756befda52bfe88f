export const typography = {
  display: { fontFamily: 'Geologica_600SemiBold', fontSize: 30, lineHeight: 36 },
  headline: { fontFamily: 'Geologica_600SemiBold', fontSize: 24, lineHeight: 30 },
  title: { fontFamily: 'Geologica_600SemiBold', fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: 'Geologica_600SemiBold', fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

interface FontStyle {
  fontFamily?: string;
  fontWeight?: '400' | '600';
  fontSize: number;
  lineHeight: number;
}

export type Typography = Record<TextVariant, FontStyle>;

function convertToSystemFont({ fontFamily, ...metrics }: FontStyle): FontStyle {
  return { ...metrics, fontWeight: fontFamily?.endsWith('SemiBold') ? '600' : '400' };
}

/** The app's fonts have no Japanese glyphs, and a fallback glyph would not take their weight. */
export function getTypography(language: string | undefined): Typography {
  if (language !== 'ja') return typography;
  const entries = Object.entries(typography).map(([variant, style]) => [variant, convertToSystemFont(style)]);
  return Object.fromEntries(entries);
}
