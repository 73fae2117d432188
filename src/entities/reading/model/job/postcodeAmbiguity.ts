import {doSpansOverlap, indexByCell} from '../layout/span';
import {followsStreet} from './addressLines';
import type {JobPage} from './jobVocabulary';
import {getQuality, type Occurrence} from './occurrence';
import {isUnmistakable} from './registrationOdds';

const STREET_FACTOR = 4;
/** For text that may be a postcode, on a page with a registration that cannot be one. */
const OTHER_REGISTRATION_FACTOR = 0.1;

/**
 * Text such as "NP23 OPR" can be a registration or a postcode. The score of one of `regs` is 1 if it
 * cannot be a postcode, and falls to 0 if it is more like one.
 */
export function createAmbiguityScorer(
  page: JobPage,
  regs: readonly Occurrence[],
  postcodes: readonly Occurrence[],
): (reg: Occurrence) => number {
  const getPostcodes = indexByCell(postcodes);
  const findPostcode = (reg: Occurrence): Occurrence | undefined =>
    getPostcodes(reg.cell).find(postcode => doSpansOverlap(postcode, reg));
  const hasUnambiguousReg = regs.some(
    reg => isUnmistakable(reg) && !findPostcode(reg),
  );

  return reg => {
    const postcode = findPostcode(reg);
    if (!postcode) {
      return 1;
    }
    const postcodeQuality =
      getQuality(postcode) *
      (followsStreet(page, postcode) ? STREET_FACTOR : 1);
    return (
      Math.max(0, 1 - postcodeQuality / getQuality(reg)) *
      (hasUnambiguousReg ? OTHER_REGISTRATION_FACTOR : 1)
    );
  };
}
