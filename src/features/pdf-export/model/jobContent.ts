import {getWorkDate, type Job} from '@/entities/job/model/job';
import {STATUS_LABELS} from '@/entities/job/model/status';
import {getLegTotals} from '@/entities/leg/model/leg';
import type {ReportContext} from '@/entities/report/model/report';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import {describeVehicle} from '@/entities/vehicle/model/vehicle';
import {formatNumber} from '@/shared/lib/decimal';
import {formatPence} from '@/shared/lib/money';
import {formatDate} from '@/shared/lib/plainDate';
import {buildKeyFigures} from '@/shared/pdf/blocks/fields';
import type {GridLayoutName} from '@/shared/pdf/blocks/imageGrid';
import {buildMasthead} from '@/shared/pdf/blocks/masthead';
import type {Section} from '@/shared/pdf/blocks/sections';
import type {Block} from '@/shared/pdf/document';
import {buildConditionSections} from './condition/conditionSections';
import {buildDetailSections} from './detailSections';
import {buildImageSections} from './imageSections';
import type {JobRecord} from './jobRecord';
import {buildLegTable} from './legTable';
import {buildPlateColumn} from './plateColumn';

/** Formats as `Job J1001 · AB12 CDE`. */
export function getJobTitle(
  job: Pick<Job, 'jobNumber' | 'reg' | 'vin'>,
): string {
  return `Job ${job.jobNumber} · ${getPlateText(job)}`;
}

/** The top of a job's first page. */
export function buildJobOverview({job, legs, photos}: JobRecord): Block[] {
  return [
    buildMasthead({
      overline: 'Vehicle transport record',
      title: `Job ${job.jobNumber}`,
      subtitle: describeVehicle(job),
      aside: buildPlateColumn(job),
    }),
    buildKeyFigures([
      ['Status', STATUS_LABELS[job.status]],
      ['Date', formatDate(getWorkDate(job))],
      ['Photos', formatNumber(photos.length)],
      ['Travel costs', formatPence(getLegTotals(legs).costPence)],
    ]),
  ];
}

/** A job's sections in print order, for its own PDF and for the whole log. */
export function buildJobSections(
  record: JobRecord,
  context: ReportContext,
  photoLayout: GridLayoutName | null,
): Section[] {
  const conditionSections = buildConditionSections(
    record,
    context.settings.distanceUnit,
  );
  // Images that nobody signed for must not share a page with a signature.
  const imageSections = buildImageSections(
    record,
    context.fileStore,
    photoLayout,
  )
    .filter(section => section.blocks.length > 0)
    .map((section, index) => ({
      ...section,
      startsPage: index === 0 && conditionSections.length > 0,
    }));
  return [
    ...buildDetailSections(record, context),
    {
      title: 'Travel legs',
      blocks: buildLegTable(record.legs, context.settings.distanceUnit),
    },
    ...conditionSections,
    ...imageSections,
  ];
}
