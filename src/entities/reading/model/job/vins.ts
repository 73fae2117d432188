import {hasValidCheckDigit} from '../formats/vin';
import {filterLabels} from '../labels/labeledPage';
import {DOUBTFUL_LEGIBILITY, type Evidence} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {getLabelOdds} from './labelOdds';
import {preferMovedVehicle} from './movedVehicle';
import {getQuality, type Occurrence} from './occurrence';

const UNLABELED_ODDS = 80;
/** Positions 4 to 9 have no grammar, and a 5 is often recognized as an S. */
const AMBIGUOUS_PATTERN = /^.{3,8}S/;

export function weighVins(
  page: JobPage,
  vins: readonly Occurrence[],
  isRecognized: boolean,
): Evidence<string>[] {
  const labelOdds = getLabelOdds(page, filterLabels(page, 'vin'), vins);
  const weightedVins = vins.map(vin => ({
    ...vin,
    odds: getQuality(vin) * (UNLABELED_ODDS + (labelOdds.get(vin) ?? 0)),
  }));
  return preferMovedVehicle(page, weightedVins).map(vin =>
    isRecognized &&
    AMBIGUOUS_PATTERN.test(vin.value) &&
    !hasValidCheckDigit(vin.value)
      ? {...vin, legibility: DOUBTFUL_LEGIBILITY}
      : vin,
  );
}
