import {describeLegRoute, LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import type {Report, ReportContext} from '@/entities/report/model/report';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import type {FileStore} from '@/shared/files/fileStore';
import {formatNumber} from '@/shared/lib/decimal';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import {buildKeyFigures} from '@/shared/pdf/blocks/fields';
import {buildImageGrid, type GridItem} from '@/shared/pdf/blocks/imageGrid';
import {buildMasthead} from '@/shared/pdf/blocks/masthead';
import {buildSections} from '@/shared/pdf/blocks/sections';
import {buildTable} from '@/shared/pdf/blocks/table';
import type {Block} from '@/shared/pdf/document';
import {type LedgerLeg, loadLedger} from './ledger';
import {formatPeriod, type Period} from './period';
import {computeTotals} from './totals';

/** The period's legs that are to be claimed back, as numbered items with their receipts. */
export async function buildClaimReport(
  period: Period,
  {database, fileStore, settings}: ReportContext,
): Promise<Report> {
  const ledger = await loadLedger(database, period);
  const legs = ledger.legs.filter(
    leg => leg.payer === 'claim' && leg.costPence > 0,
  );
  const totalText = formatPence(computeTotals(ledger).costPenceByPayer.claim);
  const receipts = listReceipts(legs, fileStore);
  const title = `Expenses claim, ${formatPeriod(period)}`;
  const blocks = [
    buildMasthead({
      overline: 'Expenses claim',
      title: formatPeriod(period),
      subtitle: settings.driverName,
    }),
    buildKeyFigures([
      ['Total claimed', totalText],
      ['Items', formatNumber(legs.length)],
      ['Receipts', formatNumber(receipts.length)],
    ]),
    ...buildSections([
      {title: 'Travel costs', blocks: buildItemTable(legs, totalText)},
      {title: 'Receipts', blocks: buildImageGrid(receipts, 'receipts')},
    ]),
  ];
  return {
    baseName: `Expenses claim ${period.start} to ${period.end}`,
    title,
    imageSettings: 'fitEmail',
    chapters: [{title, loadBlocks: async () => blocks}],
  };
}

function buildItemTable(
  legs: readonly LedgerLeg[],
  totalText: string,
): Block[] {
  return buildTable({
    columns: [
      {title: 'Item', weight: 3.5},
      {title: 'Date', weight: 8},
      {title: 'Job', weight: 9},
      {title: 'Journey', weight: 22},
      {title: 'Receipt', weight: 6},
      {title: 'Cost', weight: 8.5, align: 'right'},
    ],
    rows: legs.map((leg, index) => [
      String(index + 1),
      formatDate(leg.date),
      {text: leg.jobNumber, detail: getPlateText(leg)},
      {
        text: describeLegRoute(leg),
        detail: joinNonEmpty(
          [LEG_MODE_LABELS[leg.mode], leg.clientName, leg.notes],
          ' · ',
        ),
      },
      leg.receiptPath === null ? 'None' : 'Attached',
      formatPence(leg.costPence),
    ]),
    totalRow: ['', 'Total', '', '', '', totalText],
  });
}

function listReceipts(
  legs: readonly LedgerLeg[],
  fileStore: FileStore,
): GridItem[] {
  return legs.flatMap((leg, index) =>
    leg.receiptPath === null
      ? []
      : {
          image: {
            path: fileStore.getAbsolutePath(leg.receiptPath),
            name: `Receipt for item ${index + 1}, job ${leg.jobNumber}`,
          },
          caption: `Item ${index + 1} · ${formatPence(leg.costPence)}`,
          detail: `${describeLegRoute(leg)} · ${formatDate(leg.date)}`,
        },
  );
}
