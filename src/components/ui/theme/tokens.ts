const LIGHT_PALETTE = {
  page: '#F3F4F6',
  surface: '#FFFFFF',
  header: '#0B4DA2',
  'on-header': '#FFFFFF',
  foreground: '#111827',
  muted: '#535D6E',
  divider: '#E2E5EA',
  outline: '#C3C9D3',
  primary: '#0B4DA2',
  'on-primary': '#FFFFFF',
  'primary-tint': '#E2ECFB',
  'neutral-tint': '#E5E7EB',
  success: '#14632F',
  'success-solid': '#15803D',
  'success-tint': '#DCFCE7',
  warning: '#7C3A0A',
  'warning-tint': '#FEF3C7',
  danger: '#A31919',
  'danger-solid': '#C22020',
  'danger-tint': '#FEE2E2',
  'on-solid': '#FFFFFF',
  plate: '#FFD21F',
  'on-plate': '#111111',
  'plate-hint': '#6B5600',
  overlay: '#22262E',
  'overlay-raised': '#42464E',
  'on-overlay': '#FFFFFF',
  'overlay-accent': '#A9CBFF',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#0B1220',
  surface: '#172033',
  header: '#0F2749',
  foreground: '#F1F5F9',
  muted: '#A3AEC2',
  divider: '#2A3550',
  outline: '#435170',
  primary: '#8AB4F8',
  'on-primary': '#0B1220',
  'primary-tint': '#1B3259',
  'neutral-tint': '#29344B',
  success: '#8BEAAE',
  'success-tint': '#12381F',
  warning: '#FCD668',
  'warning-tint': '#42300A',
  danger: '#FCA5A5',
  'danger-tint': '#4A1616',
};

export const PALETTES = {light: LIGHT_PALETTE, dark: DARK_PALETTE};

export const TYPE_SCALE = {
  display: {fontSize: 40, lineHeight: 48, fontWeight: '700'},
  figure: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '500'},
  value: {fontSize: 17, lineHeight: 22, fontWeight: '500'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  item: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
  caption: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  badge: {fontSize: 13, lineHeight: 17, fontWeight: '500'},
  tab: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Limits text that stays on screen while the content scrolls, which would otherwise crowd it out. */
export const MAX_PINNED_TEXT_SCALE = 1.4;

export const PLATE_FONT_FAMILY = 'BarlowSemiCondensed-SemiBold';

/** The meaning that a badge or notice conveys. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, {className: string; color: ColorToken}> =
  {
    neutral: {className: 'bg-neutral-tint', color: 'foreground'},
    info: {className: 'bg-primary-tint', color: 'primary'},
    success: {className: 'bg-success-tint', color: 'success'},
    warning: {className: 'bg-warning-tint', color: 'warning'},
    danger: {className: 'bg-danger-tint', color: 'danger'},
  };

export const SHADOWS = {
  card: {boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)'},
  floating: {boxShadow: '0 4px 14px rgba(15, 23, 42, 0.32)'},
};
