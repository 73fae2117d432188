import {filterLabels, type Label} from '../labels/labeledPage';
import {matchSections} from '../labels/sections';
import {findLabeledValues} from '../labels/valueSlots';
import {
  doSpansOverlap,
  getHorizontalGap,
  indexByCell,
  type Span,
} from '../layout/span';
import type {Evidence} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {createEvidence, getQuality, type Occurrence} from './occurrences';
import {getUnlabeledOdds, isUnmistakable} from './registrationOdds';

interface RegistrationContext {
  postcodes: readonly Occurrence[];
  /** The likeliest VIN on the page. */
  vin: Span | undefined;
  /** The least height of the characters of a number plate. */
  minPlateHeight: number;
}

interface WeightedOccurrence extends Occurrence {
  odds: number;
}

const UNLABELED_VIN_ODDS = 80;
/** A label of at least this weight names the field, and so vouches for a value in any format. */
const EXPLICIT_LABEL_ODDS = 20;
const PLATE_FACTOR = 30;
const OWN_CELL_FACTOR = 2;
const VIN_COLUMN_FACTOR = 1.5;
const ROUTE_FACTOR = 3;
const OTHER_FIELD_FACTOR = 0.01;
const UNMISTAKABLE_OTHER_FIELD_FACTOR = 0.3;
/** A plate may also show a national identifier, such as "GB". */
const MAX_PLATE_EXTRA_LENGTH = 3;

export function weighVins(
  page: JobPage,
  vins: readonly Occurrence[],
): Evidence<string>[] {
  const labelOdds = getLabelOdds(page, filterLabels(page, 'vin'), vins);
  return preferMovedVehicle(
    page,
    vins.map(vin => ({
      ...vin,
      odds: getQuality(vin) * (UNLABELED_VIN_ODDS + (labelOdds.get(vin) ?? 0)),
    })),
  );
}

export function weighRegistrations(
  page: JobPage,
  regs: readonly Occurrence[],
  {postcodes, vin, minPlateHeight}: RegistrationContext,
): Evidence<string>[] {
  const regLabelOdds = getLabelOdds(page, filterLabels(page, 'reg'), regs);
  const otherLabelOdds = getLabelOdds(
    page,
    filterLabels(page, 'other', 'jobNumber', 'authCode', 'contact', 'vin'),
    regs,
  );
  const getPostcodes = indexByCell(postcodes);

  function getOdds(reg: Occurrence): number {
    const labelOdds = regLabelOdds.get(reg) ?? 0;
    const odds =
      getUnlabeledOdds(reg) * (postcodes.length > 1 ? ROUTE_FACTOR : 1);
    if (labelOdds >= EXPLICIT_LABEL_ODDS) {
      return odds + 5 * labelOdds * getQuality(reg);
    }
    if (otherLabelOdds.has(reg) && labelOdds === 0) {
      return (
        odds *
        (isUnmistakable(reg)
          ? UNMISTAKABLE_OTHER_FIELD_FACTOR
          : OTHER_FIELD_FACTOR)
      );
    }
    const extraLength = reg.cell.text.length - (reg.end - reg.start);
    if (
      extraLength <= MAX_PLATE_EXTRA_LENGTH &&
      reg.cell.height >= minPlateHeight
    ) {
      return odds * PLATE_FACTOR;
    }
    const isPostcode = getPostcodes(reg.cell).some(
      postcode =>
        doSpansOverlap(postcode, reg) &&
        getQuality(postcode) > getQuality(reg) / 2 &&
        postcode.end >= reg.end,
    );
    if (isPostcode) {
      return odds * OTHER_FIELD_FACTOR;
    }
    return odds * Math.max(labelOdds, extraLength === 0 ? OWN_CELL_FACTOR : 1);
  }

  return preferMovedVehicle(
    page,
    regs.map(reg => {
      const isInVinColumn =
        vin &&
        getHorizontalGap(vin.cell, reg.cell) < 0 &&
        regLabelOdds.has(reg);
      return {
        ...reg,
        odds: getOdds(reg) * (isInVinColumn ? VIN_COLUMN_FACTOR : 1),
      };
    }),
  );
}

/** Maps each occurrence that is the value of one of `labels` to the odds of its best label. */
function getLabelOdds(
  page: JobPage,
  labels: readonly Label[],
  occurrences: readonly Occurrence[],
): Map<Occurrence, number> {
  const getOccurrences = indexByCell(occurrences);
  const labeledValues = findLabeledValues(page, labels, slot =>
    getOccurrences(slot.cell).find(
      ({start, end}) => start <= slot.start + 1 && end > slot.start,
    ),
  );
  return new Map(
    labeledValues
      .sort((first, second) => first.odds - second.odds)
      .map(({value, odds}) => [value, odds]),
  );
}

/** Lowers the odds of the identifiers of a part-exchange, a courtesy car and the like. */
function preferMovedVehicle(
  page: JobPage,
  occurrences: readonly WeightedOccurrence[],
): Evidence<string>[] {
  const values = occurrences.map(occurrence => ({
    ...occurrence,
    validity: Math.min(1, occurrence.odds),
  }));
  const headings = filterLabels(page, 'movedVehicle', 'otherVehicle');
  const factors = new Map(
    matchSections(headings, values)
      .sort((first, second) => first.odds - second.odds)
      .map(({heading, value, odds}) => [
        value,
        heading.kind === 'movedVehicle'
          ? 1 + odds * value.validity
          : 1 / (1 + odds),
      ]),
  );
  return values.flatMap(value =>
    createEvidence(value, value.odds * (factors.get(value) ?? 1)),
  );
}
