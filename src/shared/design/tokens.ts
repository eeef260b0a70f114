export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const target = { normal: 48, riding: 56 } as const;

/** Below this height a screen has no room to spare. */
export const SHORT_WINDOW = 700;

export const shadow = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)' },
} as const;

/** `maxScale` bounds the system's text size for type that is large already. */
export const typeScale = {
  cue: { size: 57, weight: '700', leading: 1.1, maxScale: 1.15 },
  figure: { size: 36, weight: '700', leading: 1.15, maxScale: 1.15 },
  street: { size: 28, weight: '600', leading: 1.15, maxScale: 1.2 },
  title: { size: 24, weight: '700', leading: 1.2, maxScale: 1.5 },
  heading: { size: 18, weight: '600', leading: 1.3, maxScale: 2 },
  strong: { size: 16, weight: '600', leading: 1.35, maxScale: 2 },
  body: { size: 16, weight: '400', leading: 1.4, maxScale: 2 },
  label: { size: 14, weight: '500', leading: 1.35, maxScale: 2 },
  note: { size: 14, weight: '400', leading: 1.35, maxScale: 2 },
  caption: { size: 12, weight: '400', leading: 1.35, maxScale: 2 },
} as const;

export type TypeVariant = keyof typeof typeScale;
