import type { ActionType } from '../../domain/actions/actionType';

/** The colours that are legible as text on the page, on cards and on their own tint. */
export type Tone = 'text' | 'secondary' | 'link' | 'safe' | 'danger' | 'caution';

export interface Theme extends Record<Tone, string> {
  isDark: boolean;
  page: string;
  surface: string;
  card: string;
  border: string;
  fieldBorder: string;
  backdrop: string;
  brand: string;
  brandGradientEnd: string;
  /** A translucent layer over a fill. */
  fillOverlay: string;
  /** Text and icons on the brand colour and on every fill. */
  onFill: string;
  gold: string;
  onGold: string;
  safeFill: string;
  dangerFill: string;
  actionFills: Record<ActionType, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  page: '#ffffff',
  surface: '#f9fafb',
  card: '#ffffff',
  border: '#e5e7eb',
  fieldBorder: '#8b93a1',
  backdrop: '#020617a6',
  brand: '#1e3a8a',
  brandGradientEnd: '#1e40af',
  fillOverlay: '#ffffff29',
  onFill: '#ffffff',
  gold: '#fbbf24',
  onGold: '#1f2937',
  text: '#1f2937',
  secondary: '#6b7280',
  link: '#2563eb',
  safe: '#047857',
  danger: '#b91c1c',
  caution: '#b45309',
  safeFill: '#047857',
  dangerFill: '#b91c1c',
  actionFills: {
    hold: '#6d28d9',
    secure: '#1d4ed8',
    lockdown: '#b91c1c',
    evacuate: '#047857',
    shelter: '#c2410c',
    assistance: '#0e7490',
  },
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  page: '#0f172a',
  surface: '#1e293b',
  card: '#1e293b',
  border: '#334155',
  fieldBorder: '#64748b',
  text: '#f1f5f9',
  secondary: '#cbd5e1',
  link: '#60a5fa',
  safe: '#34d399',
  danger: '#f87171',
  caution: '#fbbf24',
};

/** For a real Lockdown: as little light as still keeps text at a contrast of 4.5. */
export const quietTheme: Theme = {
  isDark: true,
  page: '#000000',
  surface: '#08090c',
  card: '#08090c',
  border: '#23272f',
  fieldBorder: '#565d69',
  backdrop: '#000000d9',
  brand: '#0b1430',
  brandGradientEnd: '#0b1430',
  fillOverlay: '#ffffff0f',
  onFill: '#b6bcc6',
  gold: '#b08a1e',
  onGold: '#000000',
  text: '#adb3bd',
  secondary: '#8a919d',
  link: '#6f92c4',
  safe: '#4a9c80',
  danger: '#c87272',
  caution: '#b08a1e',
  safeFill: '#06301f',
  dangerFill: '#4a0d0d',
  actionFills: {
    hold: '#260e4c',
    secure: '#0b1d52',
    lockdown: '#4a0d0d',
    evacuate: '#06301f',
    shelter: '#461704',
    assistance: '#052b36',
  },
};

/** A translucent background of the six-digit hex `color`. */
export function getTint(color: string): string {
  return `${color}12`;
}
