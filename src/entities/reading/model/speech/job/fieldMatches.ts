import type {PlainDate} from '@/shared/lib/plainDate';
import {isCurrentRegistration} from '../../formats/registration';
import {findCorrectionEnd} from '../corrections';
import {STOP_WORDS} from '../phrases';
import {matchName} from '../readSpokenName';
import type {Match, Token} from '../tokens';
import {matchCode} from './matchCode';
import {matchFormat} from './matchFormat';
import type {Label, Segment} from './segments';
import {listSpellings} from './spellings';
import {
  createRegistrationFormat,
  createUnlabeledRegistrationFormat,
  POSTCODE_FORMAT,
  type SpokenFormat,
  TO_POSTCODE_FORMAT,
  UNLABELED_VIN_FORMAT,
  VIN_FORMAT,
} from './spokenFormats';

export type PostcodeField = 'pickupPostcode' | 'dropoffPostcode' | 'postcode';

/** The possible values of a field, best first. */
export interface FieldMatch extends Match<string[]> {
  field: Exclude<Label, 'unsupported'> | PostcodeField;
}

export function matchLabeledValue(
  {label, tokens}: Segment,
  today: PlainDate,
): FieldMatch | null {
  function startsOtherValue(index: number): boolean {
    return matchUnlabeledValue(tokens, index, 'pickupPostcode', today) !== null;
  }

  const index = findCorrectionEnd(tokens, 0) ?? 0;
  switch (label) {
    case 'reg':
      return assignField(
        label,
        matchFormat(tokens, index, createRegistrationFormat(today)),
      );
    case 'vin':
      return assignField(label, matchFormat(tokens, index, VIN_FORMAT));
    case 'jobNumber': {
      // "New job AB12 CDE" names the vehicle.
      const code = matchCode(tokens, index, startsOtherValue);
      return code?.value.some(value => isCurrentRegistration(value, today))
        ? null
        : assignField(label, code);
    }
    case 'authCode':
    case 'tradePlate':
      return assignField(label, matchCode(tokens, index, startsOtherValue));
    case 'coordinatorName': {
      const name = matchName(tokens, index, startsOtherValue);
      return name && {...name, field: label, value: [name.value]};
    }
    default:
      return null;
  }
}

/** Matches a value that its format identifies. `postcodeField` is the stop that the context gives to a postcode. */
export function matchUnlabeledValue(
  tokens: readonly Token[],
  index: number,
  postcodeField: PostcodeField,
  today: PlainDate,
): FieldMatch | null {
  const postcode = assignField(
    postcodeField,
    matchSpokenPostcode(tokens, index, POSTCODE_FORMAT),
  );
  if (postcode && postcodeField !== 'postcode') {
    return postcode;
  }
  const canBeDropoff =
    postcodeField === 'postcode' &&
    listSpellings(tokens, index).some(({value}) => value.startsWith('2'));
  return (
    assignField('vin', matchFormat(tokens, index, UNLABELED_VIN_FORMAT)) ??
    assignField('reg', matchUnlabeledRegistration(tokens, index, today)) ??
    (canBeDropoff
      ? assignField(
          'dropoffPostcode',
          matchSpokenPostcode(tokens, index, TO_POSTCODE_FORMAT),
        )
      : postcode)
  );
}

function matchUnlabeledRegistration(
  tokens: readonly Token[],
  index: number,
  today: PlainDate,
): Match<string[]> | null {
  // "On 12 May" is not ON12 MAY.
  const text = tokens[index]?.text ?? '';
  const isTwoLetterWord =
    /^.[a-z]$/.test(text) && STOP_WORDS.has(text.toLowerCase());
  return isTwoLetterWord
    ? null
    : matchFormat(tokens, index, createUnlabeledRegistrationFormat(today));
}

/** "M twenty four AB" is M20 4AB before it is M2 4AB, which nobody says that way. */
function matchSpokenPostcode(
  tokens: readonly Token[],
  index: number,
  format: SpokenFormat,
): Match<string[]> | null {
  const match = matchFormat(tokens, index, format);
  return (
    match && {
      ...match,
      value: [...match.value].sort(
        (first, second) => second.length - first.length,
      ),
    }
  );
}

function assignField(
  field: FieldMatch['field'],
  match: Match<string[]> | null,
): FieldMatch | null {
  return match && {...match, field};
}
