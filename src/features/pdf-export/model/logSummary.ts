import {describeRoute} from '@/entities/job/model/jobSummary';
import {STATUS_LABELS} from '@/entities/job/model/status';
import {LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import type {ReportContext} from '@/entities/report/model/report';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import {sumBy} from '@/shared/lib/array';
import {formatNumber} from '@/shared/lib/decimal';
import type {DistanceUnit} from '@/shared/lib/distance';
import {formatPence} from '@/shared/lib/money';
import {getKeys} from '@/shared/lib/object';
import {formatDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import {
  buildFields,
  buildKeyFigures,
  type Field,
} from '@/shared/pdf/blocks/fields';
import {buildMasthead} from '@/shared/pdf/blocks/masthead';
import {buildSections} from '@/shared/pdf/blocks/sections';
import {buildTable} from '@/shared/pdf/blocks/table';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import type {Block} from '@/shared/pdf/document';
import {formatOptionalDistance} from './legTable';
import type {LogCounts, LogEntry, ModeTotals} from './logQueries';

export const NOT_A_BACKUP_MESSAGE =
  'A PDF is for reading. Your log cannot be restored from it.';

interface LogSummary {
  entries: readonly LogEntry[];
  counts: LogCounts;
  modeTotals: readonly ModeTotals[];
}

/** The totals of the log, and its contents. Each job must have a bookmark with the job's id. */
export function buildLogSummary(
  {entries, counts, modeTotals}: LogSummary,
  {settings}: ReportContext,
): Block[] {
  return [
    buildMasthead({
      overline: 'Vehicle transport record',
      title: 'Job log',
      subtitle: joinNonEmpty(
        [settings.driverName, describePeriod(entries)],
        ' · ',
      ),
    }),
    buildKeyFigures([
      ['Jobs', formatNumber(counts.jobCount)],
      ['Photos', formatNumber(counts.photoCount)],
      ['Receipts', formatNumber(counts.receiptCount)],
      ['Travel costs', formatTotalCost(modeTotals)],
    ]),
    ...buildParagraph(NOT_A_BACKUP_MESSAGE, 'label'),
    ...buildSections([
      {title: 'Jobs by status', blocks: buildStatusCounts(entries)},
      {
        title: 'Travel by mode',
        blocks: buildModeTable(modeTotals, settings.distanceUnit),
      },
      {title: 'Contents', blocks: buildContentsTable(entries)},
    ]),
  ];
}

function describePeriod(entries: readonly LogEntry[]): string {
  const dates = [...entries.slice(0, 1), ...entries.slice(-1)].map(entry =>
    formatDate(entry.workDate),
  );
  return [...new Set(dates)].join(' to ');
}

function formatTotalCost(modeTotals: readonly ModeTotals[]): string {
  return formatPence(sumBy(modeTotals, totals => totals.costPence));
}

function buildStatusCounts(entries: readonly LogEntry[]): Block[] {
  const fields = getKeys(STATUS_LABELS).map((status): Field => [
    STATUS_LABELS[status],
    formatNumber(entries.filter(entry => entry.status === status).length),
  ]);
  return buildFields(fields, fields.length);
}

function buildModeTable(
  modeTotals: readonly ModeTotals[],
  unit: DistanceUnit,
): Block[] {
  const totalMiles = sumBy(modeTotals, totals => totals.distanceMiles);
  return buildTable({
    columns: [
      {title: 'Mode', weight: 3},
      {title: 'Legs', weight: 1, align: 'right'},
      {title: 'Distance', weight: 1, align: 'right'},
      {title: 'Cost', weight: 1, align: 'right'},
    ],
    rows: modeTotals.map(totals => [
      LEG_MODE_LABELS[totals.mode],
      formatNumber(totals.legCount),
      formatOptionalDistance(totals.distanceMiles, unit),
      formatPence(totals.costPence),
    ]),
    totalRow: [
      'Total',
      formatNumber(sumBy(modeTotals, totals => totals.legCount)),
      formatOptionalDistance(totalMiles, unit),
      formatTotalCost(modeTotals),
    ],
  });
}

function buildContentsTable(entries: readonly LogEntry[]): Block[] {
  return buildTable({
    columns: [
      {title: 'Date', weight: 8},
      {title: 'Job', weight: 11},
      {title: 'Vehicle', weight: 9},
      {title: 'Route', weight: 19},
      {title: 'Status', weight: 7.5},
      {title: 'Page', weight: 4, align: 'right'},
    ],
    rows: entries.map(entry => [
      formatDate(entry.workDate),
      entry.jobNumber,
      getPlateText(entry),
      describeRoute(entry.pickup, entry.dropoff),
      STATUS_LABELS[entry.status],
      {bookmarkId: entry.id},
    ]),
  });
}
