import {
  describeLegRoute,
  getLegTotals,
  type Leg,
  LEG_MODE_LABELS,
  LEG_PAYER_LABELS,
} from '@/entities/leg/model/leg';
import {type DistanceUnit, formatDistance} from '@/shared/lib/distance';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {buildTable} from '@/shared/pdf/blocks/table';
import type {Block} from '@/shared/pdf/document';

/** The reader of a PDF is the office, to whom the driver is not "Me". */
const PAYER_LABELS = {...LEG_PAYER_LABELS, driver: 'Driver'};

export function buildLegTable(
  legs: readonly Leg[],
  unit: DistanceUnit,
): Block[] {
  const totals = getLegTotals(legs);
  return buildTable({
    columns: [
      {title: 'Date', weight: 8},
      {title: 'Mode', weight: 6},
      {title: 'Journey', weight: 21},
      {title: 'Who pays', weight: 8.5},
      {title: 'Distance', weight: 7, align: 'right'},
      {title: 'Cost', weight: 7.5, align: 'right'},
    ],
    rows: legs.map(leg => [
      formatDate(leg.date),
      LEG_MODE_LABELS[leg.mode],
      {text: describeLegRoute(leg), detail: leg.notes},
      PAYER_LABELS[leg.payer],
      formatOptionalDistance(leg.distanceMiles, unit),
      formatPence(leg.costPence),
    ]),
    totalRow: [
      'Total',
      '',
      '',
      '',
      formatOptionalDistance(totals.distanceMiles, unit),
      formatPence(totals.costPence),
    ],
  });
}

/** Returns an empty string when no distance was recorded. */
export function formatOptionalDistance(
  miles: number | null,
  unit: DistanceUnit,
): string {
  return miles ? formatDistance(miles, unit) : '';
}
