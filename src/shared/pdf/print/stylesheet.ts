import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import woff2Subsets from '../fonts/woff2Subsets.json';
import {type Markup, markup} from '../markup';
import {
  COLORS,
  COLUMN_GAP,
  CONTENT_WIDTH,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  SIDE_MARGIN,
  TEXT_STYLES,
} from '../theme';

const TEXT_FONT_FAMILY = 'DocumentText';

/** With `swap`, text is printed in a system font, not left blank, if the font is late. */
function renderFontFace(
  family: string,
  weight: string,
  base64: string,
): Markup {
  return markup`
    @font-face {
      font-family: ${family}; font-weight: ${weight}; font-display: swap;
      src: url(data:font/woff2;base64,${base64});
    }`;
}

const TEXT_STYLE_RULES = Object.entries(TEXT_STYLES).map(
  ([styleName, {fontSize, lineHeight, weight, color}]) => markup`
    .${styleName} {
      height: ${lineHeight}px; line-height: ${lineHeight}px;
      font-size: ${fontSize}px; font-weight: ${weight}; color: ${COLORS[color]};
    }`,
);

export const STYLESHEET = markup`
  ${renderFontFace(TEXT_FONT_FAMILY, 'normal', woff2Subsets.normal)}
  ${renderFontFace(TEXT_FONT_FAMILY, 'bold', woff2Subsets.bold)}
  ${renderFontFace(PLATE_FONT_FAMILY, 'normal', woff2Subsets.plate)}

  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; }
  body {
    margin: 0; width: ${PAGE_WIDTH}px; white-space: nowrap;
    font-family: ${TEXT_FONT_FAMILY}, sans-serif; text-rendering: geometricPrecision;
    -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  ${TEXT_STYLE_RULES}

  .page { position: relative; height: ${PAGE_HEIGHT}px; overflow: hidden; }
  .page + .page { page-break-before: always; }
  .block { position: absolute; left: ${SIDE_MARGIN}px; width: ${CONTENT_WIDTH}px; }
  .header, .footer { display: flex; justify-content: space-between; }
  .header { top: 40px; }
  .header > * { max-width: 50%; }
  .footer { bottom: 2px; padding-top: 6px; border-top: 1px solid ${COLORS.divider}; }
  .watermark {
    position: absolute; top: 45%; width: 100%; transform: rotate(-35deg); text-align: center;
    font-size: 104px; font-weight: bold; color: rgba(128, 136, 150, 0.16);
  }

  .row { display: flex; height: 100%; }
  .row > * { flex: none; }
  .row > * + * { margin-left: ${COLUMN_GAP}px; }
  .rule-light { border-bottom: 1px solid ${COLORS.divider}; }
  .rule-heavy { border-bottom: 1px solid ${COLORS.primary}; }
  .panel { border-radius: 6px; background: ${COLORS['primary-tint']}; }
  .contents-entry { display: flex; }
  :not(:last-child) > .contents-entry { margin-right: ${COLUMN_GAP}px; }
  .leader { flex: 1; margin: 0 6px 4px; border-bottom: 1px dotted ${COLORS.outline}; }
  .badges { display: flex; align-items: center; height: 100%; }
  .badge {
    margin-right: 8px; padding: 0 10px; border-radius: 12px;
    font-size: 12px; font-weight: bold; line-height: 24px;
  }
  .frame { display: block; width: 100%; object-fit: contain; object-position: left bottom; }
  .placeholder {
    display: flex; flex-direction: column; justify-content: center; text-align: center;
    border: 1px dashed ${COLORS.outline}; background: ${COLORS.page};
  }`;
