import type { ColorName } from '@/theme';

export const TONES = {
  brand: { foreground: 'brand', background: 'brandTint' },
  quiet: { foreground: 'quietText', background: 'quietSurface' },
  notice: { foreground: 'notice', background: 'noticeTint' },
  error: { foreground: 'accent', background: 'accentTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
