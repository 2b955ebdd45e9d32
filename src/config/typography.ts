import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 30, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, fontWeight: '700' },
  overline: { fontSize: 12, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
