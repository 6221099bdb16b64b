import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#0E0F13',
  panel: '#191B22',
  raised: '#242733',
  line: '#2F3342',
  /** For shapes that recede, such as a waveform or an inherited value. Too faint for text. */
  faint: '#6B7288',
  text: '#F4F5F7',
  quiet: '#9AA0B2',
  accent: '#C6F432',
  warning: '#FFD93D',
  danger: '#FF8080',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export type ColorName = keyof typeof colors;

const TRACK_COLORS = [
  '#FF6B6B',
  '#FF9F43',
  '#FFD93D',
  '#6BCB77',
  '#2ED3C6',
  '#5AA2FF',
  '#A78BFA',
  '#F472B6',
] as const;

/** Instruments start at blue, so that a song's first drums and first instruments all differ. */
export function trackColor({ kind, slot }: { kind: 'drum' | 'instrument'; slot: number }): string {
  const index = kind === 'drum' ? slot - 1 : (slot + 4) % TRACK_COLORS.length;
  return TRACK_COLORS[index] ?? colors.quiet;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 14, sheet: 20, round: 999 } as const;

export const size = {
  /** The smallest side of anything that a thumb must hit. */
  touch: 44,
  header: 48,
  icon: 22,
  smallIcon: 16,
  /** Lists, forms and sheets stop growing here, on a tablet. */
  column: 640,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** How far the system's large text may grow ours. */
export const MAX_FONT_SCALE = 2;
/** The same, for a label inside a control that shares its row. */
export const COMPACT_FONT_SCALE = 1.3;
