import type {Block} from '../document';
import {CONTENT_WIDTH, type TextStyleName} from '../theme';
import {buildLines} from './lines';
import {buildRow} from './row';

/** Text of any length, which flows across pages. Blank text has no blocks. */
export function buildParagraph(
  text: string,
  styleName: TextStyleName = 'body',
): Block[] {
  const lines = buildLines(text, styleName, CONTENT_WIDTH);
  return buildRow([{width: CONTENT_WIDTH, lines}], {marginTop: 8});
}

export function buildHeading(text: string): Block[] {
  const lines = buildLines(text, 'heading', CONTENT_WIDTH);
  return buildRow([{width: CONTENT_WIDTH, lines}], {
    marginTop: 14,
    padding: 4,
    rule: 'heavy',
  }).map(block => ({...block, keepWithNext: true}));
}
