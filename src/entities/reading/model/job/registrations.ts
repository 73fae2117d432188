import {findMaxBy} from '@/shared/lib/array';
import {filterLabels} from '../labels/labeledPage';
import {excludeOverlapping, getHorizontalGap, type Span} from '../layout/span';
import {type Evidence, MIN_OFFER_ODDS} from '../ranking';
import type {JobLabelKind, JobPage} from './jobVocabulary';
import {getLabelOdds} from './labelOdds';
import {preferMovedVehicle} from './movedVehicle';
import {getQuality, type Occurrence} from './occurrence';
import {createAmbiguityScorer} from './postcodeAmbiguity';
import {
  endsInCommonWord,
  getUnlabeledOdds,
  isUnmistakable,
} from './registrationOdds';

interface RegistrationContext {
  regs: readonly Occurrence[];
  postcodes: readonly Occurrence[];
  /** The likeliest VIN on the page. */
  vin: Span | undefined;
  minPlateHeight: number | undefined;
}

const OTHER_FIELD_KINDS: JobLabelKind[] = [
  'other',
  'jobNumber',
  'authCode',
  'contact',
  'addressPart',
  'vin',
];

/** A label with at least these odds names the field, and so vouches for a value in any format. */
const EXPLICIT_LABEL_ODDS = 20;
const EXPLICIT_LABEL_FACTOR = 5;
/** A shorter match with more text after it is not the value of a label. */
const MIN_PARTIAL_SLOT_LENGTH = 4;
/** Of two vehicles side by side, the registration belongs with the chosen VIN. */
const VIN_COLUMN_FACTOR = 1.5;
const PLATE_FACTOR = 30;
const OWN_CELL_FACTOR = 2;
/** A page with two postcodes is probably a job, and so has a registration. */
const ROUTE_FACTOR = 3;
const OTHER_FIELD_FACTOR = 0.01;
const UNMISTAKABLE_OTHER_FIELD_FACTOR = 0.3;
/** A plate may also show a national identifier, such as "GB". */
const MAX_PLATE_EXTRA_LENGTH = 3;
const MIN_PLATE_TYPOGRAPHY = 0.5;
const CERTAIN_ODDS = 90;

/**
 * Weighs the possible registrations, and returns the postcodes that remain.
 * Text that can be either is a registration only if it is the page's best or is certain.
 */
export function weighRegistrations(
  page: JobPage,
  context: RegistrationContext,
): {regs: Evidence<string>[]; postcodes: Occurrence[]} {
  const weightedRegs = addOdds(page, context);
  const regs = preferMovedVehicle(page, weightedRegs);
  const bestReg = findMaxBy(regs, ({odds}) => odds);
  const postcodes = excludeOverlapping(
    context.postcodes,
    weightedRegs.filter(
      ({value, odds}) =>
        odds >= (value === bestReg?.value ? MIN_OFFER_ODDS : CERTAIN_ODDS),
    ),
  );
  return {regs: excludeOverlapping(regs, postcodes), postcodes};
}

function addOdds(
  page: JobPage,
  {regs, postcodes, vin, minPlateHeight}: RegistrationContext,
): (Occurrence & {odds: number})[] {
  const regLabelOdds = getLabelOdds(
    page,
    filterLabels(page, 'reg'),
    regs.filter(
      reg =>
        reg.value.length >= MIN_PARTIAL_SLOT_LENGTH ||
        reg.end === reg.cell.text.length,
    ),
  );
  const otherLabelOdds = getLabelOdds(
    page,
    filterLabels(page, ...OTHER_FIELD_KINDS),
    regs,
  );
  const getPostcodeFactor = createAmbiguityScorer(page, regs, postcodes);

  function getOdds(reg: Occurrence): number {
    const labelOdds = regLabelOdds.get(reg) ?? 0;
    if (labelOdds >= EXPLICIT_LABEL_ODDS) {
      const isInVinColumn = vin && getHorizontalGap(vin.cell, reg.cell) < 0;
      return (
        EXPLICIT_LABEL_FACTOR *
        labelOdds *
        getQuality(reg) *
        (isInVinColumn ? VIN_COLUMN_FACTOR : 1)
      );
    }
    const odds =
      getUnlabeledOdds(reg) * (postcodes.length > 1 ? ROUTE_FACTOR : 1);
    const isOtherField = (otherLabelOdds.get(reg) ?? 0) >= MIN_OFFER_ODDS;
    if (isOtherField && labelOdds === 0) {
      return (
        odds *
        getPostcodeFactor(reg) *
        (isUnmistakable(reg) && !endsInCommonWord(reg)
          ? UNMISTAKABLE_OTHER_FIELD_FACTOR
          : OTHER_FIELD_FACTOR)
      );
    }
    const fillsCell =
      reg.cell.text.length - (reg.end - reg.start) <= MAX_PLATE_EXTRA_LENGTH;
    if (fillsCell && minPlateHeight !== undefined) {
      const isPlate =
        reg.cell.height >= minPlateHeight &&
        reg.typography >= MIN_PLATE_TYPOGRAPHY;
      return odds * (isPlate ? PLATE_FACTOR : OWN_CELL_FACTOR);
    }
    return (
      odds *
      getPostcodeFactor(reg) *
      Math.max(labelOdds, fillsCell ? OWN_CELL_FACTOR : 1)
    );
  }

  return regs.map(reg => ({...reg, odds: getOdds(reg)}));
}
