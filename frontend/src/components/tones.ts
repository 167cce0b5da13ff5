export const TONES = {
  green: { tint: 'bg-tint', edge: 'border-l-green', icon: 'green', symbol: 'checkmark-circle' },
  info: { tint: 'bg-info-tint', edge: 'border-l-info', icon: 'info', symbol: 'information-circle' },
  warning: { tint: 'bg-warning-tint', edge: 'border-l-warning', icon: 'warning', symbol: 'warning' },
  error: { tint: 'bg-error-tint', edge: 'border-l-error', icon: 'error', symbol: 'alert-circle' },
  neutral: { tint: 'bg-divider', edge: 'border-l-muted', icon: 'muted', symbol: 'ellipse-outline' },
} as const;

export type Tone = keyof typeof TONES;
