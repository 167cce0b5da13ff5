export const colors = {
  /** Icons, borders and large figures. */
  green: '#059669',
  /** Under white text, and green text. */
  deep: '#047857',
  bright: '#10b981',
  tint: '#ecfdf5',
  page: '#f8fafc',
  white: '#ffffff',
  ink: '#1e293b',
  muted: '#64748b',
  line: '#e5e7eb',
  divider: '#f3f4f6',
  error: '#dc2626',
  'error-ink': '#b91c1c',
  'error-tint': '#fef2f2',
  warning: '#f59e0b',
  'warning-tint': '#fffbeb',
  info: '#0ea5e9',
  'info-tint': '#f0f9ff',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** The lines of a chart, in order. */
export const seriesColors = ['#059669', '#0369a1', '#b45309', '#7c3aed', '#be185d'] as const;
