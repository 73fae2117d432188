import {type ColorToken, PALETTES} from '@/components/ui/theme/tokens';

// Every length in a document is in CSS pixels, of which A4 has 793 by 1122.

/** WebKit prints at another scale than Chromium, and shrinks this width to fit the sheet. */
export const PAGE_WIDTH = 793;
/** 5% shorter than A4, so that a rounding difference cannot add a blank page. */
export const PAGE_HEIGHT = 1066;
export const SIDE_MARGIN = 60;
export const CONTENT_TOP = 74;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = 958;
export const COLUMN_GAP = 17;

export const COLORS = PALETTES.light;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  weight: 'normal' | 'bold';
  color: ColorToken;
}

export const TEXT_STYLES = {
  title: {fontSize: 30, lineHeight: 38, weight: 'bold', color: 'foreground'},
  subtitle: {fontSize: 15, lineHeight: 22, weight: 'normal', color: 'muted'},
  figure: {fontSize: 18, lineHeight: 24, weight: 'bold', color: 'foreground'},
  heading: {fontSize: 15, lineHeight: 20, weight: 'bold', color: 'primary'},
  body: {fontSize: 13, lineHeight: 18, weight: 'normal', color: 'foreground'},
  strong: {fontSize: 13, lineHeight: 18, weight: 'bold', color: 'foreground'},
  label: {fontSize: 11, lineHeight: 16, weight: 'normal', color: 'muted'},
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
