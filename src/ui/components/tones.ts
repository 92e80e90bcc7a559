import type { ColorName } from '@/ui/theme/tokens';

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
