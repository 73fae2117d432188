import {type Address, summarizeAddress} from '@/entities/address/model/address';
import {
  formatDriverId,
  getCheckReferenceDate,
  type Job,
  STOP_LABELS,
} from '@/entities/job/model/job';
import {getEarnedPence} from '@/entities/job/model/jobPay';
import {
  CANCEL_REASON_LABELS,
  formatStatusTime,
  STATUS_TIME_LABELS,
} from '@/entities/job/model/status';
import {getLegTotals} from '@/entities/leg/model/leg';
import type {ReportContext} from '@/entities/report/model/report';
import type {Settings} from '@/entities/settings/model/settings';
import {
  getCheckBadges,
  getTradePlateNote,
} from '@/entities/vehicle/model/checkBadges';
import type {VehicleCheck} from '@/entities/vehicle/model/vehicleCheck';
import {formatDateTime, getLondonDate} from '@/shared/lib/londonTime';
import {formatOptionalPence} from '@/shared/lib/money';
import {getKeys} from '@/shared/lib/object';
import {formatDate, type PlainDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import {buildBadgeRow} from '@/shared/pdf/blocks/badges';
import {buildFields, type Field} from '@/shared/pdf/blocks/fields';
import type {Section} from '@/shared/pdf/blocks/sections';
import {buildParagraph} from '@/shared/pdf/blocks/text';
import type {Block} from '@/shared/pdf/document';
import {formatRegistration} from '@contract/registration';
import type {JobRecord} from './jobRecord';

const FIELD_COLUMN_COUNT = 4;

/** The sections that hold the job's own fields. */
export function buildDetailSections(
  record: JobRecord,
  {settings, now}: ReportContext,
): Section[] {
  const {job} = record;
  return [
    {title: 'Job details', blocks: buildJobFields(job, settings)},
    {title: 'Route and times', blocks: buildRouteFields(job)},
    {title: 'Vehicle', blocks: buildVehicleBlocks(job, getLondonDate(now))},
    {title: 'Notes', blocks: buildParagraph(job.notes)},
    {title: 'Pay', blocks: buildPayFields(record)},
  ];
}

function buildPayFields({job, legs}: JobRecord): Block[] {
  const claimPence = getLegTotals(
    legs.filter(leg => leg.payer === 'claim'),
  ).costPence;
  return buildFields(
    [
      job.status === 'cancelled'
        ? ['Cancellation fee', formatOptionalPence(job.cancellationFeePence)]
        : ['Fee', formatOptionalPence(job.feePence)],
      ['Waiting time', formatOptionalPence(job.waitingFeePence)],
      ['Total pay', formatOptionalPence(getEarnedPence(job))],
      ['Travel to claim back', formatOptionalPence(claimPence || null)],
    ],
    FIELD_COLUMN_COUNT,
  );
}

function buildJobFields(job: Job, settings: Settings): Block[] {
  return buildFields(
    [
      ['Driver', settings.driverName],
      [
        'Driver ID',
        formatDriverId(settings.driverIdPrefix, job.driverIdSuffix),
      ],
      ['Trade plate', job.tradePlate],
      ['Authorisation code', job.authCode],
      ['Client', job.clientName],
      ['Coordinator', job.coordinatorName],
      ['Scheduled', formatOptionalDate(job.scheduledDate)],
      ['Logged', formatDateTime(job.createdAt)],
    ],
    FIELD_COLUMN_COUNT,
  );
}

function buildRouteFields(job: Job): Block[] {
  const stops = getKeys(STOP_LABELS).map((stop): Field => [
    STOP_LABELS[stop],
    formatStop(job[stop]),
  ]);
  const times = getKeys(STATUS_TIME_LABELS).map((status): Field => [
    STATUS_TIME_LABELS[status],
    formatStatusTime(job.statusTimes[status]),
  ]);
  const reason = job.statusTimes.cancelled?.reason;
  return [
    ...buildFields(stops, stops.length),
    ...buildFields(
      [...times, ['Reason', reason ? CANCEL_REASON_LABELS[reason] : '']],
      FIELD_COLUMN_COUNT,
    ),
  ];
}

/** The masthead has the year, make, model, colour and fuel. */
function buildVehicleBlocks(job: Job, today: PlainDate): Block[] {
  const check = job.vehicleCheck;
  const fieldBlocks = buildFields(
    [
      [
        'Registration',
        job.reg ? formatRegistration(job.reg) : 'Not registered',
      ],
      ['VIN', job.vin],
      ['Tax due', formatOptionalDate(check?.taxDue)],
      ['MOT due', formatOptionalDate(check?.motExpiry)],
    ],
    FIELD_COLUMN_COUNT,
  );
  return check
    ? [...fieldBlocks, buildCheckRow(check, getCheckReferenceDate(job, today))]
    : fieldBlocks;
}

function buildCheckRow(check: VehicleCheck, referenceDate: PlainDate): Block {
  const badges = getCheckBadges(check, referenceDate);
  const checkedText = `Last checked ${formatDateTime(check.checkedAt)}`;
  return buildBadgeRow(
    badges,
    joinNonEmpty([checkedText, getTradePlateNote(badges)], ' · '),
  );
}

function formatOptionalDate(date: PlainDate | null | undefined): string {
  return date ? formatDate(date) : '';
}

function formatStop(address: Address | null): string {
  if (!address) {
    return '';
  }
  const {title, subtitle} = summarizeAddress(address);
  return `${title}\n${subtitle}`;
}
