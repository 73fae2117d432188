import type {Block} from '../document';
import {markup} from '../markup';
import {COLORS} from '../theme';
import {renderLine} from './lines';

const BADGE_ROW_HEIGHT = 24;

interface Badge {
  label: string;
  tone: 'success' | 'warning' | 'danger';
}

/** Badges and a note on one line, which does not wrap. Not for text that the driver typed. */
export function buildBadgeRow(badges: readonly Badge[], note: string): Block {
  const badgeElements = badges.map(
    ({label, tone}) =>
      markup`<div class="badge" style="color: ${COLORS[tone]}; background: ${COLORS[`${tone}-tint`]}">${label}</div>`,
  );
  return {
    height: BADGE_ROW_HEIGHT,
    marginTop: 10,
    render: () =>
      markup`<div class="badges">${badgeElements}${renderLine(note, 'label')}</div>`,
  };
}
