import {
  describeMark,
  listVisibleMarks,
  NO_DAMAGE_TEXT,
  type NumberedMark,
  DROPOFF_MARK_LABELS,
} from '@/entities/handover/model/damage';
import {
  describeSignOff,
  hasRecord,
  listRecordFields,
} from '@/entities/handover/model/describeRecord';
import {
  type Evidence,
  type SignOff,
  STOPS,
} from '@/entities/handover/model/handover';
import {filterBySlot} from '@/entities/handover/model/photoSlots';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import {getPlateText} from '@/entities/vehicle/model/plateLayout';
import type {DistanceUnit} from '@/shared/lib/distance';
import {joinNonEmpty} from '@/shared/lib/text';
import {buildLines, type Line} from '@/shared/pdf/blocks/lines';
import {
  buildRow,
  getEqualColumnWidth,
  type RowStyle,
} from '@/shared/pdf/blocks/row';
import type {Block} from '@/shared/pdf/document';
import {COLUMN_GAP} from '@/shared/pdf/theme';
import {getPhotoReference} from '../imageSections';
import {buildOutlineDrawing, buildSignatureDrawing} from './drawings';

const COLUMN_WIDTH = getEqualColumnWidth(STOPS.length);
const LABEL_WIDTH = 84;
const VALUE_WIDTH = COLUMN_WIDTH - COLUMN_GAP - LABEL_WIDTH;

/** The two records side by side. Each column holds only what its own signature covers. */
export function buildRecordColumns(
  evidence: Evidence,
  unit: DistanceUnit,
): Block[] {
  const {handover} = evidence;
  const recordedStops = STOPS.filter(stop => hasRecord(evidence, stop));
  // An unmarked outline would suggest an inspection by a driver who only noted a time or a reading.
  const inspectedStops = STOPS.filter(
    stop => handover[stop].marks.length > 0 || handover[stop].signOff !== null,
  );

  const titleBlocks = buildStopRow(
    STOPS,
    stop => buildTitleLines(evidence, stop),
    {padding: 8, rule: 'light'},
  );
  const bodyBlocks = [
    ...buildFieldRows(evidence, unit),
    ...buildStopRow(
      inspectedStops,
      stop => [buildOutlineDrawing(handover, stop)],
      {marginTop: 10},
    ),
    ...buildStopRow(inspectedStops, stop => buildDamageLines(evidence, stop), {
      padding: 8,
      rule: 'light',
    }),
    ...buildStopRow(
      recordedStops,
      stop => buildSignOffLines(handover[stop].signOff),
      {marginTop: 8},
    ),
  ];
  return [
    ...titleBlocks,
    ...bodyBlocks.map(block => ({...block, continuationBlocks: titleBlocks})),
  ];
}

/** The column of a stop that is not in `filledStops` is blank. */
function buildStopRow(
  filledStops: readonly Stop[],
  getLines: (stop: Stop) => Line[],
  style: RowStyle,
): Block[] {
  return buildRow(
    STOPS.map(stop => ({
      width: COLUMN_WIDTH,
      lines: filledStops.includes(stop) ? getLines(stop) : [],
    })),
    style,
  );
}

function buildTitleLines(evidence: Evidence, stop: Stop): Line[] {
  const subject = hasRecord(evidence, stop)
    ? `of ${getPlateText(evidence.job)}`
    : 'not recorded';
  return buildLines(`${STOP_LABELS[stop]} ${subject}`, 'figure', COLUMN_WIDTH);
}

/** One row for each field that either stop has, so that the two values line up. */
function buildFieldRows(evidence: Evidence, unit: DistanceUnit): Block[] {
  const dropoffFields = listRecordFields(evidence, 'dropoff', unit);
  return listRecordFields(evidence, 'pickup', unit).flatMap(
    (pickupField, index) => {
      const columns = [
        pickupField.value,
        dropoffFields[index]?.value ?? '',
      ].flatMap(value => [
        {
          width: LABEL_WIDTH,
          lines: buildLines(value && pickupField.label, 'label', LABEL_WIDTH),
        },
        {width: VALUE_WIDTH, lines: buildLines(value, 'body', VALUE_WIDTH)},
      ]);
      return buildRow(columns, {padding: 3, rule: 'light'});
    },
  );
}

function buildDamageLines(evidence: Evidence, stop: Stop): Line[] {
  const hasOwnMarks = evidence.handover[stop].marks.length > 0;
  return [
    ...buildLines(
      hasOwnMarks ? '' : NO_DAMAGE_TEXT[stop],
      'strong',
      COLUMN_WIDTH,
    ),
    ...listVisibleMarks(evidence.handover, stop).flatMap(mark => [
      ...buildLines(
        `${mark.number}. ${describeMark(mark)}`,
        mark.stop === stop ? 'strong' : 'body',
        COLUMN_WIDTH,
      ),
      ...buildLines(
        describeMarkDetail(evidence, stop, mark),
        'label',
        COLUMN_WIDTH,
      ),
    ]),
  ];
}

function describeMarkDetail(
  {photos}: Evidence,
  stop: Stop,
  mark: NumberedMark,
): string {
  const references = filterBySlot(photos, stop, mark.id).map(photo =>
    getPhotoReference(photos, photo),
  );
  return joinNonEmpty(
    [
      stop === 'dropoff' && DROPOFF_MARK_LABELS[mark.stop],
      references.length > 0 && `Photo: ${references.join(', ')}`,
    ],
    ' · ',
  );
}

function buildSignOffLines(signOff: SignOff | null): Line[] {
  const textLines = buildLines(
    signOff ? describeSignOff(signOff) : 'Not signed',
    'body',
    COLUMN_WIDTH,
  );
  return signOff?.type === 'signed'
    ? [...textLines, buildSignatureDrawing(signOff.pathData)]
    : textLines;
}
