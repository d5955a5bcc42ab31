export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'teal';

export interface Palette {
  page: string;
  card: string;
  inset: string;
  line: string;
  outline: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  gradient: readonly [string, string];
  onGradient: string;
  gradientHighlight: string;
  gradientInset: string;
  scrim: string;
  cardShadow: string;
  raisedShadow: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  line: '#E2E8F0',
  outline: '#7C8BA1',
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  gradient: ['#B3321E', '#C2500C'],
  onGradient: '#FFFFFF',
  gradientHighlight: 'rgba(255, 255, 255, 0.1)',
  gradientInset: '#8F300F',
  scrim: 'rgba(15, 23, 42, 0.55)',
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.12)',
  raisedShadow: '0 4px 10px rgba(15, 23, 42, 0.3)',
  tones: {
    accent: { foreground: '#C2410C', background: '#FFF4ED' },
    neutral: { foreground: '#475569', background: '#F1F5F9' },
    success: { foreground: '#047857', background: '#ECFDF5' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    danger: { foreground: '#9F1239', background: '#FFE4E6' },
    info: { foreground: '#1D4ED8', background: '#DBEAFE' },
    violet: { foreground: '#6D28D9', background: '#F5F3FF' },
    teal: { foreground: '#0E7490', background: '#ECFEFF' },
  },
};

export const DARK_PALETTE: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#2B394F',
  line: '#334155',
  outline: '#8B9AB0',
  text: '#F8FAFC',
  secondaryText: '#CBD5E1',
  accent: '#FDBA74',
  onAccent: '#431407',
  gradient: ['#6B1D12', '#7C2D12'],
  onGradient: '#FFFFFF',
  gradientHighlight: 'rgba(255, 255, 255, 0.07)',
  gradientInset: '#4A160A',
  scrim: 'rgba(2, 6, 23, 0.72)',
  cardShadow: '0 1px 3px rgba(2, 6, 23, 0.5)',
  raisedShadow: '0 4px 10px rgba(2, 6, 23, 0.6)',
  tones: {
    accent: { foreground: '#FDBA74', background: '#45291A' },
    neutral: { foreground: '#CBD5E1', background: '#2B394F' },
    success: { foreground: '#6EE7B7', background: '#0B3B30' },
    warning: { foreground: '#FCD34D', background: '#42300E' },
    danger: { foreground: '#FDA4AF', background: '#4C1527' },
    info: { foreground: '#93C5FD', background: '#1A3263' },
    violet: { foreground: '#C4B5FD', background: '#342863' },
    teal: { foreground: '#67E8F9', background: '#113C4B' },
  },
};
