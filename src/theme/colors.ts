export const colors = {
  primary: '#FFB800',
  onPrimary: '#0F172A',
  primaryText: '#B45309',
  primarySurface: '#FFFBEB',
  primaryBorder: '#FEF3C7',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceInverse: '#1E293B',
  textPrimary: '#0F172A',
  textBody: '#334155',
  textSecondary: '#475569',
  /** Reaches 4.5:1 only on `surface` and `background`. */
  textMuted: '#64748B',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#CBD5E1',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  info: '#2563EB',
  infoSurface: '#EFF6FF',
  success: '#047857',
  successSurface: '#ECFDF5',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  accent: '#6D28D9',
  accentSurface: '#F5F3FF',
  bannerSurface: '#E0F2FE',
  mapMarker: '#E11D48',
  mediaBackground: '#000000',
  overlay: 'rgba(15, 23, 42, 0.7)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Text colours with the tint that they are shown on. */
export const tones = {
  primary: { text: 'primaryText', surface: 'primarySurface' },
  info: { text: 'info', surface: 'infoSurface' },
  accent: { text: 'accent', surface: 'accentSurface' },
  success: { text: 'success', surface: 'successSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
  neutral: { text: 'textSecondary', surface: 'surfaceMuted' },
  neutralStrong: { text: 'textBody', surface: 'border' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;
