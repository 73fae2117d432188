import {MAX_UK_REGISTRATION_LENGTH} from './identifiers';
import {getQuality, type Occurrence} from './occurrence';

/** Words, units and model badges that form a valid registration with a number beside them. */
const COMMON_WORDS = new Set(
  `AM PM HR HRS MIN MAX MPH MPG KPH KM MI KG KW KWH BHP HP PS CC MM CM FT TON PSI BAR RPM LTR YDS GBP
  JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC MON TUE WED THU FRI SAT SUN ST ND RD TH
  AND THE FOR OFF VIA YES NO NOT ON AT TO OF IN BY OR IS ARE HAS WAS ALL NEW OUT PER DAY CAR VAN KEY
  LOT BAY ROW JOB REF TEL VAT MOT TAX PIN PO BOX ISO BS AU EN ODO AVG TYP JCT
  AMG CDI TDI TSI GTI GTD GTE GTS GT HDI DCI CDT CRD FSI SRI VXR HSE SE RS XC CX ID BMW VW KIA MG DS
  GLA GLB GLC GLE CLA CLS SLK EQA EQB EQC RAV AWD LWB SWB MWB DSG SUV EV`.split(
    /\s+/,
  ),
);

const UNLABELED_ODDS = 20;
/** For each character less than seven. Short registrations look like road numbers and model names. */
const SHORTNESS_FACTOR = 0.3;
/** So much text fits one of the older formats that any flaw counts heavily against it. */
const OLDER_FORMAT_EXPONENT = 1.5;
const COMMON_WORD_FACTOR = 0.004;
const MIN_UNMISTAKABLE_QUALITY = 0.3;

/** The odds that an occurrence is a registration, from its text alone. */
export function getUnlabeledOdds(reg: Occurrence): number {
  return (
    UNLABELED_ODDS *
    getQuality(reg) *
    (isCurrentFormat(reg) ? 1 : getQuality(reg) ** OLDER_FORMAT_EXPONENT) *
    SHORTNESS_FACTOR ** (MAX_UK_REGISTRATION_LENGTH - reg.value.length) *
    (hasCommonWord(reg) && !isUnmistakable(reg) ? COMMON_WORD_FACTOR : 1)
  );
}

/** Whether it is a well-printed registration in the current format, which little else resembles. */
export function isUnmistakable(reg: Occurrence): boolean {
  return isCurrentFormat(reg) && getQuality(reg) >= MIN_UNMISTAKABLE_QUALITY;
}

function hasCommonWord({value}: Occurrence): boolean {
  return value.split(/\d+/).some(letters => COMMON_WORDS.has(letters));
}

function isCurrentFormat({value}: Occurrence): boolean {
  return /^[A-Z]{2}\d\d[A-Z]{3}$/.test(value);
}
